import type { Conversation } from '@farhail/protocol';

/** Returns the unread message count, plus one for a missed call. */
export const getBadgeCount = ({ unreadCount, notice }: Conversation): number =>
  unreadCount + (notice?.kind === 'missedCall' ? 1 : 0);
