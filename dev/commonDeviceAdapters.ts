import { systemClock, type Device } from '@farhail/core';

const noop = () => {};

/** The device adapters that are the same in Node and in a browser. */
export const commonDeviceAdapters: Pick<
  Device,
  | 'clock'
  | 'logger'
  | 'random'
  | 'crypto'
  | 'backgroundAudio'
  | 'playTone'
  | 'speech'
  | 'triggerHaptic'
  | 'keepScreenAwake'
> = {
  clock: systemClock,
  logger: console,
  random: Math.random,
  crypto: {
    randomUuid: () => crypto.randomUUID(),
    sha256: (bytes) => crypto.subtle.digest('SHA-256', new Uint8Array(bytes)),
  },
  // Neither needs an audio session to stay awake.
  backgroundAudio: { start: noop, stop: noop, setLockScreenMetadata: noop },
  playTone: () => noop,
  speech: { prepare: noop, speak: () => noop },
  triggerHaptic: async () => {},
  keepScreenAwake: () => noop,
};
