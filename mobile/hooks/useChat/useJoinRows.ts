import { useMemo } from 'react';
import { insertJoinRows, listNewcomers } from '../../utils/chatRows';
import { useRoster } from '../useRoster';
import type { MessageTimeline } from './useTimeline';

/**
 * Returns `timeline` with rows for the members who joined. Joins come from the member list and have
 * no seq, so they affect no unread count, last message or ranking.
 */
export function useJoinRows(conversationId: string, timeline: MessageTimeline) {
  const { rows: messageRows, hasOldest, startIndex } = timeline;
  const { everyone } = useRoster(conversationId);
  const rows = useMemo(
    () => insertJoinRows(messageRows, listNewcomers(everyone), hasOldest),
    [messageRows, everyone, hasOldest],
  );
  const startRow = startIndex === undefined ? undefined : messageRows[startIndex];
  return {
    ...timeline,
    rows,
    startIndex: startRow && rows.findIndex(({ key }) => key === startRow.key),
  };
}

export type ChatTimeline = ReturnType<typeof useJoinRows>;
