import { SECOND } from '@farhail/protocol';
import type { Cancel, Device } from '../device';
import { MICROPHONE_OFF_AFTER_MS } from '../talk/capture';
import type { Hold } from '../talk/hold';
import type { Scheduler } from '../time/scheduler';
import type { Calls } from './calls';

const RING_EVERY_MS = 6 * SECOND;

interface Parts {
  device: Device;
  scheduler: Scheduler;
  calls: Calls;
  hold: Hold;
}

/**
 * Rings through the system's notifications, which obey the silent switch and need no screen.
 * It waits while the user talks, or the tone would be in the clip.
 */
export function ringForCalls({ device: { push }, scheduler, calls, hold }: Parts): Cancel {
  const again = scheduler.alarm(ring);
  let conversationId: string | undefined;

  function ring() {
    if (!conversationId) return;
    push.show({ kind: 'call', conversationId });
    again.set(RING_EVERY_MS);
  }

  function settle() {
    const before = conversationId;
    const isTalking = hold.state.getState().phase !== 'idle';
    conversationId = isTalking ? undefined : calls.state.getState().incoming[0]?.conversationId;
    if (conversationId === before) return;
    if (conversationId) again.set(MICROPHONE_OFF_AFTER_MS);
    else push.dismiss('call');
  }

  const subscriptions = [calls.state.subscribe(settle), hold.state.subscribe(settle), again.clear];
  return () => {
    subscriptions.forEach((cancel) => cancel());
    push.dismiss('call');
  };
}
