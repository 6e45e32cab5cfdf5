import { findShare, getConversationTitle, type Pin, type SharingState } from '@farhail/core';
import { HOUR, MINUTE, type Conversation } from '@farhail/protocol';
import { formatAge, formatClockTime } from './time';
import { isolateBidiText } from './textFormat';

/** Formats `ms` as "15 min" or "8 h". */
export const formatShortDuration = (ms: number): string =>
  ms < HOUR ? `${Math.floor(ms / MINUTE)} min` : `${Math.floor(ms / HOUR)} h`;

/** Formats `metres` as "40 m", "1.2 km" or "350 km". */
export function formatDistance(metres: number): string {
  const rounded = Number(Math.round(metres).toPrecision(2));
  return rounded < 1000 ? `${rounded} m` : `${(rounded / 1000).toLocaleString('en')} km`;
}

/** Formats `ageMs` as "just now" or "10 minutes ago". */
export const formatPinAge = ({ updatedAt, ageMs }: Pin): string =>
  formatAge(new Date(updatedAt).toISOString(), updatedAt + ageMs) ?? 'just now';

export const formatRoughPosition = ({ accuracyM }: { accuracyM: number }): string =>
  `Rough position, within ${formatDistance(accuracyM)}`;

export const formatPublicGroupWarning = (conversation: Conversation): string =>
  `Anyone can join ${isolateBidiText(getConversationTitle(conversation))} and see where you are.`;

/** Explains why a running share has no fresh pin. */
export const formatWaitReason = (isOffline: boolean): string =>
  isOffline ? 'Waiting for a connection' : 'Waiting for your position';

export function formatShareStatus(
  { shares, remoteShares, starting, stopping, located }: SharingState,
  conversationId: string,
  { isOffline, isDenied }: { isOffline: boolean; isDenied: boolean },
): string {
  if (findShare(starting, conversationId)) return 'Starting…';
  const localShare = findShare(shares, conversationId);
  if (localShare && !located.includes(conversationId)) return formatWaitReason(isOffline);
  const share = localShare ?? findShare(remoteShares, conversationId);
  if (share) return `Until ${formatClockTime(share.expiresAt)}`;
  if (isOffline && stopping.includes(conversationId))
    return 'Off. Your pin goes once you’re online';
  return isDenied ? 'Location is blocked' : 'Off';
}
