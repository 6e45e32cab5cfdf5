import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCueFixture } from '../../../test/support/memory/cueFixture';

const getReplyTarget = (phone) => phone.session.replyTarget.getState().conversationId;

test('the first clip is the target as soon as it plays', async () => {
  const { ben, south, sendClip, advanceTime } = await createCueFixture();
  sendClip(south, 'one');
  await advanceTime();
  expect(getReplyTarget(ben)).toBe(south);
});

test('the earlier target is kept for the first 1.5 s of a new clip', async () => {
  const { ben, south, hikers, sendClip, advanceTime } = await createCueFixture();
  sendClip(south, 'one', 2 * SECOND);
  await advanceTime(SECOND);
  sendClip(hikers, 'two');
  await advanceTime(SECOND + 1450);
  expect(getReplyTarget(ben)).toBe(south);
  await advanceTime(100);
  expect(getReplyTarget(ben)).toBe(hikers);
});
