import { DELETED_USER_NAME, MINUTE, PAGE_SIZE, ApiError, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { delayReply } from '../../../test/support/memory/delayReply';
import { createGroupFixture } from '../../../test/support/memory/environment';

const fetchesOf = (phone) => phone.link.requests.filter((route) => route.endsWith('/messages'));
const namesOf = (phone) =>
  phone.session.conversationStore.state.getState().conversations.map(({ name }) => name);
const unreadOf = (phone, id) => phone.session.conversationStore.find(id).unreadCount;

test('repeated and swapped events are heard once and in order, with no request', async () => {
  const { ben, north, advanceTime, say } = await createGroupFixture();
  ben.link.copiesOf = (_name, { seq }) => (seq === 1 ? [100, 4000] : [0, 0]);
  ['X', 'Y', 'Z'].forEach((words) => say(north, words));
  await advanceTime(10 * SECOND);

  expect(ben.speaker.heard()).toEqual(['X', 'Y', 'Z']);
  expect([unreadOf(ben, north), fetchesOf(ben)]).toEqual([3, []]);
});

test('a lost event is fetched before what follows it plays', async () => {
  const { ben, north, advanceTime, say } = await createGroupFixture();
  ben.link.copiesOf = (_name, { seq }) => (seq === 1 ? [] : [0]);
  ['X', 'Y'].forEach((words) => say(north, words));
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a phone told to resync finds what it never got', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  ben.link.copiesOf = (name) => (name === 'message' ? [] : [0]);
  say(north, 'X');
  server.to(ben.id)('resync');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a single missed clip plays without a history request', async () => {
  const { ben, north, advanceTime, say } = await createGroupFixture();
  ben.link.cut();
  say(north, 'X');
  await ben.reconnect();
  await advanceTime(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
  expect(fetchesOf(ben)).toEqual([]);
});

test('missed clips of all conversations are merged before the first one plays', async () => {
  const { ben, cy, north, south, advanceTime, say, server } = await createGroupFixture();
  ben.link.cut();
  // The oldest clip is on a second page, so it is the last to be fetched.
  for (let count = 0; count < PAGE_SIZE.maxMessages; count++)
    server.post(south, cy, { body: 'Hi' });
  for (const [index, id] of [south, north, south, north].entries()) {
    say(id, `${index}`);
    await advanceTime();
  }
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['0', '1', '2', '3']);
});

test('catching up asks nothing about a conversation where nothing happened', async () => {
  const { ben, north, say } = await createGroupFixture();
  ben.kill();
  say(north, 'X');
  say(north, 'Y');
  await ben.restart();
  expect(fetchesOf(ben)).toEqual([`GET /conversations/${north}/messages`]);
});

test('a clip that comes while the list is on its way is heard once and counted once', async () => {
  const { ben, north, advanceTime, say, time } = await createGroupFixture();
  ben.link.cut();
  say(north, 'missed');
  delayReply(ben, 'GET /conversations', time);
  await ben.reconnect();
  say(north, 'live');
  await advanceTime(5 * SECOND);
  expect([ben.speaker.heard(), unreadOf(ben, north)]).toEqual([['missed', 'live'], 2]);
});

test('a catch-up that fails is tried again', async () => {
  const { ben, north, advanceTime, say } = await createGroupFixture();
  ben.link.cut();
  say(north, 'X');
  ben.link.refuses = (route) =>
    route.endsWith('/messages') ? new ApiError('internal', 'Oh.') : undefined;
  await ben.reconnect();
  ben.link.refuses = () => undefined;
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a link too slow for several pages at once catches up one page at a time', async () => {
  const { ben, north, south, advanceTime, say } = await createGroupFixture();
  const { request } = ben.link.transport;
  let underway = 0;
  ben.link.transport.request = (call) => {
    underway++;
    return request(call)
      .then((reply) => (underway > 1 ? request({ ...call, timeoutMs: 1 }) : reply))
      .finally(() => underway--);
  };
  ben.session.playback.pause();
  ben.link.cut();
  [north, south].forEach((id) => say(id, 'X'));
  await ben.reconnect();
  await advanceTime(MINUTE);
  expect(ben.session.queue.state.getState().waiting).toHaveLength(2);
});

test('a new phone starts at the present, tuned to the most recent conversation', async () => {
  const { south, advanceTime, createTestClient, say } = await createGroupFixture();
  say(south, 'before');
  const tablet = await createTestClient('Ben');
  say(south, 'after');
  await advanceTime(5 * SECOND);

  expect(tablet.speaker.heard()).toEqual(['after']);
  expect(tablet.session.settings.state.getState()).toMatchObject({
    tunedTo: south,
    receiveAll: true,
    autoPlayLocked: true,
  });
});

test('only the user changes the active conversation, and it is remembered', async () => {
  const { ben, north, south, awaitWithFakeTime, advanceTime, say, server } =
    await createGroupFixture();
  const tunedTo = () => ben.session.settings.state.getState().tunedTo;
  say(south, 'X');
  server.group('Added', [ben.id]);
  server.expel(north, ben.id);
  await advanceTime();
  await ben.restart();
  expect(tunedTo()).toBe(north);

  expect((await awaitWithFakeTime(ben.session.memberships.create({ name: 'Mine' }))).id).toBe(
    tunedTo(),
  );
  expect((await awaitWithFakeTime(ben.session.memberships.join(north))).id).toBe(tunedTo());
});

test('someone added while away hears what was said since, and nothing from before', async () => {
  const { ben, cy, advanceTime, say, server } = await createGroupFixture();
  ben.kill();
  const east = server.group('East', [cy]);
  say(east, 'before');
  server.admit(east, ben.id);
  say(east, 'since');
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect([ben.speaker.heard(), unreadOf(ben, east)]).toEqual([['since'], 1]);
});

test('a clip that overtakes the news of being added is still heard', async () => {
  const { ben, cy, advanceTime, say, server } = await createGroupFixture();
  ben.link.copiesOf = (name) => (name === 'conversation' ? [] : [0]);
  say(server.group('East', [cy, ben.id]), 'welcome');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['welcome']);
});

test.each([
  ['a removal', ({ server, north, ben }) => server.expel(north, ben.id)],
  ['a mute', ({ server, north, ben }) => server.setMuted(north, ben.id, true)],
  ['a block', ({ server, cy, ben }) => server.setBlocked(ben.id, [cy])],
])('%s made while away silences waiting and missed clips alike', async (_, change) => {
  const crew = await createGroupFixture();
  const { ben, north, advanceTime, say } = crew;
  ben.session.playback.pause();
  say(north, 'waiting');
  await advanceTime();
  ben.link.cut();
  say(north, 'missed');
  change(crew);
  await ben.reconnect();
  ben.session.playback.resume();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.stretches).toEqual([]);
});

test('a removed member is told, and the group leaves the list', async () => {
  const { ben, north, advanceTime, server } = await createGroupFixture();
  server.expel(north, ben.id);
  await advanceTime();
  expect(ben.notes).toMatchObject([{ kind: 'removed', conversation: { name: 'North' } }]);
  expect(namesOf(ben)).toEqual(['South']);
});

test('a blocked person’s messages leave the list’s preview, and later ones leave no gap', async () => {
  const { ana, ben, cy, north, advanceTime, say, server } = await createGroupFixture();
  server.post(north, cy, { body: 'Rude words' });
  server.setBlocked(ben.id, [cy]);
  await advanceTime();
  expect(ben.session.conversationStore.find(north).lastMessage).toBeNull();

  say(north, 'blocked');
  await ana.talk(north, 'welcome');
  await advanceTime(2 * SECOND);
  expect([ben.speaker.heard(), unreadOf(ben, north), fetchesOf(ben)]).toEqual([['welcome'], 1, []]);
});

test('expired history is not waited for', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  ben.kill();
  ['expired', 'kept'].forEach((words) => say(north, words));
  server.groups.get(north).firstSeq = 2;
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['kept']);
});

test('a cursor above the server’s lastSeq is rewound', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  say(north, 'before');
  await advanceTime(2 * SECOND);
  server.messagesIn(north).length = 0;
  await ben.reconnect();
  say(north, 'after');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['before', 'after']);
});

test('a slow reply to Mute does not undo the Unmute that followed it', async () => {
  const { ben, north, awaitWithFakeTime, advanceTime, say, time } = await createGroupFixture();
  delayReply(ben, 'PATCH /conversations', time);
  void ben.session.memberships.setMuted(north, true);
  await advanceTime();
  await awaitWithFakeTime(ben.session.memberships.setMuted(north, false));
  await advanceTime(SECOND);
  say(north, 'X');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('the list follows the talk, and counts only what others say', async () => {
  const { ben, south, advanceTime, say } = await createGroupFixture();
  say(south, 'X');
  await ben.session.outbox.addText(south, 'Roger');
  await advanceTime();
  expect(namesOf(ben)).toEqual(['South', 'North']);
  expect(ben.session.conversationStore.find(south)).toMatchObject({
    unreadCount: 1,
    lastMessage: { body: 'Roger' },
  });
});

test('late news of a removal that was since undone plays no clip twice', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  ben.link.copiesOf = (name) => [name === 'resync' ? 0 : 1500];
  server.to(ben.id)('resync');
  server.expel(north, ben.id);
  server.admit(north, ben.id);
  ['X', 'Y'].forEach((words) => say(north, words));
  await advanceTime(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a history page does not put a clip ahead of an older one whose event is delayed', async () => {
  const { ben, cy, north, south, advanceTime, say, server, time } = await createGroupFixture();
  ben.link.cut();
  for (const id of [north, south, south]) server.post(id, cy, { body: 'Hi' });
  delayReply(ben, 'GET /conversations', time);
  await ben.reconnect();
  ben.link.copiesOf = () => [2 * SECOND];
  say(north, 'older');
  await advanceTime();
  say(south, 'newer');
  await advanceTime(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['older', 'newer']);
});

test('a history page that arrives after its sender was deleted queues clips without the name', async () => {
  const { ben, cy, north, advanceTime, say, server, time } = await createGroupFixture();
  ben.session.playback.pause();
  ben.link.cut();
  say(north, 'X');
  say(north, 'Y');
  delayReply(ben, `GET /conversations/${north}/messages`, time);
  await ben.reconnect();
  server.to(ben.id)('user.deleted', { userId: cy });
  await advanceTime(2 * SECOND);
  const senderNames = ben.session.queue.state.getState().waiting.map((clip) => clip.senderName);
  expect(senderNames).toEqual([DELETED_USER_NAME, DELETED_USER_NAME]);
});

test('the reply to a membership change does not put a clip ahead of an older one', async () => {
  const { ben, north, south, advanceTime, say } = await createGroupFixture();
  ben.link.copiesOf = () => [2 * SECOND];
  say(north, 'older');
  await advanceTime();
  say(south, 'newer');
  void ben.session.memberships.dismissNotice(south);
  await advanceTime(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['older', 'newer']);
});

test('a late removal event during a list request plays no clip twice', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  server.to(ben.id)('resync');
  ben.link.copiesOf = () => [4 * SECOND];
  server.to(ben.id)('resync');
  server.expel(north, ben.id);
  server.admit(north, ben.id);
  ['X', 'Y'].forEach((words) => say(north, words));
  await advanceTime(20 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a history page requested before a late removal event skips no clip', async () => {
  const { ben, cy, north, advanceTime, say, server, time } = await createGroupFixture();
  const historyRoute = `GET /conversations/${north}/messages`;
  delayReply(ben, historyRoute, time);
  server.to(ben.id)('resync');
  ben.link.copiesOf = (name) => [name === 'message' ? 3000 : 1500];
  server.expel(north, ben.id);
  server.admit(north, ben.id);
  say(north, 'X');
  for (let count = 0; count <= PAGE_SIZE.maxMessages; count++)
    server.post(north, cy, { body: 'Hi' });
  await advanceTime(SECOND / 2);
  // The removal event arrives while the second page is in flight.
  delayReply(ben, historyRoute, time);
  await advanceTime(MINUTE);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a live message during the list request causes no duplicate history request', async () => {
  const { ben, north, advanceTime, say, time } = await createGroupFixture();
  ben.link.cut();
  ['X', 'Y'].forEach((words) => say(north, words));
  delayReply(ben, 'GET /conversations', time);
  await ben.reconnect();
  delayReply(ben, `GET /conversations/${north}/messages`, time);
  say(north, 'Z');
  await advanceTime(10 * SECOND);
  expect(fetchesOf(ben)).toHaveLength(1);
});
