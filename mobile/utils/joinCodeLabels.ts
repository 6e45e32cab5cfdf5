import { createJoinLink, formatJoinCode, type ActiveJoinCode } from '@farhail/protocol';
import { formatClockTime, formatDayAndMonth } from './time';
import { isolateBidiText } from './textFormat';

export const formatExpiry = (expiresAt: string): string =>
  `${formatDayAndMonth(expiresAt)}, ${formatClockTime(expiresAt)}`;

/** Repeats the code, because many messaging apps do not make a `farhail://` link tappable. */
export const formatInvitation = (
  groupName: string,
  { joinCode, expiresAt }: ActiveJoinCode,
): string =>
  [
    `Join “${isolateBidiText(groupName)}” on Farhail: ${createJoinLink(joinCode)}`,
    `Or tap “Join with a code” in Farhail, and paste this message or type ${formatJoinCode(joinCode)}.`,
    `It works until ${formatExpiry(expiresAt)}.`,
  ].join('\n\n');
