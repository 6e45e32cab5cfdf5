import { SECOND } from '@farhail/protocol';

const MAX_BACKOFF_MS = 60 * SECOND;
const JITTER = 0.1;

/** Returns 2, 4, 8 … 60 s, less up to 10% of jitter, so that clients do not retry simultaneously. */
export function computeBackoffMs(failureCount: number, random: number): number {
  return Math.min(2 ** failureCount * SECOND, MAX_BACKOFF_MS) * (1 - JITTER * random);
}
