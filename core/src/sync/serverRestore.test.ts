import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

test('a restore rewinds the cursor only once', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  say(north, 'undone');
  await advanceTime(2 * SECOND);
  ben.kill();
  server.restoreGroup(north, 0);
  say(north, 'new');
  for (let count = 0; count < 2; count++) {
    await ben.restart();
    await advanceTime(5 * SECOND);
  }
  expect(ben.speaker.heard()).toEqual(['undone', 'new']);
});

test('a phone that was offline through two restores rewinds to the lower seq', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  say(north, 'undone');
  await advanceTime(2 * SECOND);
  ben.link.cut();
  server.restoreGroup(north, 0);
  say(north, 'new');
  await advanceTime();
  server.restoreGroup(north, 1);
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['undone', 'new']);
});

test('a list without restores does not cause a second rewind', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  server.restoreGroup(north, 0);
  await ben.reconnect();
  say(north, 'X');
  const group = server.groups.get(north);
  for (const restores of [undefined, group.restores]) {
    group.restores = restores;
    await ben.reconnect();
    await advanceTime(5 * SECOND);
  }
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('clips heard through a server without restores are not replayed after its upgrade', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  const group = server.groups.get(north);
  group.restores = undefined;
  await ben.reconnect();
  say(north, 'X');
  await advanceTime(2 * SECOND);
  group.restores = [{ at: server.timestamp(), lastSeq: 0 }];
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a new phone does not replay the clips sent since an earlier restore', async () => {
  const { north, advanceTime, createTestClient, say, server } = await createGroupFixture();
  server.restoreGroup(north, 0);
  say(north, 'old');
  const tablet = await createTestClient('Ben');
  await tablet.restart();
  await advanceTime(5 * SECOND);
  expect(tablet.speaker.heard()).toEqual([]);
});

test('a restore removes the unheard marks of undone clips', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  server.setMuted(north, ben.id, true);
  ['kept', 'undone'].forEach((words) => say(north, words));
  await advanceTime();
  server.restoreGroup(north, 1);
  await ben.reconnect();
  expect(ben.session.queue.state.getState().marks[north].unheard).toEqual([[1, 1]]);
});

test('a member whose removal is undone by a restore hears the clip with a reused seq', async () => {
  const { ben, north, advanceTime, say, server } = await createGroupFixture();
  say(north, 'undone');
  await advanceTime(2 * SECOND);
  server.expel(north, ben.id);
  await advanceTime();
  ben.link.cut();
  server.restoreGroup(north, 0);
  server.admit(north, ben.id);
  say(north, 'new');
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['undone', 'new']);
});

test('an open timeline replaces an undone message with the one that reuses its seq', async () => {
  const { ben, cy, north, advanceTime, server } = await createGroupFixture();
  const timeline = ben.session.getTimeline(north);
  timeline.follow();
  server.post(north, cy, { body: 'undone' });
  await advanceTime();
  server.restoreGroup(north, 0);
  await ben.reconnect();
  server.post(north, cy, { body: 'new' });
  await advanceTime();
  expect(timeline.state.getState().messages.map(({ body }) => body)).toEqual(['new']);
});

test('an undone message does not get the links of the one that reuses its seq', async () => {
  const { ben, north, awaitWithFakeTime, say, server } = await createGroupFixture();
  say(north, 'undone');
  const [undoneMessage] = server.messagesIn(north);
  server.restoreGroup(north, 0);
  say(north, 'new');
  await expect(awaitWithFakeTime(ben.session.refreshSignedUrls(undoneMessage))).rejects.toThrow(
    'no longer available',
  );
});
