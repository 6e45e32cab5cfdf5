import { MINUTE, ApiError, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

function failRequests(phone, failingRoute, count = Infinity) {
  phone.link.refuses = (route) =>
    route === failingRoute && count-- > 0 ? new ApiError('unavailable', 'Try again.') : undefined;
}

/** Ben is offline while clips 1 and 2 are sent to South, and clip 3 to North. */
async function createCrewWithMissedClips() {
  const crew = await createGroupFixture();
  const { ben, north, south, advanceTime, say } = crew;
  ben.link.cut();
  for (const [index, conversationId] of [south, south, north].entries()) {
    say(conversationId, `${index + 1}`);
    await advanceTime();
  }
  return crew;
}

test('missed clips keep their order when one history request fails twice', async () => {
  const { ben, south, advanceTime } = await createCrewWithMissedClips();
  failRequests(ben, `GET /conversations/${south}/messages`, 2);
  await ben.reconnect();
  await advanceTime(15 * SECOND);
  expect(ben.speaker.heard()).toEqual(['1', '2', '3']);
});

test('a history request that keeps failing does not block other conversations', async () => {
  const { ben, south, advanceTime } = await createCrewWithMissedClips();
  failRequests(ben, `GET /conversations/${south}/messages`);
  await ben.reconnect();
  await advanceTime(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['3']);
});

test('a history request that times out blocks other conversations only once', async () => {
  const { ben, advanceTime, time } = await createCrewWithMissedClips();
  const { request } = ben.link.transport;
  ben.link.transport.request = async (call) => {
    if (!call.path.endsWith('/messages')) return request(call);
    await new Promise((resolve) => time.setTimer(MINUTE, resolve));
    throw new Error('The request timed out.');
  };
  await ben.reconnect();
  await advanceTime(MINUTE + 5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['3']);
});

test('a live clip does not wait for the backoff of a failed list request', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  failRequests(ben, 'GET /conversations');
  server.to(ben.id)('resync');
  await advanceTime(65 * SECOND);
  ben.link.refuses = () => undefined;
  say(north, 'live');
  await advanceTime(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['live']);
});

test('live messages do not cause a list request each while the list keeps failing', async () => {
  const { ben, cy, north, advanceTime, server } = await createGroupFixture();
  failRequests(ben, 'GET /conversations');
  server.to(ben.id)('resync');
  for (let count = 0; count < 60; count++) {
    server.post(north, cy, { body: 'Hi' });
    await advanceTime(SECOND);
  }
  const listRequests = ben.link.requests.filter((route) => route === 'GET /conversations');
  expect(listRequests.length).toBeLessThan(15);
});

test('steady traffic in an unlisted conversation does not postpone the retry', async () => {
  const { ben, cy, advanceTime, say, server } = await createGroupFixture();
  ben.link.copiesOf = (name) => (name === 'conversation' ? [] : [0]);
  const east = server.group('East', [cy, ben.id]);
  say(east, 'X');
  for (let count = 0; count < 10; count++) {
    server.post(east, cy, { body: 'Hi' });
    await advanceTime(SECOND);
  }
  expect(ben.speaker.heard()).toEqual(['X']);
});
