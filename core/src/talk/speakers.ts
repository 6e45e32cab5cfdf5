import { CLIP, isVisible, SECOND } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Disposer, Device } from '../device';
import type { Connection } from '../net/connection';
import type { Scheduler } from '../time/scheduler';

// Past the longest clip, so the end of a hold was lost on the way.
const FORGET_AFTER_MS = CLIP.maxMs + 2 * SECOND;

interface Dependencies {
  device: Device;
  connection: Connection;
  scheduler: Scheduler;
}

/** The ids of the others who are holding the button, by conversation, in the order they began. */
export function trackSpeakers({ device, connection, scheduler }: Dependencies) {
  const state = createStore<Record<string, string[] | undefined>>(() => ({}));
  const expiries = new Map<string, Disposer>();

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
  // The handshake's `clipFrames` lets the server omit the stop event when a clip follows.
  connection.on('message', (entry) => {
    if (isVisible(entry) && entry.kind === 'voice' && entry.senderId)
      set(entry.conversationId, entry.senderId, false);
  });
  connection.state.subscribe(() => state.setState({}, true));

  // A phone in a pocket shows no speakers, so the server need not wake its network for them.
  function setVisible(visible: boolean) {
    if (!visible) state.setState({}, true);
    connection.emit('visibility', { visible });
  }
  connection.on('welcome', () => device.lifecycle.isVisible() || setVisible(false));
  return { state, stop: device.lifecycle.onVisibleChange(setVisible) };
}
