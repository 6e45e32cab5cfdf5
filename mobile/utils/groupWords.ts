import { DAY, type GroupListing } from '@farhail/protocol';
import { formatAge } from './time';

type Talked = Pick<GroupListing, 'lastMessageAt'>;

export function lastTalkOf({ lastMessageAt }: Talked, now: number): string {
  if (!lastMessageAt) return 'No talk yet';
  return `Talked ${formatAge(lastMessageAt, now)?.replace(/minutes?/, 'min') ?? 'just now'}`;
}

export const isLively = ({ lastMessageAt }: Talked, now: number): boolean =>
  !!lastMessageAt && now - Date.parse(lastMessageAt) < DAY;
