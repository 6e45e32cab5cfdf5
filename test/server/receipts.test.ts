import { randomUUID } from 'node:crypto';
import { RECEIPTS } from '@farhail/protocol';
import { Client } from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createConnectedGroup, getErrorCode, connectUser } from './groupHelpers';
import { createConnectedPrivateGroup } from './privateGroup';
import { captureEvents, createConnectedUsers } from './userHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());

const reportHeard = (listener, ...clips) =>
  listener.emitWithAck('heard', { messageIds: clips.map(({ id }) => id) });
const listStoredRows = (conversationId) =>
  server.database.query('select seqs from heard_clips where conversation_id = $1', [
    conversationId,
  ]);

/** Ana has sent a clip to Ben and Cy in a private group. */
async function sendClip() {
  const group = await createConnectedPrivateGroup(server);
  const clip = await group.ana.talk(group.id);
  return { ...group, clip, getReceipts: () => group.ana.api.getReceipts(group.id, clip.id) };
}

describe.concurrent('receipts', () => {
  test('list who has heard a clip and who has not', async () => {
    const { ben, cy, clip, getReceipts } = await sendClip();
    await reportHeard(cy, clip);
    expect(await getReceipts()).toEqual({
      heardCount: 1,
      recipientCount: 2,
      items: [
        { userId: cy.id, hasHeard: true },
        { userId: ben.id, hasHeard: false },
      ],
    });
  });

  test('reach only the sender live', async () => {
    const { ana, ben, cy, clip } = await sendClip();
    await reportHeard(ben, clip);
    expect(await ana.waitFor('receipts')).toMatchObject({ messageId: clip.id, heardCount: 1 });
    await cy.flushPendingEvents();
    expect(cy.getReceivedEvents('receipts')).toEqual([]);
  });

  test('name nobody in a public group', async () => {
    const { id, ana, ben, clip, getReceipts } = await sendClip();
    await ana.api.patchGroup(id, { isPublic: true });
    await reportHeard(ben, clip);
    const expected = { heardCount: 1, recipientCount: 2, items: [] };
    expect(await getReceipts()).toEqual(expected);
    expect(await ana.waitFor('receipts')).toEqual({ messageId: clip.id, ...expected });
  });

  test('name nobody for a public clip after the group has turned private', async () => {
    const { id, ana, ben } = await createConnectedGroup(server);
    const clip = await ana.talk(id);
    await reportHeard(ben, clip);
    await ana.api.patchGroup(id, { isPublic: false });
    expect(await ana.api.getReceipts(id, clip.id)).toMatchObject({ heardCount: 1, items: [] });
  });

  test('keep their names when a private group is saved as private again', async () => {
    const { id, ana, getReceipts } = await sendClip();
    await ana.api.patchGroup(id, { isPublic: false });
    expect((await getReceipts()).items).toHaveLength(2);
  });

  test('count an account with two phones once', async () => {
    const { ben, clip, getReceipts } = await sendClip();
    const tablet = await connectUser(await signIn(server, undefined, { email: ben.email }));
    await Promise.all([reportHeard(ben, clip), reportHeard(tablet, clip)]);
    expect(await getReceipts()).toMatchObject({ heardCount: 1 });
  });

  test('do not count a skipped clip between two heard ones', async () => {
    const { id, ana, ben, clip } = await sendClip();
    const skippedClip = await ana.talk(id);
    await reportHeard(ben, clip, await ana.talk(id));
    expect(await ana.api.getReceipts(id, skippedClip.id)).toMatchObject({ heardCount: 0 });
  });

  test('do not count a member who joined after the clip', async () => {
    const { id, ana, clip, getReceipts } = await sendClip();
    const [newcomer] = await createConnectedUsers(server, 'Newcomer');
    await ana.api.patchGroup(id, { isPublic: true });
    await newcomer.api.joinGroup(id);
    await reportHeard(newcomer, clip);
    expect(await getReceipts()).toMatchObject({ heardCount: 0, recipientCount: 2 });
  });

  test('are the same after a mute and a block', async () => {
    const { id, ana, ben, cy, getReceipts } = await sendClip();
    const expected = await getReceipts();
    await ben.api.patchMember(id, 'me', { muted: true });
    await cy.api.blockUser(ana.id);
    expect(await ana.api.getReceipts(id, (await ana.talk(id)).id)).toEqual(expected);
  });

  test('keep a listener who later blocks the sender', async () => {
    const { ana, ben, clip, getReceipts } = await sendClip();
    await reportHeard(ben, clip);
    await ben.api.blockUser(ana.id);
    expect(await getReceipts()).toMatchObject({ heardCount: 1 });
  });

  test('expire after 7 days', async () => {
    const { clip, getReceipts } = await sendClip();
    await server.database.query(
      `update messages set created_at = now() - interval '8 days' where id = $1`,
      [clip.id],
    );
    expect(await getErrorCode(getReceipts())).toBe('not_found');
  });

  test('take one range in one row for a listener who also talks', async () => {
    const { id, ana, ben, clip } = await sendClip();
    await ben.talk(id);
    await reportHeard(ben, clip, await ana.talk(id));
    expect(await listStoredRows(id)).toEqual([{ seqs: '{[1,4)}' }]);
  });

  test('are rejected past the limit for one event', async () => {
    const { ben, clip } = await sendClip();
    const { error } = await reportHeard(ben, ...Array(RECEIPTS.maxMessageIds + 1).fill(clip));
    expect(error.code).toBe('invalid');
  });
});

test.each(['ben', 'cy'])(
  'removing %s from a public group does not reveal who heard',
  async (removedName) => {
    const group = await createConnectedGroup(server);
    const { id, ana, ben } = group;
    const clip = await ana.talk(id);
    await reportHeard(ben, clip);
    await ana.api.deleteMembership(id, group[removedName].id);
    await server.runCleanup();
    expect(await ana.api.getReceipts(id, clip.id)).toEqual({
      heardCount: 1,
      recipientCount: 1,
      items: [],
    });
  },
);

test('recipientCount in a public group is never below heardCount', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  const clip = await ana.talk(id);
  await Promise.all([reportHeard(ben, clip), reportHeard(cy, clip)]);
  await ben.api.deleteMembership(id, 'me');
  expect(await ana.api.getReceipts(id, clip.id)).toMatchObject({
    heardCount: 2,
    recipientCount: 2,
  });
});

test('a former member of a private group is neither counted nor listed', async () => {
  const { id, ben, cy, clip, getReceipts } = await sendClip();
  await reportHeard(ben, clip);
  await ben.api.deleteMembership(id, 'me');
  expect(await getReceipts()).toEqual({
    heardCount: 0,
    recipientCount: 1,
    items: [{ userId: cy.id, hasHeard: false }],
  });
});

describe.concurrent('a receipt changes and reveals nothing', () => {
  async function expectIgnored({ id, ana }, reporter, message) {
    const events = await captureEvents(ana, async () => {
      expect(await reportHeard(reporter, message)).toEqual({});
    });
    expect(events).toEqual([]);
    expect(await listStoredRows(id)).toEqual([]);
  }

  test('for an unknown id', async () => {
    const group = await sendClip();
    await expectIgnored(group, group.ben, { id: randomUUID() });
  });

  test('for a text', async () => {
    const group = await sendClip();
    await expectIgnored(group, group.ben, await group.ana.sendText(group.id, 'Gate B'));
  });

  test('from the sender', async () => {
    const group = await sendClip();
    await expectIgnored(group, group.ana, group.clip);
  });

  test('from a removed member', async () => {
    const group = await sendClip();
    await group.ana.api.deleteMembership(group.id, group.ben.id);
    await expectIgnored(group, group.ben, group.clip);
  });

  test('from a member who blocked the sender', async () => {
    const group = await sendClip();
    await group.ben.api.blockUser(group.ana.id);
    await expectIgnored(group, group.ben, group.clip);
  });
});

test('a receipt is stored while the conversation and its memberships are locked', async () => {
  const { id, ben, clip, getReceipts } = await sendClip();
  const lockHolder = new Client(server.database.url);
  await lockHolder.connect();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('begin');
  await lockHolder.query('select from conversations where id = $1 for update', [id]);
  await lockHolder.query('select from memberships where conversation_id = $1 for update', [id]);

  expect(await reportHeard(ben, clip)).toEqual({});
  expect(await getReceipts()).toMatchObject({ heardCount: 1 });
});

describe('the cleanup', () => {
  async function runCleanupAfterOneWeek() {
    await server.database.query(`update heard_clips set checkpoint_at = now() - interval '8 days'`);
    await server.runCleanup();
  }

  test('deletes the heard clips of a deleted account', async () => {
    const { id, ben, clip } = await sendClip();
    await reportHeard(ben, clip);
    await ben.api.deleteAccount();
    await server.runCleanup();
    expect(await listStoredRows(id)).toEqual([]);
  });

  test('deletes the heard clips of a former member once their receipts have expired', async () => {
    const { id, ben, clip } = await sendClip();
    await reportHeard(ben, clip);
    await ben.api.deleteMembership(id, 'me');
    await runCleanupAfterOneWeek();
    await runCleanupAfterOneWeek();
    expect(await listStoredRows(id)).toEqual([]);
  });

  test('removes only the read clips whose receipts have expired', async () => {
    const { id, ana, ben, clip } = await sendClip();
    await reportHeard(ben, clip);
    await runCleanupAfterOneWeek();
    await reportHeard(ben, await ana.talk(id));
    await ben.emitWithAck('read', { conversationId: id });
    await runCleanupAfterOneWeek();
    expect(await listStoredRows(id)).toEqual([{ seqs: '{[2,3)}' }]);
  });

  test('keeps a heard clip above the read position', async () => {
    const { id, ben, clip } = await sendClip();
    await reportHeard(ben, clip);
    await runCleanupAfterOneWeek();
    await runCleanupAfterOneWeek();
    expect(await listStoredRows(id)).toEqual([{ seqs: '{[1,2)}' }]);
  });
});
