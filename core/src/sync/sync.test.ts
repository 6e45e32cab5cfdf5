import { DELETED_USER_NAME, MINUTE, PAGE_SIZE, Refusal, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { delayReply } from '../../../test/support/memory/delayReply';
import { createCrew } from '../../../test/support/memory/world';

const fetchesOf = (phone) => phone.link.requests.filter((route) => route.endsWith('/messages'));
const namesOf = (phone) =>
  phone.radio.directory.state.getState().conversations.map(({ name }) => name);
const unreadOf = (phone, id) => phone.radio.directory.find(id).unreadCount;

test('repeated and swapped events are heard once and in order, with no request', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.link.copiesOf = (_name, { seq }) => (seq === 1 ? [100, 4000] : [0, 0]);
  ['X', 'Y', 'Z'].forEach((words) => say(north, words));
  await pass(10 * SECOND);

  expect(ben.speaker.heard()).toEqual(['X', 'Y', 'Z']);
  expect([unreadOf(ben, north), fetchesOf(ben)]).toEqual([3, []]);
});

test('a lost event is fetched before what follows it plays', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.link.copiesOf = (_name, { seq }) => (seq === 1 ? [] : [0]);
  ['X', 'Y'].forEach((words) => say(north, words));
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a phone told to resync finds what it never got', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  ben.link.copiesOf = (name) => (name === 'message' ? [] : [0]);
  say(north, 'X');
  server.to(ben.id)('resync');
  await pass(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a single missed clip plays without a history request', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.link.cut();
  say(north, 'X');
  await ben.reconnect();
  await pass(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
  expect(fetchesOf(ben)).toEqual([]);
});

test('missed clips of all conversations are merged before the first one plays', async () => {
  const { ben, cy, north, south, pass, say, server } = await createCrew();
  ben.link.cut();
  // The oldest clip is on a second page, so it is the last to be fetched.
  for (let count = 0; count < PAGE_SIZE.maxMessages; count++)
    server.post(south, cy, { body: 'Hi' });
  for (const [index, id] of [south, north, south, north].entries()) {
    say(id, `${index}`);
    await pass();
  }
  await ben.reconnect();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['0', '1', '2', '3']);
});

test('catching up asks nothing about a conversation where nothing happened', async () => {
  const { ben, north, say } = await createCrew();
  ben.kill();
  say(north, 'X');
  say(north, 'Y');
  await ben.restart();
  expect(fetchesOf(ben)).toEqual([`GET /conversations/${north}/messages`]);
});

test('a clip that comes while the list is on its way is heard once and counted once', async () => {
  const { ben, north, pass, say, time } = await createCrew();
  ben.link.cut();
  say(north, 'missed');
  delayReply(ben, 'GET /conversations', time);
  await ben.reconnect();
  say(north, 'live');
  await pass(5 * SECOND);
  expect([ben.speaker.heard(), unreadOf(ben, north)]).toEqual([['missed', 'live'], 2]);
});

test('a catch-up that fails is tried again', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.link.cut();
  say(north, 'X');
  ben.link.refuses = (route) =>
    route.endsWith('/messages') ? new Refusal('internal', 'Oh.') : undefined;
  await ben.reconnect();
  ben.link.refuses = () => undefined;
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a link too slow for several pages at once catches up one page at a time', async () => {
  const { ben, north, south, pass, say } = await createCrew();
  const { request } = ben.link.transport;
  let underway = 0;
  ben.link.transport.request = (call) => {
    underway++;
    return request(call)
      .then((reply) => (underway > 1 ? request({ ...call, timeoutMs: 1 }) : reply))
      .finally(() => underway--);
  };
  ben.radio.playback.pause();
  ben.link.cut();
  [north, south].forEach((id) => say(id, 'X'));
  await ben.reconnect();
  await pass(MINUTE);
  expect(ben.radio.queue.state.getState().waiting).toHaveLength(2);
});

test('a new phone starts at the present, tuned to the most recent conversation', async () => {
  const { south, pass, phoneOf, say } = await createCrew();
  say(south, 'before');
  const tablet = await phoneOf('Ben');
  say(south, 'after');
  await pass(5 * SECOND);

  expect(tablet.speaker.heard()).toEqual(['after']);
  expect(tablet.radio.settings.state.getState()).toMatchObject({
    tunedTo: south,
    receiveAll: true,
    autoPlayLocked: true,
  });
});

test('only the user changes the active conversation, and it is remembered', async () => {
  const { ben, north, south, finish, pass, say, server } = await createCrew();
  const tunedTo = () => ben.radio.settings.state.getState().tunedTo;
  say(south, 'X');
  server.group('Added', [ben.id]);
  server.expel(north, ben.id);
  await pass();
  await ben.restart();
  expect(tunedTo()).toBe(north);

  expect((await finish(ben.radio.memberships.create({ name: 'Mine' }))).id).toBe(tunedTo());
  expect((await finish(ben.radio.memberships.join(north))).id).toBe(tunedTo());
});

test('someone added while away hears what was said since, and nothing from before', async () => {
  const { ben, cy, pass, say, server } = await createCrew();
  ben.kill();
  const east = server.group('East', [cy]);
  say(east, 'before');
  server.admit(east, ben.id);
  say(east, 'since');
  await ben.restart();
  await pass(5 * SECOND);
  expect([ben.speaker.heard(), unreadOf(ben, east)]).toEqual([['since'], 1]);
});

test('a clip that overtakes the news of being added is still heard', async () => {
  const { ben, cy, pass, say, server } = await createCrew();
  ben.link.copiesOf = (name) => (name === 'conversation' ? [] : [0]);
  say(server.group('East', [cy, ben.id]), 'welcome');
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['welcome']);
});

test.each([
  ['a removal', ({ server, north, ben }) => server.expel(north, ben.id)],
  ['a mute', ({ server, north, ben }) => server.setMuted(north, ben.id, true)],
  ['a block', ({ server, cy, ben }) => server.setBlocked(ben.id, [cy])],
])('%s made while away silences waiting and missed clips alike', async (_, change) => {
  const crew = await createCrew();
  const { ben, north, pass, say } = crew;
  ben.radio.playback.pause();
  say(north, 'waiting');
  await pass();
  ben.link.cut();
  say(north, 'missed');
  change(crew);
  await ben.reconnect();
  ben.radio.playback.resume();
  await pass(5 * SECOND);
  expect(ben.speaker.stretches).toEqual([]);
});

test('a removed member is told, and the group leaves the list', async () => {
  const { ben, north, pass, server } = await createCrew();
  server.expel(north, ben.id);
  await pass();
  expect(ben.notes).toMatchObject([{ kind: 'removed', conversation: { name: 'North' } }]);
  expect(namesOf(ben)).toEqual(['South']);
});

test('a blocked person’s messages leave the list’s preview, and later ones leave no gap', async () => {
  const { ana, ben, cy, north, pass, say, server } = await createCrew();
  server.post(north, cy, { body: 'Rude words' });
  server.setBlocked(ben.id, [cy]);
  await pass();
  expect(ben.radio.directory.find(north).lastMessage).toBeNull();

  say(north, 'blocked');
  await ana.talk(north, 'welcome');
  await pass(2 * SECOND);
  expect([ben.speaker.heard(), unreadOf(ben, north), fetchesOf(ben)]).toEqual([['welcome'], 1, []]);
});

test('expired history is not waited for', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  ben.kill();
  ['expired', 'kept'].forEach((words) => say(north, words));
  server.groups.get(north).firstSeq = 2;
  await ben.restart();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['kept']);
});

test('a cursor above the server’s lastSeq is rewound', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  say(north, 'before');
  await pass(2 * SECOND);
  server.messagesIn(north).length = 0;
  await ben.reconnect();
  say(north, 'after');
  await pass(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['before', 'after']);
});

test('a slow reply to Mute does not undo the Unmute that followed it', async () => {
  const { ben, north, finish, pass, say, time } = await createCrew();
  delayReply(ben, 'PATCH /conversations', time);
  void ben.radio.memberships.setMuted(north, true);
  await pass();
  await finish(ben.radio.memberships.setMuted(north, false));
  await pass(SECOND);
  say(north, 'X');
  await pass(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('the list follows the talk, and counts only what others say', async () => {
  const { ben, south, pass, say } = await createCrew();
  say(south, 'X');
  await ben.radio.outbox.addText(south, 'Roger');
  await pass();
  expect(namesOf(ben)).toEqual(['South', 'North']);
  expect(ben.radio.directory.find(south)).toMatchObject({
    unreadCount: 1,
    lastMessage: { body: 'Roger' },
  });
});

test('late news of a removal that was since undone plays no clip twice', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  ben.link.copiesOf = (name) => [name === 'resync' ? 0 : 1500];
  server.to(ben.id)('resync');
  server.expel(north, ben.id);
  server.admit(north, ben.id);
  ['X', 'Y'].forEach((words) => say(north, words));
  await pass(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a history page does not put a clip ahead of an older one whose event is delayed', async () => {
  const { ben, cy, north, south, pass, say, server, time } = await createCrew();
  ben.link.cut();
  for (const id of [north, south, south]) server.post(id, cy, { body: 'Hi' });
  delayReply(ben, 'GET /conversations', time);
  await ben.reconnect();
  ben.link.copiesOf = () => [2 * SECOND];
  say(north, 'older');
  await pass();
  say(south, 'newer');
  await pass(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['older', 'newer']);
});

test('a history page that arrives after its sender was deleted queues clips without the name', async () => {
  const { ben, cy, north, pass, say, server, time } = await createCrew();
  ben.radio.playback.pause();
  ben.link.cut();
  say(north, 'X');
  say(north, 'Y');
  delayReply(ben, `GET /conversations/${north}/messages`, time);
  await ben.reconnect();
  server.to(ben.id)('user.deleted', { userId: cy });
  await pass(2 * SECOND);
  const senderNames = ben.radio.queue.state.getState().waiting.map((clip) => clip.senderName);
  expect(senderNames).toEqual([DELETED_USER_NAME, DELETED_USER_NAME]);
});

test('the reply to a membership change does not put a clip ahead of an older one', async () => {
  const { ben, north, south, pass, say } = await createCrew();
  ben.link.copiesOf = () => [2 * SECOND];
  say(north, 'older');
  await pass();
  say(south, 'newer');
  void ben.radio.memberships.dismissNotice(south);
  await pass(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['older', 'newer']);
});

test('a late removal event during a list request plays no clip twice', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  server.to(ben.id)('resync');
  ben.link.copiesOf = () => [4 * SECOND];
  server.to(ben.id)('resync');
  server.expel(north, ben.id);
  server.admit(north, ben.id);
  ['X', 'Y'].forEach((words) => say(north, words));
  await pass(20 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a history page requested before a late removal event skips no clip', async () => {
  const { ben, cy, north, pass, say, server, time } = await createCrew();
  const historyRoute = `GET /conversations/${north}/messages`;
  delayReply(ben, historyRoute, time);
  server.to(ben.id)('resync');
  ben.link.copiesOf = (name) => [name === 'message' ? 3000 : 1500];
  server.expel(north, ben.id);
  server.admit(north, ben.id);
  say(north, 'X');
  for (let count = 0; count <= PAGE_SIZE.maxMessages; count++)
    server.post(north, cy, { body: 'Hi' });
  await pass(SECOND / 2);
  // The removal event arrives while the second page is in flight.
  delayReply(ben, historyRoute, time);
  await pass(MINUTE);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a live message during the list request causes no duplicate history request', async () => {
  const { ben, north, pass, say, time } = await createCrew();
  ben.link.cut();
  ['X', 'Y'].forEach((words) => say(north, words));
  delayReply(ben, 'GET /conversations', time);
  await ben.reconnect();
  delayReply(ben, `GET /conversations/${north}/messages`, time);
  say(north, 'Z');
  await pass(10 * SECOND);
  expect(fetchesOf(ben)).toHaveLength(1);
});
