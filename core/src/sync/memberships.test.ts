import { ApiError, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { getConversation } from '../../../test/support/memory/syncHelpers';

test('a Mute that is slow to reach the server does not undo the Unmute that followed it', async () => {
  const { ben, server, north, time, advanceTime } = await createGroupFixture();
  const { request } = ben.link.transport;
  ben.link.transport.request = async (call) => {
    ben.link.transport.request = request;
    await new Promise((resolve) => time.setTimer(SECOND, resolve));
    return request(call);
  };

  void ben.session.memberships.setMuted(north, true);
  void ben.session.memberships.setMuted(north, false);
  await advanceTime(2 * SECOND);

  expect(server.getConversationView(north, ben.id).muted).toBe(false);
});

test('a rejected leave keeps the group', async () => {
  const { ben, north, awaitWithFakeTime } = await createGroupFixture();
  ben.link.getInjectedError = () => new ApiError('forbidden', 'No.');
  await expect(awaitWithFakeTime(ben.session.memberships.leave(north))).rejects.toThrow('No.');
  expect(getConversation(ben, north)).toBeDefined();
});
