import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServerTransport, systemClock } from '@farhail/core';
import { MINUTE } from '@farhail/protocol';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { toServedClip } from '../support/m4a';
import { decodeStoredClip } from './clips';
import { startLinkProxy } from '../support/linkProxy';
import { createFakeLocator } from '../support/memory/locator';
import { createFakePhone } from '../support/memory/phone';
import { createTestPerson, signIn } from '../support/people';
import { createServerStorage, startTestServer, type ServerStorage } from '../support/server';
import { getFixture, listReleases } from './fixture';
import { getEvidenceHashes, getPhoneView, getServerView } from './views';

const readMigration = (name) =>
  readFileSync(new URL(`../../server/migrations/${name}`, import.meta.url), 'utf8');
const hashMigration = (sql) =>
  createHash('sha256').update(sql.replaceAll('\r\n', '\n')).digest('hex');

describe.each(listReleases())('data stored by Farhail %s', (release) => {
  const fixture = getFixture(release);
  const expected = fixture.readExpected();

  async function restoreServerStorage() {
    const serverStorage = await createServerStorage();
    onTestFinished(serverStorage.remove);
    await fixture.restoreServer(serverStorage);
    return serverStorage;
  }

  /** Sets the date to `writtenAt`, so that the fixture's messages and shares have not expired. */
  async function startUpgradedServer(serverStorage?: ServerStorage) {
    vi.useFakeTimers({
      toFake: ['Date'],
      now: new Date(expected.writtenAt),
      shouldAdvanceTime: true,
    });
    onTestFinished(() => vi.useRealTimers());
    const server = await startTestServer({
      serverStorage: serverStorage ?? (await restoreServerStorage()),
    });
    onTestFinished(server.close);
    return { server, ana: createTestPerson(server.url, expected.session) };
  }

  test('its migrations are unchanged, and later ones are dated after them', async () => {
    const { database } = await restoreServerStorage();
    const released = await database.query(
      'select hash, created_at::float8 as "when" from drizzle.__drizzle_migrations order by id',
    );
    const { entries } = JSON.parse(readMigration('meta/_journal.json'));
    expect(entries.length, `A migration of ${release} was removed`).toBeGreaterThanOrEqual(
      released.length,
    );

    entries.forEach(({ tag, when }, index) => {
      if (released[index]) {
        expect(
          { hash: hashMigration(readMigration(`${tag}.sql`)), when },
          `${tag} was released in ${release} and never runs again: undo the edit, and add a migration`,
        ).toEqual(released[index]);
      } else {
        expect(
          when,
          `${tag} is dated before the one it follows, so upgrades would skip it`,
        ).toBeGreaterThan(entries[index - 1].when);
      }
    });
  });

  test('the server opens its database and media, and returns the recorded view', async () => {
    const { ana } = await startUpgradedServer();
    const expectedView = structuredClone(expected.server);
    // Loading a dump is a restore, which raises these counters.
    for (const conversation of Object.values(expectedView.conversations))
      for (const counter of ['lastSeq', 'revision', 'membershipRevision'])
        delete conversation[counter];
    expect(await getServerView(ana)).toMatchObject(expectedView);
  });

  test.each(['oetztal', 'hikers'])('its public group is found by “%s”', async (q) => {
    const { ana } = await startUpgradedServer();
    expect((await ana.api.findGroups({ q })).items).toMatchObject([{ id: expected.group }]);
  });

  test('the server treats its dump as restored', async () => {
    const { ana } = await startUpgradedServer();
    const { lastSeq } = await ana.api.getConversation(expected.group);
    expect(lastSeq).toBeGreaterThan(expected.server.conversations[expected.group].lastSeq);
  });

  test('a session that was created a year earlier survives the first cleanup', async () => {
    const serverStorage = await restoreServerStorage();
    await serverStorage.database.query(
      `update public.sessions set created_at = created_at - interval '1 year'`,
    );
    const { server, ana } = await startUpgradedServer(serverStorage);
    await server.runCleanup();
    expect((await ana.api.getAccount()).id).toBe(ana.id);
  });

  // Releases before 1.1 had no moderation.
  if (expected.moderation) {
    const { reportId, evidenceHashes, suspendedEmail, forcedPrivateGroupId } = expected.moderation;

    test('the operator can save the evidence of its report', async () => {
      const { server } = await startUpgradedServer();
      expect(await getEvidenceHashes(server.serverStorage, reportId)).toEqual(evidenceHashes);
    });

    test('its suspended account cannot sign in', async () => {
      const { server } = await startUpgradedServer();
      await expect(signIn(server, undefined, { email: suspendedEmail })).rejects.toThrow(
        'suspended',
      );
    });

    test('the group that its operator made private cannot be made public', async () => {
      const { ana } = await startUpgradedServer();
      await expect(ana.api.patchGroup(forcedPrivateGroupId, { isPublic: true })).rejects.toThrow(
        'made this group private',
      );
    });
  }

  test('the app opens its storage offline, and resumes its queue and outbox', async () => {
    const { server, ana } = await startUpgradedServer();
    const link = await startLinkProxy(server.url);
    onTestFinished(link.close);
    const gps = createFakeLocator();
    const phone = createFakePhone({
      clock: systemClock,
      transport: createServerTransport(link.url),
      decode: decodeStoredClip,
      deviceOverrides: { locator: gps.locator },
    });
    onTestFinished(phone.kill);
    fixture.restorePhone(phone);
    const unsentClip = [...phone.disk.files.values()].find(
      (file) => decodeStoredClip(file)?.words === 'unsent',
    );
    link.cut();
    await phone.launch();
    const { session, speaker } = phone;
    expect(getPhoneView(session)).toMatchObject(expected.phone);

    await expect.poll(speaker.getPlayedClips).toEqual(['begun', 'waiting']);
    session.savedVoices.play(session.savedVoices.state.getState().voices[0]);
    await expect.poll(speaker.getPlayedClips).toEqual(['begun', 'waiting', 'heard']);
    expect(gps.hasTask).toBe(true);

    link.restore();
    phone.noticeNetworkChange();
    await expect.poll(speaker.getPlayedClips).toEqual(['begun', 'waiting', 'heard', 'missed']);
    const failedItems = expected.phone.outbox.items.filter(({ failure }) => failure);
    await expect.poll(() => session.outbox.state.getState().items).toMatchObject(failedItems);
    const { lastSeq } = expected.server.conversations[expected.group];
    const { items } = await ana.api.getHistory(expected.group, { after: lastSeq });
    expect(items.map(({ kind }) => kind).sort()).toEqual([
      'location',
      'photo',
      'text',
      'video',
      'voice',
    ]);
    const { mediaUrl } = items.find(({ kind }) => kind === 'voice');
    expect(await ana.api.downloadMedia(mediaUrl, MINUTE)).toEqual(
      new Uint8Array(await toServedClip(unsentClip)),
    );
  });
});
