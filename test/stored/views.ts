import { createHash } from 'node:crypto';
import type { ClientSession } from '@farhail/core';
import { MINUTE } from '@farhail/protocol';
import type { TestPerson } from '../support/people';

const SIGNED_LINK = /\/media\/[^"]+/g;

/** All that the server shows one person, with each link replaced by a hash of the file behind it. */
export async function serverView({ api }: TestPerson) {
  const conversations = {};
  for (const conversation of (await api.conversations()).items) {
    const { id } = conversation;
    conversations[id] = {
      ...conversation,
      members: (await api.members(id)).items,
      messages: (await api.history(id, {})).items,
      shares: (await api.shares(id)).items,
      joinCode: conversation.role === 'member' ? null : await api.getJoinCode(id),
    };
  }
  let text = JSON.stringify({
    account: await api.account(),
    // Only the ids, because each request can change `lastUsedAt`.
    sessionIds: (await api.listSessions()).items.map(({ id }) => id).sort(),
    contacts: (await api.contacts()).items,
    blocks: (await api.blocks()).items,
    foundByName: (await api.findGroups({ q: 'otztal' })).items,
    foundByArea: (await api.findGroups({ q: 'tirol' })).items,
    foundByTag: (await api.findGroups({ tags: ['hiking'] })).items,
    conversations,
  });
  for (const link of new Set(text.match(SIGNED_LINK))) {
    const file = await api.download(link, MINUTE);
    text = text.replaceAll(link, createHash('sha256').update(file).digest('hex'));
  }
  return JSON.parse(text);
}

/** All that a radio knows with no network. */
export function phoneView(session: ClientSession) {
  const { conversations } = session.conversationStore.state.getState();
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
    queue: session.queue.state.getState(),
    savedVoices: session.savedVoices.state.getState(),
    sharing: session.sharing.state.getState(),
  };
}
