import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPinStream } from './pinStream';

const SLOW_ROUND_TRIP_MS = 800;

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

const createPins = (pinCount, lat = 47) =>
  Array.from({ length: pinCount }, (_, index) => ({
    userId: `user-${index}`.padEnd(36, '-'),
    displayName: `Driver ${index}`,
    avatarUrl: null,
    lat,
    lng: 11,
    accuracyM: 5,
    updatedAtUnixSeconds: 1_800_000_000,
    expiresAtUnixSeconds: 1_800_000_900,
  }));

function createTestStream() {
  const batches = [];
  let pendingAck = null;
  const stream = createPinStream((batch, onAck) => {
    batches.push(batch);
    pendingAck = onAck;
  });

  function acknowledge(roundTripMs = SLOW_ROUND_TRIP_MS) {
    const onAck = pendingAck;
    pendingAck = null;
    vi.advanceTimersByTime(roundTripMs);
    onAck();
  }

  function acknowledgeAll(roundTripMs = SLOW_ROUND_TRIP_MS) {
    while (pendingAck) acknowledge(roundTripMs);
  }
  return { stream, batches, acknowledge, acknowledgeAll };
}

test('sends an empty map one complete batch', () => {
  const { stream, batches, acknowledgeAll } = createTestStream();
  stream.setPins([]);
  acknowledgeAll();
  expect(batches).toEqual([{ details: [], positions: [], removed: [], isComplete: true }]);
});

test('sends nothing for unchanged pins', () => {
  const { stream, batches, acknowledge } = createTestStream();
  stream.setPins(createPins(3));
  acknowledge();
  stream.setPins(createPins(3));
  expect(batches).toHaveLength(1);
});

test('sends only the latest of the positions set while a batch is unacknowledged', () => {
  const { stream, batches, acknowledgeAll } = createTestStream();
  for (const lat of [1, 2, 3]) stream.setPins(createPins(1, lat));
  acknowledgeAll();
  expect(batches.slice(1)).toMatchObject([
    { details: [], positions: [[0, 3, 11, 5, 1_800_000_000]] },
  ]);
});

test('keeps each batch of a 200-pin load under 2 KB on a slow link', () => {
  const { stream, batches, acknowledgeAll } = createTestStream();
  stream.setPins(createPins(200));
  acknowledgeAll();
  expect(batches.flatMap(({ details }) => details)).toHaveLength(200);
  expect(Math.max(...batches.map((batch) => JSON.stringify(batch).length))).toBeLessThan(2000);
});

test('completes a 200-pin load in three batches on a fast link', () => {
  const { stream, batches, acknowledgeAll } = createTestStream();
  stream.setPins(createPins(200));
  acknowledgeAll(50);
  expect(batches.map(({ isComplete }) => isComplete)).toEqual([false, false, true]);
});

test('updates every pin in turn when all move faster than the link carries', () => {
  const { stream, batches, acknowledge, acknowledgeAll } = createTestStream();
  stream.setPins(createPins(200));
  acknowledgeAll();
  batches.length = 0;
  stream.setPins(createPins(200, 0));
  for (const lat of [1, 2, 3]) {
    stream.setPins(createPins(200, lat));
    acknowledge();
  }
  const updatedPinIds = batches.flatMap(({ positions }) => positions.map(([pinId]) => pinId));
  expect(new Set(updatedPinIds).size).toBe(200);
});

test('sends no further batch after close', () => {
  const { stream, batches, acknowledgeAll } = createTestStream();
  stream.setPins(createPins(200));
  stream.close();
  acknowledgeAll();
  expect(batches).toHaveLength(1);
});
