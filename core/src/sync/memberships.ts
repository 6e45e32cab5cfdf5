import type { Conversation, GroupCreation, GroupPatch, MemberPatch } from '@farhail/protocol';
import pLimit from 'p-limit';
import type { Api } from '../net/api';
import type { Settings } from '../settings';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Sync } from './sync';

interface Dependencies {
  api: Api;
  userId: string;
  settings: Settings;
  conversationStore: ConversationStore;
  sync: Sync;
}

/** Changes to the user's own conversations. Each shows on the phone as soon as the server agrees. */
export function createMemberships({
  api,
  userId,
  settings,
  conversationStore,
  sync,
}: Dependencies) {
  /** A reply is left out if the socket spoke meanwhile: it tells the same, and what came after. */
  async function change<Reply>(id: string, request: Promise<Reply>, apply: (reply: Reply) => void) {
    const before = conversationStore.find(id);
    const reply = await request;
    if (conversationStore.find(id) === before) apply(reply);
    return reply;
  }

  /** Leaves the messages that `reply` counts to their events, which are ordered across conversations. */
  function applyUpdate(reply: Conversation) {
    const { lastSeq, lastMessage, lastMessageAt, unreadCount } =
      conversationStore.find(reply.id) ?? reply;
    sync.adopt({ ...reply, lastSeq, lastMessage, lastMessageAt, unreadCount });
  }

  // One request at a time, so that the server applies the user's changes in order.
  const patchQueue = pLimit(1);
  const patchOwn = (id: string, patch: MemberPatch) =>
    patchQueue(() => change(id, api.patchMember(id, userId, patch), applyUpdate));

  async function enter(entering: ReturnType<Api['join']>) {
    const conversation = await entering;
    if (!conversationStore.find(conversation.id)) sync.adopt(conversation);
    settings.selectConversation(conversation.id);
    return conversation;
  }

  return {
    create: (group: GroupCreation) => enter(api.createGroupConversation(group)),
    join: (id: string) => enter(api.join(id)),
    edit: (id: string, patch: GroupPatch) => change(id, api.patchGroup(id, patch), applyUpdate),
    setMuted: (id: string, muted: boolean) => patchOwn(id, { muted }),
    dismissNotice: (id: string) => patchOwn(id, { notice: null }),
    leave: (id: string) => change(id, api.deleteMembership(id, userId), () => sync.drop(id)),
    deleteGroup: (id: string) => api.deleteGroup(id).then(() => sync.drop(id)),
  };
}
