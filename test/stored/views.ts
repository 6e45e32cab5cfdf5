import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ClientSession } from '@farhail/core';
import { MINUTE } from '@farhail/protocol';
import type { TestPerson } from '../support/people';
import { getAdminSettings, runAdminCommand } from '../support/runAdmin';
import type { ServerStorage } from '../support/server';

const SIGNED_URL_PATTERN = /\/media\/[^"]+/g;

const hashBytes = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Returns one user's API responses, with each signed URL replaced by the hash of its file. */
export async function getServerView({ api }: TestPerson) {
  const conversations = {};
  for (const conversation of (await api.listConversations()).items) {
    const { id } = conversation;
    conversations[id] = {
      ...conversation,
      members: (await api.listMembers(id)).items,
      messages: (await api.getHistory(id, {})).items,
      shares: (await api.listShares(id)).items,
      joinCode: conversation.role === 'member' ? null : await api.getJoinCode(id),
    };
  }
  let text = JSON.stringify({
    account: await api.getAccount(),
    // Keyed by id, because a request can change `lastUsedAt` and with it the order.
    deviceNames: Object.fromEntries(
      (await api.listSessions()).items.map(({ id, deviceName }) => [id, deviceName]),
    ),
    contacts: (await api.listContacts()).items,
    blocks: (await api.listBlocks()).items,
    foundByName: (await api.findGroups({ q: 'otztal' })).items,
    foundByArea: (await api.findGroups({ q: 'tirol' })).items,
    foundByTag: (await api.findGroups({ tags: ['hiking'] })).items,
    conversations,
  });
  for (const url of new Set(text.match(SIGNED_URL_PATTERN))) {
    const file = await api.downloadMedia(url, MINUTE);
    text = text.replaceAll(url, hashBytes(file));
  }
  return JSON.parse(text);
}

/** Returns the hash of each file that the `report` command saves for `reportId`, by file name. */
export async function getEvidenceHashes(serverStorage: ServerStorage, reportId: string) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'farhail-evidence-'));
  try {
    await runAdminCommand(getAdminSettings(serverStorage), 'report', reportId, outputDirectory);
    const hashes = {};
    for (const name of await readdir(outputDirectory))
      hashes[name] = hashBytes(await readFile(join(outputDirectory, name)));
    return hashes;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Returns the state that `session` loads from storage. */
export function getPhoneView(session: ClientSession) {
  const { conversations } = session.conversationStore.state.getState();
  // The rest of the sharing state is not stored.
  const { shares, stopping } = session.sharing.state.getState();
  const { cursorStates, startedClip, ...queue } = session.queue.state.getState();
  return {
    profile: session.profile.state.getState(),
    settings: session.settings.state.getState(),
    conversations,
    drafts: conversations.map(({ id }) => session.drafts.get(id)),
    histories: conversations.map(({ id }) => {
      const { messages, ranges } = session.getTimeline(id).state.getState();
      return { messages, ranges };
    }),
    bypassedClips: session.bypassedClips.state.getState(),
    pendingReceipts: session.heardReporter.getPendingReceipts(),
    lastOwnClips: session.lastOwnClips.state.getState(),
    outbox: session.outbox.state.getState(),
    // `marks` and `begun` are the keys in the fixtures.
    queue: { ...queue, marks: cursorStates, begun: startedClip },
    savedVoices: session.savedVoices.state.getState(),
    sharing: { shares, stopping },
  };
}
