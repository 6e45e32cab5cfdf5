import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

const getOutboxState = ({ session }) => session.outbox.state.getState();
const getFirstItem = (client) => getOutboxState(client).items[0];

test('never sends a clip that was withdrawn offline', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'regret');
  ana.session.outbox.remove(getFirstItem(ana).clientId);
  await ana.reconnect();
  await advanceTime(MINUTE);
  expect(server.listMessages(north)).toEqual([]);
  expect(ana.notices).toEqual([]);
});

test('reports once that a withdrawn clip was sent when only its ack was lost', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.link.getEventDelaysMs = () => [];
  await ana.talk(north, 'regret');
  ana.link.cut();
  ana.session.outbox.remove(getFirstItem(ana).clientId);
  ana.link.getEventDelaysMs = () => [0];
  await ana.reconnect();
  await advanceTime(MINUTE);
  expect(ana.notices).toEqual([{ kind: 'alreadySent' }]);
});

test('reports that a message was sent when it is withdrawn after its ack', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  await ana.session.outbox.addText(north, 'Regret');
  const { clientId } = getFirstItem(ana);
  await advanceTime();
  ana.session.outbox.remove(clientId);
  expect(ana.notices).toEqual([{ kind: 'alreadySent' }]);
});

test('gives its age as the reason for a clip that is 11 minutes old at launch', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'stale');
  ana.kill();
  ana.link.restore();
  await advanceTime(11 * MINUTE);
  await ana.restart();
  expect(getFirstItem(ana).failure).toBe('It was held back because it is over 10 minutes old.');
});

test('reports the reason once when retried messages are rejected again', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  server.removeMembership(north, ana.id);
  for (const words of ['one', 'two']) await ana.talk(north, words);
  ana.notices.length = 0;
  ana.session.outbox.retryAll();
  await advanceTime(SECOND);
  expect(ana.notices).toEqual([
    { kind: 'retryFailed', reason: 'You are not in this conversation.' },
  ]);
});

async function createClientWithCorruptClip(corrupt = (text) => text.replace('"voice"', '\0')) {
  const fixture = await createGroupFixture();
  const { ana, north } = fixture;
  ana.link.cut();
  await ana.talk(north, 'corrupt');
  const key = `farhail.${ana.id}.outbox`;
  ana.disk.values.set(key, corrupt(ana.disk.values.get(key)));
  await ana.restart();
  return fixture;
}

test('keeps the audio and the count of a corrupt record across saves and restarts', async () => {
  const { ana, north } = await createClientWithCorruptClip();
  await ana.session.outbox.addText(north, 'Rewrites the list');
  await ana.restart();
  expect(ana.disk.listFiles('outbox')).toHaveLength(1);
  expect(getOutboxState(ana).corruptCount).toBe(1);
});

test('keeps the audio when the whole list is corrupt', async () => {
  const { ana } = await createClientWithCorruptClip(() => '\0\0\0');
  expect(ana.disk.listFiles('outbox')).toHaveLength(1);
});

test('deleteCorruptRecords deletes the corrupt record and its audio, and no other', async () => {
  const { ana, north, awaitWithFakeTime } = await createClientWithCorruptClip();
  await ana.talk(north, 'valid');
  await awaitWithFakeTime(ana.session.outbox.deleteCorruptRecords());
  expect(ana.disk.listFiles('outbox')).toEqual([
    expect.stringContaining(getFirstItem(ana).content.path),
  ]);
  await ana.restart();
  expect(getOutboxState(ana).corruptCount).toBe(0);
});
