import { expect, test } from 'vitest';
import { applyQueueUpdate, removeDeletedSeqs } from './queueUpdate';
import { QUEUE_LIMIT } from './rules';

const createClip = (conversationId, seq) => ({
  conversationId,
  seq,
  createdAt: new Date(seq).toISOString(),
});

/** Only North has a cursor. */
const createQueueState = (waiting = []) => ({
  cursorStates: { north: { cursor: 0, unheard: [], overflowed: 0 } },
  waiting,
});

/** Clips 1 to 5 are unheard and not queued. */
function deleteSeq(seq, skippedFields) {
  return removeDeletedSeqs({ cursor: 5, unheard: [[1, 5]], ...skippedFields }, [[seq, seq]], []);
}

test('a deletion sets no `firstSkippedSeq` if no clip was skipped', () => {
  expect(deleteSeq(1, { overflowed: 0 }).firstSkippedSeq).toBeUndefined();
});

test('deleting the first skipped clip moves `firstSkippedSeq` to the next one', () => {
  expect(deleteSeq(2, { overflowed: 2, firstSkippedSeq: 2 }).firstSkippedSeq).toBe(3);
});

test('deleting a clip that was not skipped keeps the skipped count', () => {
  expect(deleteSeq(1, { overflowed: 2, firstSkippedSeq: 2 }).overflowed).toBe(2);
});

test('an update does not create a cursor', () => {
  const update = { conversationId: 'south', seq: 1, ranges: [], skipped: null };
  const { cursorStates } = applyQueueUpdate(createQueueState(), [update], []);
  expect(cursorStates).not.toHaveProperty('south');
});

test('skipping a clip whose cursor record was lost does not create a cursor', () => {
  const waiting = Array.from({ length: QUEUE_LIMIT }, (_, index) => createClip('south', index + 1));
  const newClip = createClip('north', QUEUE_LIMIT + 1);
  const { cursorStates } = applyQueueUpdate(createQueueState(waiting), [], [newClip]);
  expect(cursorStates).not.toHaveProperty('south');
});

test('an update without clips returns the same `waiting` array', () => {
  const state = createQueueState([createClip('north', 1)]);
  const update = { conversationId: 'north', seq: 2, ranges: [], skipped: null };
  expect(applyQueueUpdate(state, [update], []).waiting).toBe(state.waiting);
});
