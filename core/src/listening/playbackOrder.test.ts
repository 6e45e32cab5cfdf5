import { DAY, MINUTE } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

test('a clip dated by a clock that was a day ahead plays before the later clips of its group', async () => {
  const { ben, north, south, advanceTime, say } = await createGroupFixture();
  ben.link.cut();
  const first = say(north, 'first');
  first.createdAt = new Date(Date.parse(first.createdAt) + DAY).toISOString();
  say(north, 'second');
  await advanceTime(MINUTE);
  say(south, 'third');
  await ben.reconnect();
  await advanceTime(MINUTE);
  expect(ben.speaker.heard()).toEqual(['first', 'second', 'third']);
});
