import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

test('the latest own clip is kept through a reply and a restart', async () => {
  const { ana, north, sendClip, advanceTime } = await createGroupFixture();
  await ana.talk(north, 'first');
  await ana.talk(north, 'second');
  sendClip(north, 'reply');
  await advanceTime();
  await ana.restart();
  expect(ana.session.lastOwnClips.state.getState().clips).toMatchObject([
    { conversationId: north, seq: 2 },
  ]);
});
