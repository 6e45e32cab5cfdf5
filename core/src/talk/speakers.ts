import { CLIP, SECOND } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Cancel } from '../device';
import type { Connection } from '../net/connection';
import type { Scheduler } from '../time/scheduler';

// Past the longest clip, so the end of a hold was lost on the way.
const FORGET_AFTER_MS = CLIP.maxMs + 2 * SECOND;

/** The ids of the others who are holding the button, by conversation, in the order they began. */
export function trackSpeakers({
  connection,
  scheduler,
}: {
  connection: Connection;
  scheduler: Scheduler;
}) {
  const state = createStore<Record<string, string[] | undefined>>(() => ({}));
  const expiries = new Map<string, Cancel>();

  function set(conversationId: string, userId: string, speaking: boolean) {
    const key = `${conversationId} ${userId}`;
    expiries.get(key)?.();
    expiries.delete(key);
    if (speaking) {
      expiries.set(
        key,
        scheduler.after(FORGET_AFTER_MS, () => set(conversationId, userId, false)),
      );
    }
    const others = state.getState()[conversationId]?.filter((id) => id !== userId) ?? [];
    state.setState({ [conversationId]: speaking ? [...others, userId] : others });
  }

  connection.on('member.speaking', ({ conversationId, userId, speaking }) =>
    set(conversationId, userId, speaking),
  );
  connection.state.subscribe(() => state.setState({}, true));
  return state;
}
