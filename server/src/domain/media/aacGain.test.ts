import { expect, test } from 'vitest';
import { applyAacGain } from './aacGain';

const toBits = (value: number, bitCount: number) => value.toString(2).padStart(bitCount, '0');

function createFrame(globalGain: number, prefixBits = '') {
  const bits = `${prefixBits}0001111${toBits(globalGain, 8)}${'1'.repeat(24)}`;
  return Uint8Array.from(bits.match(/.{8}/g), (byte) => parseInt(byte, 2));
}

const SHORT_FILL = `110${toBits(2, 4)}${'10100101'.repeat(2)}`;
const LONG_FILL = `110${toBits(15, 4)}${toBits(3, 8)}${'10100101'.repeat(17)}`;

test.each([
  ['no fill element', ''],
  ['a short fill element', SHORT_FILL],
  ['a fill element with an extended count', LONG_FILL],
  ['two fill elements', SHORT_FILL + LONG_FILL],
])('changes only global_gain in a frame with %s', (_, prefixBits) => {
  const frame = createFrame(121, prefixBits);
  applyAacGain([frame], 13);
  expect(frame).toEqual(createFrame(134, prefixBits));
});

test.each([
  { globalGain: 250, gainSteps: 20, expected: 255 },
  { globalGain: 0, gainSteps: -5, expected: 0 },
])('clamps $globalGain + $gainSteps to $expected', ({ globalGain, gainSteps, expected }) => {
  const frame = createFrame(globalGain);
  applyAacGain([frame], gainSteps);
  expect(frame).toEqual(createFrame(expected));
});

test.each([
  ['a channel pair element', createFrame(120, '001')],
  ['a truncated fill element', createFrame(120, LONG_FILL).slice(0, 5)],
  ['no bytes', new Uint8Array()],
])('changes no frame if one has %s', (_, unsupportedFrame) => {
  const frame = createFrame(120);
  applyAacGain([frame, unsupportedFrame], 4);
  expect(frame).toEqual(createFrame(120));
});
