import { DAY, MINUTE } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

test('a clip dated by a clock that was a day ahead plays before the later clips of its group', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.link.cut();
  const first = sendClip(north, 'first');
  first.createdAt = new Date(Date.parse(first.createdAt) + DAY).toISOString();
  sendClip(north, 'second');
  await advanceTime(MINUTE);
  sendClip(south, 'third');
  await ben.reconnect();
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(['first', 'second', 'third']);
});
