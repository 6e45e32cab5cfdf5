import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { createServerStorage, startTestServer } from '../support/server';
import { createGroupWithClients } from './groupFixture';

const isPgDumpMissing = !process.env.CI && spawnSync('pg_dump', ['--version']).status !== 0;

async function createTemporaryStorage() {
  const serverStorage = await createServerStorage();
  onTestFinished(serverStorage.remove);
  return serverStorage;
}

async function startServer(serverStorage, port = 0) {
  const server = await startTestServer({ serverStorage, port });
  onTestFinished(server.close);
  return server;
}

/** Dumps `source` now, and restores the dump into a new database and media directory. */
async function restoreCopy(source) {
  const copy = await createTemporaryStorage();
  const dump = execFileSync('pg_dump', ['--format', 'custom', source.database.url]);
  execFileSync('pg_restore', ['--no-owner', '--dbname', copy.database.url], { input: dump });
  cpSync(source.mediaDir, copy.mediaDir, { recursive: true });
  return copy;
}

/** Ben hears two clips and goes offline. The server restarts, and Ana sends two more clips. */
async function sendClipsAcrossRestart({ isRestored }) {
  const serverStorage = await createTemporaryStorage();
  const server = await startServer(serverStorage);
  const { id, phones } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [ana, ben] = phones;
  await ana.talk(id, '1');
  await expect.poll(ben.speaker.getPlayedClips).toHaveLength(1);
  const nextStorage = isRestored ? await restoreCopy(serverStorage) : serverStorage;
  await ana.talk(id, '2');
  await expect.poll(ben.speaker.getPlayedClips).toHaveLength(2);
  // Without its ack, Ana would send the clip again to the restored server.
  await expect.poll(ana.getOutboxItems).toEqual([]);
  ben.link.cut();

  await server.close();
  await startServer(nextStorage, Number(new URL(server.url).port));
  ana.noticeNetworkChange();
  for (const words of ['3', '4']) await ana.talk(id, words);
  await expect.poll(ana.getOutboxItems).toEqual([]);
  ben.link.restore();
  ben.noticeNetworkChange();
  await expect.poll(ben.speaker.getPlayedClips).toContain('4');
  return {
    clips: ben.speaker.getPlayedClips(),
    conversation: ben.session.conversationStore.find(id),
  };
}

test.skipIf(isPgDumpMissing)('an offline phone hears the clips sent after a restore', async () => {
  const { clips } = await sendClipsAcrossRestart({ isRestored: true });
  expect(clips).toEqual(['1', '2', '3', '4']);
});

test('a plain restart leaves no gap in the seqs', async () => {
  const { conversation } = await sendClipsAcrossRestart({ isRestored: false });
  expect(conversation.lastSeq).toBe(4);
});
