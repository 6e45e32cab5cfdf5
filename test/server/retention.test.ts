import { DELETED_USER_NAME } from '@farhail/protocol';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestGroup } from '../support/people';
import { startTestServer } from '../support/server';
import {
  createConnectedGroup,
  downloadMedia,
  getErrorCode,
  SHORT_CLIP,
  listStoredKeys,
  getFullHistory,
} from './groupHelpers';

const server = await startTestServer();
afterAll(server.close);
const { query, fillWithTexts } = server.database;

const ageMessages = (conversationId, days) =>
  query(
    `update messages set created_at = created_at - $2 * interval '1 day' where conversation_id = $1`,
    [conversationId, days],
  );

test('concurrent cleanups on two servers remove what is over 180 days old, with its files, and no more', async () => {
  const second = await startTestServer({ serverStorage: server.serverStorage });
  onTestFinished(second.close);
  const { id, ana, ben } = await createConnectedGroup(server);
  await fillWithTexts(id, 1200);
  const expired = await ana.talk(id);
  await ageMessages(id, 2);
  const kept = await ana.talk(id);
  await ageMessages(id, 179);

  await Promise.all([server.runCleanup(), second.runCleanup()]);
  expect((await getFullHistory(ben, id)).map(({ seq }) => seq)).toEqual([kept.seq]);
  expect(await query('select seq from messages where conversation_id = $1', [id])).toEqual([
    { seq: kept.seq },
  ]);
  expect(await ben.api.getConversation(id)).toMatchObject({ firstSeq: kept.seq, unreadCount: 1 });
  expect(listStoredKeys(server)).not.toContain(expired.mediaKey);
  expect((await downloadMedia(server, kept.mediaUrl)).status).toBe(200);

  await ageMessages(id, 2);
  await server.runCleanup();
  expect(await ben.api.getConversation(id)).toMatchObject({
    firstSeq: kept.seq + 1,
    lastSeq: kept.seq,
    lastMessage: null,
  });
  expect((await downloadMedia(server, kept.mediaUrl)).status).toBe(404);
});

test('an unsent upload is deleted after a day, and an expired code at once', async () => {
  const { ana } = await createConnectedGroup(server);
  const [abandoned, fresh] = [
    await ana.upload('voice', SHORT_CLIP),
    await ana.upload('voice', SHORT_CLIP),
  ];
  await query(`update slots set created_at = now() - interval '25 hours' where key = $1`, [
    abandoned,
  ]);
  await ana.api.requestCode('old@example.com');
  await query(`update sign_in_codes set expires_at = now() - interval '1 minute'`);
  await ana.api.requestCode('new@example.com');

  await server.runCleanup();
  expect(listStoredKeys(server).filter((key) => [abandoned, fresh].includes(key))).toEqual([fresh]);
  expect(await query('select email from sign_in_codes')).toEqual([{ email: 'new@example.com' }]);
});

test('the files of a deleted group and a deleted account’s avatar are deleted, but that person’s clips stay', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const deletedGroup = await createTestGroup(ana);
  const deletedClip = await ana.talk(deletedGroup.id);
  const kept = await ben.talk(id);
  const photo = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { avatarUrl } = await ben.api.patchAccount({ avatarKey: await ben.upload('photo', photo) });
  const getStatuses = () =>
    Promise.all(
      [deletedClip.mediaUrl, avatarUrl, kept.mediaUrl].map(
        async (link) => (await downloadMedia(server, link)).status,
      ),
    );
  await query(`update slots set created_at = now() - interval '2 days'`);
  await server.runCleanup();
  expect(await getStatuses()).toEqual([200, 200, 200]);

  await ana.api.deleteGroup(deletedGroup.id);
  await ben.api.deleteAccount();
  await server.runCleanup();
  expect(await getStatuses()).toEqual([404, 404, 200]);
});

test('a long history is hidden as soon as its sender or group is deleted, and then cleaned up', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await fillWithTexts(id, 1200);
  await query(
    `with theirs as (update messages set sender_id = $2 where conversation_id = $1 returning id)
     insert into slots (owner_id, kind, state, message_id) select $2, 'voice', 'spent', id from theirs`,
    [id, ben.id],
  );
  const isStored = async (text) =>
    (
      await query(
        `select strpos(schema_to_xml('public', false, false, '')::text, $1) > 0 as found`,
        [text],
      )
    )[0].found;

  await ben.api.deleteAccount();
  expect(
    (await getFullHistory(ana, id)).map(({ senderId, senderName }) => [senderId, senderName]),
  ).toEqual(Array(1200).fill([null, DELETED_USER_NAME]));
  await Promise.all([server.runCleanup(), server.runCleanup()]);
  expect([await isStored(ben.id), await isStored(id)]).toEqual([false, true]);

  await ana.api.deleteGroup(id);
  expect(await getErrorCode(ana.api.getHistory(id, {}))).toBe('not_found');
  await Promise.all([server.runCleanup(), server.runCleanup()]);
  expect(await isStored(id)).toBe(false);
});
