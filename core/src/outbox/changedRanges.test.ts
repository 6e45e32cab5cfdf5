import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findChangedRanges } from './changedRanges';

const files = fc
  .array(fc.record({ value: fc.nat(2), length: fc.nat(600) }))
  .map((runs) => Buffer.concat(runs.map(({ value, length }) => Buffer.alloc(length, value))));

test('writing the ranges over the previous bytes restores the file', () => {
  const property = fc.property(files, files, (file, previous) => {
    const restored = Buffer.alloc(file.length);
    previous.copy(restored);
    for (const { start, end } of findChangedRanges(file, previous))
      file.copy(restored, start, start, end);
    expect(restored.equals(file)).toBe(true);
  });
  fc.assert(property, { seed: 7 });
});

test('skips a long run of zeros', () => {
  const file = Uint8Array.of(1, ...Array(1000).fill(0), 1);
  expect(findChangedRanges(file, new Uint8Array())).toEqual([
    { start: 0, end: 1 },
    { start: 1001, end: 1002 },
  ]);
});

test('keeps a short run of zeros inside one range', () => {
  expect(findChangedRanges(Uint8Array.of(1, 0, 0, 1), new Uint8Array())).toEqual([
    { start: 0, end: 4 },
  ]);
});
