import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRadio } from '../../context/radio';
import { timelineRows } from '../../utils/timelineRows';

export function useTimeline(conversationId: string, isMember: boolean) {
  const { timelineOf, outbox, asLocalMessage } = useRadio();
  const timeline = useMemo(() => timelineOf(conversationId), [timelineOf, conversationId]);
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

  return {
    rows,
    unsent,
    newest,
    older,
    isWhole,
    reload: timeline.reload,
    loadOlder: timeline.loadOlder,
  };
}

export type ChatTimeline = ReturnType<typeof useTimeline>;
