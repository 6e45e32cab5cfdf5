import type { Conversation, GroupCreation, GroupPatch, MemberPatch } from '@farhail/protocol';
import pLimit from 'p-limit';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Device } from '../device';
import type { Api } from '../net/api';
import type { Settings } from '../settings';
import type { Sync } from './sync';

interface Dependencies {
  device: Device;
  api: Api;
  userId: string;
  settings: Settings;
  conversationStore: ConversationStore;
  sync: Sync;
}

/** Changes to the user's own conversations. Each is applied locally as soon as the server replies. */
export function createMemberships({
  device,
  api,
  userId,
  settings,
  conversationStore,
  sync,
}: Dependencies) {
  async function applyReply(request: Promise<Conversation>) {
    const conversation = await request;
    sync.upsertConversation(conversation);
    return conversation;
  }

  async function applyAndSelect(request: Promise<Conversation>) {
    const conversation = await applyReply(request);
    settings.selectConversation(conversation.id);
    return conversation;
  }

  /** The reply has no body, so it removes only the membership that was current at the request. */
  async function endMembership(id: string, request: Promise<void>) {
    const revision = conversationStore.find(id)?.membershipRevision ?? 0;
    await request;
    sync.removeConversation(id, revision);
  }

  // One request at a time, so that the server applies the user's changes in order.
  const patchQueue = pLimit(1);
  const patchOwnMembership = (id: string, patch: MemberPatch) =>
    patchQueue(() => applyReply(api.patchMember(id, userId, patch)));

  return {
    /** Returns a `clientId` for `create`. */
    createClientId: () => device.crypto.randomUuid(),
    create: (group: GroupCreation) => applyAndSelect(api.createGroupConversation(group)),
    join: (id: string) => applyAndSelect(api.joinGroup(id)),
    joinByCode: (joinCode: string) => applyAndSelect(api.joinByCode(joinCode)),
    edit: (id: string, patch: GroupPatch) => applyReply(api.patchGroup(id, patch)),
    setMuted: (id: string, muted: boolean) => patchOwnMembership(id, { muted }),
    dismissNotice: (id: string) => patchOwnMembership(id, { notice: null }),
    leave: (id: string) => endMembership(id, api.deleteMembership(id, userId)),
    deleteGroup: (id: string) => endMembership(id, api.deleteGroup(id)),
  };
}
