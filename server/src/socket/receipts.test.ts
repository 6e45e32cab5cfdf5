import { KIB } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createReceipts } from './receipts';

const hasRoomForExactly = (receipts, kibibytes) =>
  !receipts.expect('larger', 0, kibibytes * KIB + 1) &&
  receipts.expect('exact', 0, kibibytes * KIB);

test('a new listener is sent no more than a 2G link survives', () => {
  expect(hasRoomForExactly(createReceipts(), 64)).toBe(true);
});

test.each([
  [150, 256],
  [1000, 120],
  [4700, 32],
])('a listener who took %i ms over a 24 KiB clip has room for %i KiB', (tookMs, kibibytes) => {
  const receipts = createReceipts();
  receipts.expect('first', 9000, 24 * KIB);
  receipts.confirm('first', 9000 + tookMs);
  expect(hasRoomForExactly(receipts, kibibytes)).toBe(true);
});

test('a missed receipt shrinks the window, and its bytes still count', () => {
  const receipts = createReceipts();
  receipts.expect('missed', 0, 24 * KIB);
  receipts.expire('missed');
  receipts.confirm('never sent', 6000);
  expect(hasRoomForExactly(receipts, 8)).toBe(true);
});

/** Returns receipts whose only clip was confirmed at time 0, after `roundTripMs`. */
function createMeasuredReceipts(roundTripMs = 150) {
  const receipts = createReceipts();
  receipts.expect('first', -roundTripMs, 24 * KIB);
  receipts.confirm('first', 0);
  return receipts;
}

test('a fast receipt waives those of the next 256 KiB', () => {
  const receipts = createMeasuredReceipts();
  const results = [232 * KIB, 24 * KIB, 1].map((bytes) => receipts.consumeWaiver(0, bytes));
  expect(results).toEqual([true, true, false]);
});

test('a waiver expires after 30 s', () => {
  const receipts = createMeasuredReceipts();
  expect([29_999, 30_000].map((now) => receipts.consumeWaiver(now, 1))).toEqual([true, false]);
});

test('a slow receipt waives none', () => {
  expect(createMeasuredReceipts(1000).consumeWaiver(0, 1)).toBe(false);
});

test('no receipt is waived while another is pending', () => {
  const receipts = createMeasuredReceipts();
  receipts.expect('pending', 0, 200 * KIB);
  expect(receipts.consumeWaiver(0, 1)).toBe(false);
});

test('a confirmed clip does not time out', () => {
  expect(createMeasuredReceipts().expire('first')).toBe(false);
});

test('only the first receipt after a timeout is reported as such', () => {
  const receipts = createReceipts();
  receipts.expect('late', 0, KIB);
  receipts.expire('late');
  expect(['late', 'next'].map((id) => receipts.confirm(id, 6000))).toEqual([true, false]);
});

test('a late receipt frees its bytes', () => {
  const receipts = createReceipts();
  receipts.expect('late', 0, 24 * KIB);
  receipts.expire('late');
  receipts.confirm('late', 6000);
  expect(hasRoomForExactly(receipts, 32)).toBe(true);
});

test('a timed-out clip without inline bytes does not prevent later waivers', () => {
  const receipts = createReceipts();
  receipts.expect('not inline', 0);
  receipts.expire('not inline');
  receipts.expect('fast', 6000, 24 * KIB);
  receipts.confirm('fast', 6150);
  expect(receipts.consumeWaiver(6150, 1)).toBe(true);
});

test.each([
  [1000, true],
  [1001, false],
])('with the last packet at %i, a waived clip sent at 1000 times out: %s', (packetAt, expected) => {
  const receipts = createMeasuredReceipts();
  receipts.recordPacket(packetAt);
  expect(receipts.expireIfIdle(1000)).toBe(expected);
});

test('the timeout of a waived clip ends the waiver', () => {
  const receipts = createMeasuredReceipts();
  receipts.expireIfIdle(1000);
  expect(receipts.consumeWaiver(16_000, 1)).toBe(false);
});
