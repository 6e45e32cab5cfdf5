import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCrew } from '../../../test/support/memory/world';

test('a restore rewinds the cursor only once', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  say(north, 'undone');
  await pass(2 * SECOND);
  ben.kill();
  server.restoreGroup(north, 0);
  say(north, 'new');
  for (let count = 0; count < 2; count++) {
    await ben.restart();
    await pass(5 * SECOND);
  }
  expect(ben.speaker.heard()).toEqual(['undone', 'new']);
});

test('a phone that was offline through two restores rewinds to the lower seq', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  say(north, 'undone');
  await pass(2 * SECOND);
  ben.link.cut();
  server.restoreGroup(north, 0);
  say(north, 'new');
  await pass();
  server.restoreGroup(north, 1);
  await ben.reconnect();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['undone', 'new']);
});

test('a list without restores does not cause a second rewind', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  server.restoreGroup(north, 0);
  await ben.reconnect();
  say(north, 'X');
  const group = server.groups.get(north);
  for (const restores of [undefined, group.restores]) {
    group.restores = restores;
    await ben.reconnect();
    await pass(5 * SECOND);
  }
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('clips heard through a server without restores are not replayed after its upgrade', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  const group = server.groups.get(north);
  group.restores = undefined;
  await ben.reconnect();
  say(north, 'X');
  await pass(2 * SECOND);
  group.restores = [{ at: server.timestamp(), lastSeq: 0 }];
  await ben.reconnect();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a new phone does not replay the clips sent since an earlier restore', async () => {
  const { north, pass, phoneOf, say, server } = await createCrew();
  server.restoreGroup(north, 0);
  say(north, 'old');
  const tablet = await phoneOf('Ben');
  await tablet.restart();
  await pass(5 * SECOND);
  expect(tablet.speaker.heard()).toEqual([]);
});

test('a restore removes the unheard marks of undone clips', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  server.setMuted(north, ben.id, true);
  ['kept', 'undone'].forEach((words) => say(north, words));
  await pass();
  server.restoreGroup(north, 1);
  await ben.reconnect();
  expect(ben.radio.queue.state.getState().marks[north].unheard).toEqual([[1, 1]]);
});

test('a member whose removal is undone by a restore hears the clip with a reused seq', async () => {
  const { ben, north, pass, say, server } = await createCrew();
  say(north, 'undone');
  await pass(2 * SECOND);
  server.expel(north, ben.id);
  await pass();
  ben.link.cut();
  server.restoreGroup(north, 0);
  server.admit(north, ben.id);
  say(north, 'new');
  await ben.reconnect();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['undone', 'new']);
});

test('an open timeline replaces an undone message with the one that reuses its seq', async () => {
  const { ben, cy, north, pass, server } = await createCrew();
  const timeline = ben.radio.timelineOf(north);
  timeline.follow();
  server.post(north, cy, { body: 'undone' });
  await pass();
  server.restoreGroup(north, 0);
  await ben.reconnect();
  server.post(north, cy, { body: 'new' });
  await pass();
  expect(timeline.state.getState().messages.map(({ body }) => body)).toEqual(['new']);
});

test('an undone message does not get the links of the one that reuses its seq', async () => {
  const { ben, north, finish, say, server } = await createCrew();
  say(north, 'undone');
  const [undoneMessage] = server.messagesIn(north);
  server.restoreGroup(north, 0);
  say(north, 'new');
  await expect(finish(ben.radio.withFreshLinks(undoneMessage))).rejects.toThrow(
    'no longer available',
  );
});
