import { createStore } from 'zustand/vanilla';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Playback } from '../listening/playback';
import type { Scheduler } from '../time/scheduler';

/** A tap this soon after a clip starts was meant for the previous clip. */
export const RETARGET_DELAY_MS = 1500;

interface Dependencies {
  scheduler: Scheduler;
  playback: Playback;
  conversationStore: ConversationStore;
}

/** Returns a store with the conversation that Reply selects. */
export function trackReplyTarget({ scheduler, playback, conversationStore }: Dependencies) {
  const state = createStore<{ conversationId: string | null }>(() => ({ conversationId: null }));

  playback.state.subscribe(({ clip, phase }, previous) => {
    if (!clip || phase !== 'playing' || previous.phase === 'playing') return;
    const { conversationId } = clip;
    // A saved voice outlives its conversation.
    if (!conversationStore.find(conversationId)) return;
    const setTarget = () => state.setState({ conversationId });
    if (state.getState().conversationId) scheduler.runAfter(RETARGET_DELAY_MS, setTarget);
    else setTarget();
  });

  return state;
}
