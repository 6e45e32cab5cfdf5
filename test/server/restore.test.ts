import { SECOND } from '@farhail/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestGroup } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup } from './groupHelpers';

/** Starts a server with a group. `detectRestore` runs the startup step of a restored database. */
async function startServerWithGroup() {
  const server = await startTestServer();
  onTestFinished(server.close);
  async function detectRestore() {
    await server.database.query(`update database_identity set value = ''`);
    await (await startTestServer({ serverStorage: server.serverStorage })).close();
  }
  const { database, runCleanup } = server;
  return {
    query: database.query,
    runCleanup,
    detectRestore,
    ...(await createConnectedGroup(server)),
  };
}

test('restoring one dump twice within seconds reuses no seq or revision', async () => {
  const { id, ana, query, detectRestore } = await startServerWithGroup();
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  await detectRestore();
  for (const body of ['1', '2', '3']) await ana.sendText(id, body);
  const before = await ana.api.patchGroup(id, { name: 'Renamed' });

  await query(`delete from messages;
    update conversations set last_seq = 0, last_revision = 1, revision = 1;
    update memberships set revision = 1`);
  vi.setSystemTime(Date.now() + 2 * SECOND);
  await detectRestore();
  const after = await ana.api.getConversation(id);

  for (const field of ['lastSeq', 'revision', 'membershipRevision'])
    expect(after[field], field).toBeGreaterThan(before[field]);
});

test('revisions keep rising after a restore', async () => {
  const { id, ana, detectRestore } = await startServerWithGroup();
  await detectRestore();
  const { revision } = await ana.api.getConversation(id);
  expect((await ana.api.patchGroup(id, { name: 'Renamed' })).revision).toBeGreaterThan(revision);
});

test('seqs stay within int32 when the clock is decades ahead', async () => {
  const { id, ana, detectRestore } = await startServerWithGroup();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2099-01-01') });
  await detectRestore().finally(() => vi.useRealTimers());
  expect((await ana.sendText(id, 'Hi')).seq).toBeLessThan(2 ** 31);
});

test('history pages across the gap of a restore', async () => {
  const { id, ana, detectRestore } = await startServerWithGroup();
  const [first, second] = [await ana.sendText(id, '1'), await ana.sendText(id, '2')];
  await detectRestore();
  const third = await ana.sendText(id, '3');

  expect(await ana.api.getHistory(id, { limit: 2 })).toEqual({
    items: [second, third],
    next: second.seq,
  });
  expect(await ana.api.getHistory(id, { before: third.seq })).toEqual({
    items: [first, second],
    next: null,
  });
  expect(await ana.api.getHistory(id, { after: second.seq })).toEqual({
    items: [third],
    next: null,
  });
});

test('a restore does not reveal when a public group talked while it was private', async () => {
  const { id, ana, query, detectRestore } = await startServerWithGroup();
  const formerlyPrivate = await createTestGroup(ana, [], { isPublic: false });
  await ana.sendText(formerlyPrivate.id, 'Private');
  await ana.api.patchGroup(formerlyPrivate.id, { isPublic: true });
  await ana.sendText(id, 'Public');
  await detectRestore();
  expect(await query('select id from conversations where talked_hour is not null')).toEqual([
    { id },
  ]);
});

test('messages on both sides of a restore expire', async () => {
  const { id, ana, query, detectRestore, runCleanup } = await startServerWithGroup();
  await ana.sendText(id, 'Before');
  await detectRestore();
  await ana.sendText(id, 'After');
  await query(`update messages set created_at = created_at - interval '181 days'`);
  await ana.sendText(id, 'Recent');

  await runCleanup();

  expect(await query('select body from messages')).toEqual([{ body: 'Recent' }]);
});
