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
 * It pauses during a recording, which would otherwise capture the tone.
 */
export function startRinger({
  device: { push },
  scheduler,
  calls,
  pushToTalk,
}: Dependencies): Disposer {
  const ringTimer = scheduler.createTimer(showCallAlert);
  let conversationId: string | undefined;

  function showCallAlert() {
    if (!conversationId) return;
    push.show({ kind: 'call', conversationId });
    ringTimer.set(RING_INTERVAL_MS);
  }

  function reconcileState() {
    const previousId = conversationId;
    const isTalking = pushToTalk.state.getState().phase !== 'idle';
    conversationId = isTalking ? undefined : calls.state.getState().incoming[0]?.conversationId;
    if (conversationId === previousId) return;
    if (conversationId) ringTimer.set(MICROPHONE_OFF_DELAY_MS);
    else push.dismiss('call');
  }

  const disposers = [
    calls.state.subscribe(reconcileState),
    pushToTalk.state.subscribe(reconcileState),
    ringTimer.clear,
  ];
  return () => {
    disposers.forEach((dispose) => dispose());
    push.dismiss('call');
  };
}
