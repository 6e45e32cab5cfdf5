import type { GroupListing } from '@farhail/protocol';
import { ageOf } from './time';

export const lastTalkOf = (
  { lastMessageAt }: Pick<GroupListing, 'lastMessageAt'>,
  now: number,
): string => (lastMessageAt ? `Talked ${ageOf(lastMessageAt, now) ?? 'just now'}` : 'No talk yet');
