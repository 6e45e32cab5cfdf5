import { getPresenceKey } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { isUserOnline } from './presence';

const getRequestedScopes = ({ link }) =>
  link.emitted.filter(({ name }) => name === 'presence.watch').map(({ payload }) => payload.scope);

test('a locked phone watches nothing until it is unlocked', async () => {
  const { ben, north } = await createGroupFixture();
  ben.session.presence.watchScope(north);
  ben.lock();
  ben.unlock();
  expect(getRequestedScopes(ben)).toEqual([north, null, north]);
});

test('a reconnect renews the subscription', async () => {
  const { ben, north } = await createGroupFixture();
  ben.session.presence.watchScope(north);
  await ben.reconnect();
  expect(getRequestedScopes(ben)).toEqual([north, north]);
});

test('a screen that closes late does not end the next screen’s subscription', async () => {
  const { ben, north, south } = await createGroupFixture();
  const stopWatchingNorth = ben.session.presence.watchScope(north);
  ben.session.presence.watchScope(south);
  stopWatchingNorth();
  expect(getRequestedScopes(ben)).toEqual([north, south]);
});

test('an offline phone shows nobody as online', async () => {
  const { server, ben, cy, north, advanceTime } = await createGroupFixture();
  const isCyOnline = () => isUserOnline(ben.session.presence.state.getState()[north], cy);
  server.createEmitter(ben.id)('presence', {
    scope: north,
    onlineCount: 1,
    onlineKeys: getPresenceKey(cy),
  });
  await advanceTime();
  expect(isCyOnline()).toBe(true);

  ben.link.cut();
  await advanceTime();
  expect(isCyOnline()).toBe(false);
});
