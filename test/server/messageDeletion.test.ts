import { randomUUID } from 'node:crypto';
import { encodeSyncCursors, getConversationKey, isVisible, listSeqs } from '@farhail/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { createAcceptedContact, createTestGroup, signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import {
  createConnectedGroup,
  downloadMedia,
  readFixture,
  getErrorCode,
  connectUser,
  listStoredKeys,
  createRange,
  getFullHistory,
} from './groupHelpers';
import { PICTURE } from './userHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);

const listVisibleMessages = async (person, id) =>
  (await getFullHistory(person, id)).filter(isVisible);

/** Syncs one conversation from seq 0, unless `cursor` says otherwise. */
const requestSync = ({ api }, id, cursor = {}, pendingClientIds = []) =>
  api.syncConversations({
    cursors: encodeSyncCursors([{ key: getConversationKey(id), seq: 0, checksum: 0, ...cursor }]),
    isFirstSync: false,
    autoplay: 'all',
    pendingClientIds,
  });

/** Ben has sent a text and then a clip, and has deleted the clip. */
async function createDeletedClip() {
  const group = await createConnectedGroup(server);
  const { id, ben } = group;
  const text = await ben.sendText(id, 'Gate B');
  const clip = await ben.talk(id);
  await ben.api.deleteMessage(id, clip.id);
  return { ...group, text, clip };
}

describe('a deleted message', () => {
  test('is a hidden entry in history', async () => {
    const { id, cy, clip } = await createDeletedClip();
    const [, entry] = await getFullHistory(cy, id);
    expect(entry).toEqual({ conversationId: id, seq: clip.seq, hidden: true });
  });

  test('is announced to the members', async () => {
    const { id, cy } = await createDeletedClip();
    expect(await cy.waitFor('message.deleted')).toEqual({
      conversationId: id,
      ranges: [[2, 2]],
      hasImages: false,
      afterRevision: 0,
      revision: (await cy.api.getConversation(id)).deletionRevision,
    });
  });

  test('is neither unread nor the last message', async () => {
    const { id, cy, text } = await createDeletedClip();
    expect(await cy.api.getConversation(id)).toMatchObject({
      unreadCount: 1,
      lastMessage: { id: text.id },
    });
  });

  test('has a link that no longer works', async () => {
    const { clip } = await createDeletedClip();
    expect((await downloadMedia(server, clip.mediaUrl)).status).toBe(404);
  });

  test('has a poster link that no longer works', async () => {
    const { id, ben } = await createConnectedGroup(server);
    const mediaKey = await ben.upload('video', readFixture('media/video-2s.mp4'));
    const posterKey = await ben.upload('photo', PICTURE);
    const video = await ben.send({ conversationId: id, kind: 'video', mediaKey, posterKey });
    await ben.api.deleteMessage(id, video.id);
    expect((await downloadMedia(server, video.posterUrl)).status).toBe(404);
  });

  test('loses its file without a cleanup', async () => {
    const { clip } = await createDeletedClip();
    await expect.poll(() => listStoredKeys(server)).not.toContain(clip.mediaKey);
  });

  test('has no receipts', async () => {
    const { id, ben, clip } = await createDeletedClip();
    expect(await getErrorCode(ben.api.getReceipts(id, clip.id))).toBe('not_found');
  });

  test('is announced once, however often it is deleted', async () => {
    const { id, ana, ben, cy, clip } = await createDeletedClip();
    await Promise.all([ana, ben].map(({ api }) => api.deleteMessage(id, clip.id)));
    await cy.flushPendingEvents();
    expect(cy.getReceivedEvents('message.deleted')).toHaveLength(1);
  });

  test('is not restored by a repeat of its send', async () => {
    const { id, ben, clip, text } = await createDeletedClip();
    const repeat = ben.talk(id, undefined, { clientId: clip.clientId });
    expect(await getErrorCode(repeat)).toBe('message_deleted');
    expect(await listVisibleMessages(ben, id)).toMatchObject([{ id: text.id }]);
  });

  test.each([
    { kind: 'text', body: 'Secret' },
    { kind: 'location', lat: 47.1, lng: 11.3 },
  ])('keeps no $kind content in the database', async (content) => {
    const { id, ben } = await createConnectedGroup(server);
    const message = await ben.send({ conversationId: id, ...content });
    await ben.api.deleteMessage(id, message.id);
    expect(
      await server.database.query('select body, lat, lng from messages where id = $1', [
        message.id,
      ]),
    ).toEqual([{ body: null, lat: null, lng: null }]);
  });

  test('is flagged as an image if it was a photo', async () => {
    const { id, ben } = await createConnectedGroup(server);
    const mediaKey = await ben.upload('photo', PICTURE);
    const photo = await ben.send({ conversationId: id, kind: 'photo', mediaKey });
    await ben.api.deleteMessage(id, photo.id);
    expect(await ben.waitFor('message.deleted')).toMatchObject({ hasImages: true });
  });
});

describe('a sync', () => {
  test('returns the deletion, and not the clip', async () => {
    const { id, cy } = await createDeletedClip();
    expect(await requestSync(cy, id)).toMatchObject({
      clips: [],
      missedClips: [],
      deletions: [{ conversationId: id, ranges: [[2, 2]] }],
    });
  });

  test('returns only the deletions after the cursor', async () => {
    const { id, ben, cy, text } = await createDeletedClip();
    const { deletionRevision } = await cy.api.getConversation(id);
    await ben.api.deleteMessage(id, text.id);
    const { deletions } = await requestSync(cy, id, { deletionRevision });
    expect(deletions).toMatchObject([{ ranges: [[1, 1]], afterRevision: deletionRevision }]);
  });

  test('omits a deleted message from the sent messages', async () => {
    const { id, ben, clip } = await createDeletedClip();
    expect((await requestSync(ben, id, {}, [clip.clientId])).sentMessages).toEqual([]);
  });

  test('returns no deletions for a conversation without a cursor', async () => {
    const { cy } = await createDeletedClip();
    expect((await requestSync(cy, randomUUID())).deletions).toEqual([]);
  });

  test('returns no deletion whose row no longer exists', async () => {
    const { id, cy, clip } = await createDeletedClip();
    await server.database.query('delete from messages where id = $1', [clip.id]);
    expect((await requestSync(cy, id)).deletions).toEqual([]);
  });

  test('returns no deletions to an outsider', async () => {
    const { id } = await createDeletedClip();
    expect((await requestSync(await signIn(server, 'Dee'), id)).deletions).toEqual([]);
  });
});

describe('permission', () => {
  test.each([
    { actorRole: 'owner', senderRole: 'admin', expected: 'accepted' },
    { actorRole: 'admin', senderRole: 'member', expected: 'accepted' },
    { actorRole: 'admin', senderRole: 'former member', expected: 'accepted' },
    { actorRole: 'admin', senderRole: 'former admin', expected: 'accepted' },
    { actorRole: 'admin', senderRole: 'deleted account', expected: 'accepted' },
    { actorRole: 'admin', senderRole: 'admin', expected: 'forbidden' },
    { actorRole: 'member', senderRole: 'member', expected: 'forbidden' },
    { actorRole: 'member', senderRole: 'former member', expected: 'forbidden' },
  ])('$actorRole on $senderRole: $expected', async ({ actorRole, senderRole, expected }) => {
    const { id, ana, ben, cy } = await createConnectedGroup(server);
    const text = await cy.sendText(id, 'Spam');
    if (senderRole.endsWith('admin')) await ana.api.patchMember(id, cy.id, { role: 'admin' });
    if (senderRole.startsWith('former')) await cy.api.deleteMembership(id, 'me');
    if (senderRole === 'deleted account') await cy.api.deleteAccount();
    if (actorRole !== 'member') await ana.api.patchMember(id, ben.id, { role: actorRole });
    expect(await getErrorCode(ben.api.deleteMessage(id, text.id))).toBe(expected);
  });

  test('owning one group gives no access to the messages of another', async () => {
    const { id, ben, cy } = await createConnectedGroup(server);
    const text = await cy.sendText(id, 'Gate B');
    const ownGroup = await createTestGroup(ben);
    expect(await getErrorCode(ben.api.deleteMessage(ownGroup.id, text.id))).toBe('not_found');
  });

  test('in a read-only direct chat, only the sender can delete', async () => {
    const ana = await connectUser(await signIn(server, 'Ana'));
    const ben = await signIn(server, 'Ben');
    const { conversationId } = await createAcceptedContact(ana, ben);
    const text = await ana.sendText(conversationId, 'Sorry');
    await ben.api.blockUser(ana.id);
    expect(await getErrorCode(ben.api.deleteMessage(conversationId, text.id))).toBe('forbidden');
    expect(await getErrorCode(ana.api.deleteMessage(conversationId, text.id))).toBe('accepted');
  });
});

describe('removing a member', () => {
  /** Cy has sent a text. Ben has sent one too, and has left. */
  async function createFormerMember() {
    const group = await createConnectedGroup(server);
    await group.cy.sendText(group.id, 'Gate B');
    await group.ben.sendText(group.id, 'Spam');
    await group.ben.api.deleteMembership(group.id, 'me');
    return group;
  }

  test('who has left keeps them from joining again', async () => {
    const { id, ana, ben } = await createFormerMember();
    await ana.api.deleteMembership(id, ben.id);
    expect(await getErrorCode(ben.api.joinGroup(id))).toBe('removed');
  });

  test('who has left ends the join code', async () => {
    const { id, ana, ben } = await createFormerMember();
    await ana.api.createJoinCode(id);
    await ana.api.deleteMembership(id, ben.id);
    expect((await ana.api.getJoinCode(id)).joinCode).toBeNull();
  });

  test('twice leaves the member count correct', async () => {
    const { id, ana, ben } = await createConnectedGroup(server);
    await Promise.all([1, 2].map(() => ana.api.deleteMembership(id, ben.id)));
    expect((await ana.api.getConversation(id)).memberCount).toBe(2);
  });

  test('fails for an unknown account', async () => {
    const { id, ana } = await createConnectedGroup(server);
    expect(await getErrorCode(ana.api.deleteMembership(id, randomUUID()))).toBe('not_found');
  });

  test('keeps their messages by default', async () => {
    const { id, ana, ben } = await createFormerMember();
    await ana.api.deleteMembership(id, ben.id);
    expect(await listVisibleMessages(ana, id)).toHaveLength(2);
  });

  test('with deleteMessages deletes only their messages in that group', async () => {
    const { id, ana, ben } = await createFormerMember();
    const otherGroup = await createTestGroup(ana, [ben]);
    await ben.sendText(otherGroup.id, 'Elsewhere');
    await ana.api.deleteMembership(id, ben.id, { deleteMessages: true });
    expect(await listVisibleMessages(ana, id)).toMatchObject([{ body: 'Gate B' }]);
    expect(await listVisibleMessages(ana, otherGroup.id)).toHaveLength(1);
  });

  describe('with 1,000 messages', () => {
    const MESSAGE_COUNT = 1000;

    async function removeSpammer() {
      const group = await createConnectedGroup(server);
      const { id, ana, ben } = group;
      await server.database.fillWithTexts(id, MESSAGE_COUNT);
      await server.database.query('update messages set sender_id = $2 where conversation_id = $1', [
        id,
        ben.id,
      ]);
      await ana.api.deleteMembership(id, ben.id, { deleteMessages: true });
      return group;
    }

    test('announces each of them once', async () => {
      const { cy } = await removeSpammer();
      await cy.flushPendingEvents();
      const seqs = cy
        .getReceivedEvents('message.deleted')
        .flatMap(({ ranges }) => listSeqs(ranges));
      expect(seqs.sort((a, b) => a - b)).toEqual(createRange(MESSAGE_COUNT));
    });

    test('adds one range to a sync', async () => {
      const { id, cy } = await removeSpammer();
      expect((await requestSync(cy, id)).deletions).toMatchObject([
        { ranges: [[1, MESSAGE_COUNT]] },
      ]);
    });
  });
});
