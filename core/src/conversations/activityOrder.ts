import type { Conversation } from '@farhail/protocol';

const getLastActivityTime = ({ lastMessageAt, notice }: Conversation): number =>
  Math.max(Date.parse(lastMessageAt), notice ? Date.parse(notice.at) : 0);

/** Sorts by the newest message or notice, most recent first. */
export const compareByActivity = (a: Conversation, b: Conversation): number =>
  getLastActivityTime(b) - getLastActivityTime(a);
