import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientSession } from '../../context/clientSession';
import type { StackRoutes } from '../../navigation/routes';
import { timelineRows } from '../../utils/timelineRows';

export function useTimeline({ conversationId, atSeq }: StackRoutes['Chat'], isMember: boolean) {
  const { getTimeline, outbox, asLocalMessage } = useClientSession();
  const timeline = useMemo(() => getTimeline(conversationId), [getTimeline, conversationId]);
  useEffect(() => (isMember ? timeline.follow() : undefined), [timeline, isMember]);

  const { messages, newest, older } = useStore(timeline.state);
  const unsent = useStore(
    outbox.state,
    useShallow(({ items }) => items.filter((item) => item.conversationId === conversationId)),
  );
  const isWhole = newest === 'ready' && older === 'none';
  const rows = useMemo(
    () => timelineRows(messages, unsent.map(asLocalMessage), isWhole),
    [messages, unsent, asLocalMessage, isWhole],
  );

  const isPastStart = atSeq !== undefined && (messages[0]?.seq ?? Infinity) > atSeq;
  useEffect(() => {
    if (isPastStart && older === 'more') timeline.loadOlder();
  }, [isPastStart, older, messages, timeline]);

  return {
    rows,
    /** Whether older pages must still be read to reach `atSeq`. */
    isSeeking:
      atSeq !== undefined &&
      (newest === 'loading' || (isPastStart && (older === 'more' || older === 'loading'))),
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
    isWhole,
    reload: timeline.reload,
    loadOlder: timeline.loadOlder,
  };
}

export type ChatTimeline = ReturnType<typeof useTimeline>;
