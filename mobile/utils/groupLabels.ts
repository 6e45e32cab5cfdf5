import { DAY, getLanguageName, type GroupListing } from '@farhail/protocol';
import { formatAge } from './time';
import { joinWithSeparator, isolateBidiText } from './textFormat';

type GroupActivity = Pick<GroupListing, 'lastMessageAt'>;

export function formatLastTalk({ lastMessageAt }: GroupActivity, now: number): string {
  if (!lastMessageAt) return 'No talk yet';
  return `Talked ${formatAge(lastMessageAt, now)?.replace(/minutes?/, 'min') ?? 'just now'}`;
}

export const isLively = ({ lastMessageAt }: GroupActivity, now: number): boolean =>
  !!lastMessageAt && now - Date.parse(lastMessageAt) < DAY;

/** Returns such as "Leeds · English", or an empty string for a group with neither. */
export const formatLocality = ({
  area,
  language,
}: Pick<GroupListing, 'area' | 'language'>): string =>
  joinWithSeparator(area && isolateBidiText(area), language && getLanguageName(language));
