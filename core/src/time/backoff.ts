import { SECOND } from '@farhail/protocol';

const LONGEST_MS = 60 * SECOND;
const JITTER = 0.1;

/** 2, 4, 8 … 60 s, each a little shortened so that phones cut off together do not return together. */
export function computeBackoffMs(failures: number, random: number): number {
  return Math.min(2 ** failures * SECOND, LONGEST_MS) * (1 - JITTER * random);
}
