import { CLIP, isVisible, SECOND } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Disposer, Device } from '../device';
import type { Connection } from '../net/connection';
import type { Scheduler } from '../time/scheduler';

// Longer than any clip: by then, the stop event must have been lost.
const SPEAKING_TIMEOUT_MS = CLIP.maxMs + 2 * SECOND;

interface Dependencies {
  device: Device;
  connection: Connection;
  scheduler: Scheduler;
}

/** The ids of the others who are holding the button, by conversation, in the order they began. */
export function trackSpeakers({ device, connection, scheduler }: Dependencies) {
  const state = createStore<Record<string, string[] | undefined>>(() => ({}));
  const timeoutDisposers = new Map<string, Disposer>();

  function setSpeaking(conversationId: string, userId: string, speaking: boolean) {
    const key = `${conversationId} ${userId}`;
    timeoutDisposers.get(key)?.();
    timeoutDisposers.delete(key);
    if (speaking) {
      timeoutDisposers.set(
        key,
        scheduler.runAfter(SPEAKING_TIMEOUT_MS, () => setSpeaking(conversationId, userId, false)),
      );
    }
    const otherSpeakerIds = state.getState()[conversationId]?.filter((id) => id !== userId) ?? [];
    state.setState({ [conversationId]: speaking ? [...otherSpeakerIds, userId] : otherSpeakerIds });
  }

  connection.on('member.speaking', ({ conversationId, userId, speaking }) =>
    setSpeaking(conversationId, userId, speaking),
  );
  // The handshake's `clipFrames` lets the server omit the stop event when a clip follows.
  connection.on('message', (entry) => {
    if (isVisible(entry) && entry.kind === 'voice' && entry.senderId)
      setSpeaking(entry.conversationId, entry.senderId, false);
  });
  connection.state.subscribe(() => state.setState({}, true));

  // A backgrounded app shows no speakers, so the server need not send those events.
  function setVisible(visible: boolean) {
    if (!visible) state.setState({}, true);
    connection.emit('visibility', { visible });
  }
  connection.on('welcome', () => device.lifecycle.isVisible() || setVisible(false));
  return { state, stop: device.lifecycle.onVisibleChange(setVisible) };
}
