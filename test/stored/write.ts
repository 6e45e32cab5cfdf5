// Runs a server and a client, and saves their stored data as the fixture of the current version.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { CLIP, SECOND } from '@farhail/protocol';
import { createLabelledClip, createLiveClient, waitUntil } from '../integration/liveClient';
import { createFakeLocator } from '../support/memory/locator';
import { createAcceptedContact, createTestGroup, signIn } from '../support/people';
import { getAdminSettings, runAdminCommand } from '../support/runAdmin';
import { NO_LIMITS, startTestServer } from '../support/server';
import { getFixture } from './fixture';
import { getEvidenceHashes, getPhoneView, getServerView } from './views';

// The list of conversations is stored a few seconds after it changes.
const SAVE_DELAY_MS = 7 * SECOND;
const LEVELS = Array(CLIP.waveformBars).fill(60);

const readRepositoryFile = (path: string) =>
  readFileSync(new URL(`../../${path}`, import.meta.url));
const { version } = JSON.parse(readRepositoryFile('package.json').toString());
const picture = readRepositoryFile('mobile/assets/notification-icon.png');
const video = readRepositoryFile('test/fixtures/media/video-2s.mp4');
const server = await startTestServer({ limits: NO_LIMITS });

/** Gives `ana` a membership with an `asOwner` notice, and `blockedSeqs` that lower `unreadCount`. */
async function addInheritedGroup(ana) {
  const formerOwner = await signIn(server, 'Former owner');
  const { id } = await createTestGroup(formerOwner, [ana], { name: 'Inherited' });
  const socket = await formerOwner.connect();
  await ana.api.blockUser(formerOwner.id);
  await socket.sendText(id, 'Sent while blocked');
  await ana.api.unblockUser(formerOwner.id);
  await socket.sendText(id, 'Unread');
  await formerOwner.api.patchMember(id, ana.id, { role: 'owner' });
  return id;
}

/** Adds a report whose evidence outlives its message, a suspension and a forced-private group. */
async function addModerationData(ana) {
  const runAdmin = (...args: string[]) =>
    runAdminCommand(getAdminSettings(server.serverStorage), ...args);
  const spammer = await signIn(server, 'Suspended');
  const { id: groupId } = await createTestGroup(ana, [spammer], {
    name: 'Forced private',
    clientId: randomUUID(),
  });
  const mediaKey = await spammer.upload('photo', picture);
  const socket = await spammer.connect();
  const photo = await socket.send({ conversationId: groupId, kind: 'photo', mediaKey });
  const { id: reportId } = await ana.api.createReport({ reason: 'spam', messageId: photo.id });
  await runAdmin('delete-message', photo.id);
  await runAdmin('make-private', groupId);
  await runAdmin('suspend', spammer.id, 'You sent spam.');
  return {
    reportId,
    evidenceHashes: await getEvidenceHashes(server.serverStorage, reportId),
    suspendedEmail: spammer.email,
    forcedPrivateGroupId: groupId,
  };
}

/** Adds a session with a `deviceName`, and an unused sign-in code. */
async function addSignInData({ api, email }) {
  await api.requestCode(email);
  await api.signIn(email, server.getSignInCode(email), 'Google Pixel 8');
  await api.requestCode('not-registered@example.com');
}

/** Throws if a table has no row, because its migrations would then run on no data in the tests. */
async function assertNoEmptyTable() {
  const { database } = server;
  const tables = await database.query(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  for (const { name } of tables) {
    const rows = await database.query(`select from ${name} limit 1`);
    if (!rows.length) throw new Error(`Table ${name} is empty: add a row to it in write.ts.`);
  }
}

/** Creates `ana`, with every kind of relation to other users, and a group with every message kind. */
async function populateServer() {
  const names = ['Ana', 'Ben', 'Blocked', 'Removed', 'Gone', 'Asking 李'];
  const people = await Promise.all(names.map((name) => signIn(server, name)));
  const [ana, ben, blocked, removed, deletedUser, requester] = people;
  const avatarKey = await ana.upload('photo', picture);
  await ana.api.patchAccount({ interestTags: ['hiking'], avatarKey });
  const { id: group } = await createTestGroup(ben, [ana, blocked, removed, deletedUser], {
    name: 'Ötztal Café',
    description: 'Walks, then cake 🍰',
    language: 'de',
    area: 'Tirol',
    tags: ['hiking', 'driving'],
  });
  const { conversationId: direct } = await createAcceptedContact(ana, ben);
  const { id: mutedGroupId } = await createTestGroup(ben, [], {
    name: 'Night shift',
    isPublic: false,
  });
  await ben.api.inviteMembers(mutedGroupId, [ana.id]);
  await ana.api.patchMember(mutedGroupId, ana.id, { muted: true });

  for (const person of [blocked, deletedUser])
    await (await person.connect()).sendText(group, 'It’s me');
  await ana.api.blockUser(blocked.id);
  await ben.api.deleteMembership(group, removed.id);
  await ben.api.patchMember(group, ana.id, { role: 'admin' });
  await ana.api.createJoinCode(group);
  await deletedUser.api.deleteAccount();
  const blockedThenDeleted = await signIn(server, 'Blocked, then deleted');
  await blockedThenDeleted.api.joinGroup(group);
  await (await blockedThenDeleted.connect()).sendText(group, 'Spam');
  await ana.api.blockUser(blockedThenDeleted.id);
  await blockedThenDeleted.api.deleteAccount();
  await blocked.api.createContactRequest({ userCode: ana.user.userCode });
  await requester.api.createContactRequest({ userCode: ana.user.userCode });
  await ben.api.startQuickCall(direct);
  await ben.api.replyToCall(direct, { action: 'cancel' });

  const socket = await ben.connect();
  const send = (content: object) => socket.send({ conversationId: group, ...content });
  const sendMedia = async (kind, bytes, fields = {}) =>
    send({ kind, mediaKey: await ben.upload(kind, bytes), ...fields });
  await send({ kind: 'text', body: "Gate 'B'\nمرحبا" });
  await ben.api.deleteMessage(group, (await send({ kind: 'text', body: 'Deleted' })).id);
  await send({ kind: 'location', lat: 47.08, lng: 10.97 });
  await sendMedia('photo', picture);
  await sendMedia('video', video, { posterKey: await ben.upload('photo', picture) });
  const sendClip = (words: string) =>
    sendMedia('voice', createLabelledClip(words), { levels: LEVELS, ageMs: 60_000 });
  return { ana, group, direct, sendClip };
}

async function fillQueue({ session, speaker }, sendClip) {
  const heard = await sendClip('heard');
  await waitUntil(() => speaker.getPlayedClips().length);
  await session.savedVoices.save(heard);
  speaker.fault = 'call';
  for (const words of ['skipped', 'begun', 'waiting']) await sendClip(words);
  await waitUntil(() => session.queue.state.getState().waiting.length === 2);
  session.bypassedClips.add(session.queue.getHead());
  session.playback.skip();
  return heard;
}

async function fillOutbox(phone, group: string) {
  const { outbox } = phone.session;
  const size = { width: 96, height: 96 };
  phone.disk.files.set('picture', picture).set('video', video);
  await phone.talk(group, 'unsent');
  await outbox.addText(group, 'Unsent');
  await outbox.addLocation(group, { lat: 47, lng: 11 });
  for (const attachment of [
    { kind: 'photo', uri: 'picture', contentType: 'image/png' },
    {
      kind: 'video',
      uri: 'video',
      contentType: 'video/mp4',
      durationMs: 2000,
      posterUri: 'picture',
    },
  ])
    await outbox.addAttachment(group, { ...attachment, ...size });
  ['picture', 'video'].forEach((uri) => phone.disk.files.delete(uri));
}

try {
  const { ana, group, direct, sendClip } = await populateServer();
  const inheritedGroupId = await addInheritedGroup(ana);
  const moderation = await addModerationData(ana);
  await addSignInData(ana);
  // The server adds this row only when it deletes a group with hundreds of messages.
  await server.database.query('insert into leftovers (id) values ($1)', [randomUUID()]);

  const gps = createFakeLocator();
  const phone = await createLiveClient(server, ana, { deviceOverrides: { locator: gps.locator } });
  const { session } = phone;
  session.settings.change({
    searchLanguage: 'de',
    searchArea: 'Tirol',
    playbackRate: 1.5,
    receiveAll: false,
    autoPlayLocked: false,
    tunedTo: group,
    playsTones: false,
    dismissedWelcomes: [group],
  });
  session.drafts.set(direct, 'Half a\nthought');
  await phone.talk(direct, 'sent');
  await waitUntil(() => !phone.getOutboxItems().length);
  const heardClip = await fillQueue(phone, sendClip);

  const { id: deletedGroupId } = await createTestGroup(ana);
  await ana.api.deleteGroup(deletedGroupId);
  await session.outbox.addText(deletedGroupId, 'Refused');
  await session.outbox.addClip(deletedGroupId, {
    bytes: createLabelledClip('refused'),
    durationMs: SECOND,
    levels: LEVELS,
    loudness: { speechDb: -30, peakDb: -12 },
    stream: null,
  });
  await waitUntil(() => phone.getOutboxItems().every(({ failure }) => failure));

  for (const id of [group, direct]) await session.sharing.start(id, 480);
  gps.emitFix(0);
  while (!(await ana.api.listShares(direct)).items[0].lat) await sleep(20);

  phone.link.cut();
  session.sharing.stop(direct);
  await waitUntil(() => !session.connection.isOnline());
  session.sessionEvents.emit('clipHeard', heardClip);
  session.readTracker.viewConversation(inheritedGroupId)();
  await fillOutbox(phone, group);
  await sendClip('missed');
  session.settings.change({ isDriving: true });
  await sleep(SAVE_DELAY_MS);
  await phone.shutDown();

  await assertNoEmptyTable();
  getFixture(version).write(server.serverStorage, phone, {
    writtenAt: new Date(),
    group,
    moderation,
    session: { token: ana.token, user: ana.user },
    server: await getServerView(ana),
    phone: getPhoneView(session),
  });
  console.log(`Wrote test/fixtures/stored/${version}.`);
} finally {
  await server.close();
}
