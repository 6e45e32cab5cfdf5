import { ApiError, SECOND } from '@farhail/protocol';
import type { TestEnvironment } from '../support/memory/environment';
import { SYNC_ROUTE } from '../support/memory/syncHelpers';
import type { SimulatedClient } from './scenario';

const MEMBERSHIP_EVENTS = ['conversation', 'conversation.gone', 'blocks.changed'];
const FAULTY_EVENTS = [
  'ack',
  'message',
  'message.deleted',
  'conversation.changed',
  ...MEMBERSHIP_EVENTS,
];
const MAX_EVENT_DELAY_MS = 2 * SECOND;
const MAX_RESPONSE_DELAY_MS = SECOND;

/** Injects a fault into one in `faultOdds` of the actor's events, sync requests and downloads. */
export function injectFaults(
  { random, server, time }: TestEnvironment,
  { phone, staleSpans }: SimulatedClient,
  faultOdds: number,
) {
  const openStaleSpan = () => staleSpans.push({ from: time.now(), to: Infinity });

  function closeStaleSpans() {
    for (const span of staleSpans) span.to = Math.min(span.to, time.now() + MAX_RESPONSE_DELAY_MS);
  }

  phone.link.getInjectedError = (name, payload) => {
    if (name === 'piece' && random.oneIn(faultOdds * 10)) payload.bytes.fill(1);
    const canFail = name === SYNC_ROUTE || name.startsWith('GET /media/');
    const shouldFail = canFail && random.oneIn(faultOdds);
    if (name === SYNC_ROUTE && shouldFail) openStaleSpan();
    else if (name === SYNC_ROUTE) closeStaleSpans();
    return shouldFail ? new ApiError('unavailable', 'Try again.') : undefined;
  };

  phone.link.getEventDelaysMs = (name) => {
    if (!FAULTY_EVENTS.includes(name) || !random.oneIn(faultOdds)) return [0];
    if (MEMBERSHIP_EVENTS.includes(name)) openStaleSpan();
    const delayMs = random.between(1, MAX_EVENT_DELAY_MS);
    const delaysMs = random.pick([[], [delayMs], [0, delayMs]]);
    // The real server also follows lost events with `resync`.
    if (name !== 'ack' && !delaysMs.length)
      time.setTimer(5 * delayMs, () => server.createEmitter(phone.id)('resync'));
    return delaysMs;
  };
}
