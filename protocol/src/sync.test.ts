import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { decodeSyncCursors, encodeSyncCursors, getConversationKey, SyncRequest } from './sync';

const largestCursors = Array.from({ length: 500 }, () => ({
  key: getConversationKey(randomUUID()),
  seq: 2 ** 31 - 1,
  checksum: 2 ** 32 - 1,
}));

test('cursors survive encoding and validation', () => {
  const encoded = SyncRequest.shape.cursors.parse(encodeSyncCursors(largestCursors));
  expect(decodeSyncCursors(encoded)).toEqual(largestCursors);
});

test('the cursors of 500 conversations take under 14,000 bytes', () => {
  expect(encodeSyncCursors(largestCursors).length).toBeLessThan(14_000);
});
