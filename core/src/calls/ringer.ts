import { SECOND } from '@farhail/protocol';
import type { Disposer, Device } from '../device';
import { MICROPHONE_OFF_DELAY_MS } from '../talk/capture';
import type { PushToTalk } from '../talk/pushToTalk';
import type { Scheduler } from '../time/scheduler';
import type { Calls } from './calls';

const RING_INTERVAL_MS = 6 * SECOND;

interface Dependencies {
  device: Device;
  scheduler: Scheduler;
  calls: Calls;
  pushToTalk: PushToTalk;
}

/**
 * Rings through the system's notifications, which obey the silent switch and need no screen.
 * It waits while the user talks, or the tone would be in the clip.
 */
export function ringForCalls({
  device: { push },
  scheduler,
  calls,
  pushToTalk,
}: Dependencies): Disposer {
  const again = scheduler.createTimer(ring);
  let conversationId: string | undefined;

  function ring() {
    if (!conversationId) return;
    push.show({ kind: 'call', conversationId });
    again.set(RING_INTERVAL_MS);
  }

  function settle() {
    const before = conversationId;
    const isTalking = pushToTalk.state.getState().phase !== 'idle';
    conversationId = isTalking ? undefined : calls.state.getState().incoming[0]?.conversationId;
    if (conversationId === before) return;
    if (conversationId) again.set(MICROPHONE_OFF_DELAY_MS);
    else push.dismiss('call');
  }

  const subscriptions = [
    calls.state.subscribe(settle),
    pushToTalk.state.subscribe(settle),
    again.clear,
  ];
  return () => {
    subscriptions.forEach((cancel) => cancel());
    push.dismiss('call');
  };
}
