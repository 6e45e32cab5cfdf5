import { hasSeq } from '@farhail/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientSession } from '../../context/clientSession';
import type { StackRoutes } from '../../navigation/routes';
import { buildTimelineRows } from '../../utils/timelineRows';
import { useConversationSelector } from '../useConversation';

// The number of messages before `atSeq` that are loaded with it.
const CONTEXT_MESSAGE_COUNT = 20;

/** Returns Chat's message rows, and loads the page that has `atSeq`. */
export function useTimeline({ conversationId, atSeq }: StackRoutes['Chat'], isMember: boolean) {
  const { getTimeline, outbox, toLocalMessage } = useClientSession();
  const firstSeq = useConversationSelector(conversationId, (conversation) => conversation.firstSeq);
  const timeline = useMemo(() => getTimeline(conversationId), [getTimeline, conversationId]);
  useEffect(() => (isMember ? timeline.subscribe() : undefined), [timeline, isMember]);

  const { messages, ranges, newest, older, gap } = useStore(timeline.state);
  const unsent = useStore(
    outbox.state,
    useShallow(({ items }) => items.filter((item) => item.conversationId === conversationId)),
  );
  const hasOldest = (ranges[0]?.[0] ?? Infinity) <= (firstSeq ?? 0);
  const rows = useMemo(
    () => buildTimelineRows(messages, unsent.map(toLocalMessage), hasOldest, ranges),
    [messages, unsent, toLocalMessage, hasOldest, ranges],
  );

  const isTargetMissing = atSeq !== undefined && !hasSeq(ranges, atSeq);
  useEffect(() => {
    if (isTargetMissing && newest === 'ready' && gap === 'idle')
      timeline.loadFrom(Math.max(1, atSeq - CONTEXT_MESSAGE_COUNT));
  }, [isTargetMissing, atSeq, newest, gap, timeline]);

  function getSeekStatus(): 'loading' | 'failed' | 'done' {
    if (atSeq === undefined) return 'done';
    // The newest page replaces the cached messages, so a cached target does not count yet.
    if (newest === 'loading') return 'loading';
    if (!isTargetMissing) return 'done';
    return newest === 'failed' || gap === 'failed' ? 'failed' : 'loading';
  }

  return {
    rows,
    /** The progress of loading the message at `atSeq`. */
    seekStatus: getSeekStatus(),
    /** The row before `atSeq`, since the mini player can cover the top row. */
    startIndex:
      atSeq === undefined
        ? undefined
        : Math.max(
            0,
            messages.findLastIndex(({ seq }) => seq < atSeq),
          ),
    unsent,
    newest,
    older,
    gap,
    hasOldest,
    reload: timeline.reload,
    loadOlder: timeline.loadOlder,
    loadFrom: timeline.loadFrom,
  };
}

export type MessageTimeline = ReturnType<typeof useTimeline>;
