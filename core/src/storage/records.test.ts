import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { HEARD_RATE } from '../receipts/heardReporter';

function rewriteStoredList(phone, listName, transform) {
  const key = `farhail.${phone.id}.${listName}`;
  phone.kill();
  phone.disk.values.set(key, transform(phone.disk.values.get(key)));
}

test('one unreadable message in the outbox does not affect the others', async () => {
  const { ana, north, server } = await createGroupFixture();
  ana.link.cut();
  for (const text of ['One', 'Two', 'Three']) await ana.session.outbox.addText(north, text);
  rewriteStoredList(ana, 'outbox', (text) => text.replace('"Two"', '\0\0'));
  ana.link.restore();
  await ana.restart();
  expect(server.listMessages(north).map(({ body }) => body)).toEqual(['One', 'Three']);
});

test('one unreadable clip in the queue does not affect the others', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const [, damaged] = ['X', 'Y', 'Z'].map((words) => sendClip(north, words));
  await advanceTime();
  rewriteStoredList(ben, 'queue', (text) => text.replace(damaged.id, 'not an id'));
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Z']);
});

test('a phone whose lists are all corrupt starts with empty state, still signed in', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'before');
  await advanceTime(2 * SECOND);
  for (const key of ben.disk.values.keys()) ben.disk.values.set(key, '{"\n[]\nnull');
  await ben.restart();
  sendClip(north, 'after');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['before', 'after']);
});

test('what a newer version stored is left untouched, and opens once it can be read', async () => {
  const { ben, awaitWithFakeTime } = await createGroupFixture();
  rewriteStoredList(ben, 'queue', (text) => text.replace('{"format":1}', '{"format":2}'));
  const before = new Map(ben.disk.values);
  await ben.restart();
  expect(ben.client.state.getState()).toEqual({ phase: 'unreadable' });
  expect(ben.disk.values).toEqual(before);

  before.forEach((text, key) =>
    ben.disk.values.set(key, text.replace('{"format":2}', '{"format":1}')),
  );
  await awaitWithFakeTime(ben.client.start());
  expect(ben.isSignedIn()).toBe(true);
});

test('stored data stops growing after one page of clips', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const sizes = [];
  for (let count = 1; count <= 90; count++) {
    sendClip(north, 'X', 500);
    await advanceTime(HEARD_RATE.maxIntervalMs);
    sizes.push([...ben.disk.values.values()].join('').length);
  }
  expect(sizes[89]).toBe(sizes[55]);
});
