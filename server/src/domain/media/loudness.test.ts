import { expect, test } from 'vitest';
import { computeGainSteps } from './loudness';

test.each([
  ['raises quiet speech to the target', { speechDb: -41, peakDb: -28 }, 14],
  ['lowers loud speech to the target', { speechDb: -11, peakDb: 0 }, -6],
  ['keeps the peak under the ceiling', { speechDb: -41, peakDb: -5 }, 2],
  ['limits the gain to 30 dB', { speechDb: -54, peakDb: -42 }, 20],
  ['does not raise room noise', { speechDb: -60, peakDb: -50 }, 0],
  ['applies no gain without a level', undefined, 0],
])('%s', (_, loudness, expectedSteps) => {
  expect(computeGainSteps(loudness)).toBe(expectedSteps);
});
