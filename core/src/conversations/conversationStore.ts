import {
  Conversation,
  DELETED_USER_NAME,
  MAX_UNREAD_COUNT,
  SECOND,
  type ConversationMetadata,
  type DeletedMessages,
  type HeardClips,
  type Message,
  type MessageDeletion,
} from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Disposer } from '../device';
import type { RecordStore } from '../storage/records';
import type { Scheduler } from '../time/scheduler';
import { compareByActivity } from './activityOrder';
import { anonymizeIfDeleted } from './anonymizeMessage';
import { createDeletedSeqs } from './deletedSeqs';
import { mergeConversation } from './mergeConversation';
import { addUnreadSeq, removeUnreadSeqs } from './unreadMessages';

// Every sync corrects counts and last messages, so storing them can wait.
const DEFERRED_SAVE_DELAY_MS = 5 * SECOND;

export interface ConversationStoreState {
  /** Most recently active first. */
  conversations: Conversation[];
  /** False until the list has been loaded from storage or from the server. */
  isKnown: boolean;
  blockedIds: string[];
}

export type ConversationStore = Awaited<ReturnType<typeof openConversationStore>>;

interface Dependencies {
  recordStore: RecordStore;
  scheduler: Scheduler;
  userId: string;
}

export const getConversationTitle = ({ name, peer }: Conversation): string =>
  name ?? peer?.displayName ?? DELETED_USER_NAME;

/** The user's conversations, stored so that the app opens offline. Ignores outdated revisions. */
export async function openConversationStore({ recordStore, scheduler, userId }: Dependencies) {
  const records = recordStore.openCache('conversations', Conversation);
  const loaded = await records.load();
  const state = createStore<ConversationStoreState>(() => ({
    conversations: loaded,
    isKnown: loaded.length > 0,
    blockedIds: [],
  }));
  // None of these is stored, since no reply or event outlives the process.
  const removalRevisions = new Map<string, number>();
  const deletedUserIds = new Set<string>();
  const deletedSeqs = createDeletedSeqs();
  const recentlyHeardSeqs = new Map<string, number[]>();
  let cancelDeferredSave: Disposer | null = null;

  const getAll = () => state.getState().conversations;
  const find = (id: string) => getAll().find((conversation) => conversation.id === id);
  const excludeId = (id: string) => getAll().filter((conversation) => conversation.id !== id);

  function saveList() {
    cancelDeferredSave?.();
    cancelDeferredSave = null;
    records.scheduleSave(getAll);
  }

  function setList(conversations: Conversation[], { deferSave = false } = {}) {
    if (deferSave) cancelDeferredSave ??= scheduler.runAfter(DEFERRED_SAVE_DELAY_MS, saveList);
    else saveList();
    state.setState({ conversations: [...conversations].sort(compareByActivity) });
  }

  const anonymizeLastMessage = ({ lastMessage, ...conversation }: Conversation): Conversation => ({
    ...conversation,
    lastMessage: lastMessage && anonymizeIfDeleted(lastMessage, deletedUserIds),
  });

  const wasHeard = (id: string, seq: number) => recentlyHeardSeqs.get(id)?.includes(seq) ?? false;

  /** The server may have computed `conversation` before it had the receipts. */
  const excludeHeardClips = (conversation: Conversation): Conversation => ({
    ...conversation,
    ...removeUnreadSeqs(conversation, (seq) => wasHeard(conversation.id, seq)),
  });

  function excludeDeletedMessages(conversation: Conversation): Conversation {
    const { id: conversationId, lastMessage } = conversation;
    return {
      ...conversation,
      ...removeUnreadSeqs(conversation, (seq) => deletedSeqs.has({ conversationId, seq })),
      lastMessage: lastMessage && deletedSeqs.has(lastMessage) ? null : lastMessage,
    };
  }

  const predatesRemoval = ({ id, membershipRevision }: Conversation) =>
    membershipRevision <= (removalRevisions.get(id) ?? -1);

  function setBlockedIds(blockedIds: string[]) {
    state.setState({ blockedIds: blockedIds.filter((id) => !deletedUserIds.has(id)) });
  }

  return {
    state,
    find,
    deletedUserIds,
    isMessageDeleted: deletedSeqs.has,
    setBlockedIds,
    markKnown: () => state.setState({ isKnown: true }),

    /** Returns the merged conversations, without those that predate their removal. */
    upsertConversations(received: Conversation[]): Conversation[] {
      const conversationsById = new Map(getAll().map((stored) => [stored.id, stored]));
      const accepted = received
        .filter((conversation) => !predatesRemoval(conversation))
        .map(anonymizeLastMessage)
        .map(excludeHeardClips)
        .map(excludeDeletedMessages)
        .map((conversation) => {
          const stored = conversationsById.get(conversation.id);
          return stored ? mergeConversation(stored, conversation) : conversation;
        });
      for (const conversation of accepted) conversationsById.set(conversation.id, conversation);
      setList([...conversationsById.values()]);
      return accepted;
    },

    updateMetadata(metadata: ConversationMetadata) {
      const stored = find(metadata.id);
      if (!stored || metadata.revision < stored.revision) return;
      setList([{ ...stored, ...metadata }, ...excludeId(metadata.id)]);
    },

    /** Returns false, and removes nothing, if the stored membership is newer than `revision`. */
    removeConversation(id: string, revision: number): boolean {
      if (revision < (find(id)?.membershipRevision ?? removalRevisions.get(id) ?? 0)) return false;
      removalRevisions.set(id, revision);
      setList(excludeId(id));
      return true;
    },

    /** Overwrites the stored copy, even with a lower revision or `lastSeq`. */
    replaceConversation(conversation: Conversation) {
      deletedSeqs.clearConversation(conversation.id);
      recentlyHeardSeqs.delete(conversation.id);
      setList([conversation, ...excludeId(conversation.id)]);
    },

    /** Counts the message at `seq` unless `lastSeq` covers it. `message` is null if it is hidden. */
    addMessage(id: string, seq: number, message: Message | null) {
      const stored = find(id);
      if (!stored || seq <= stored.lastSeq) return;
      const isUnread = message !== null && message.senderId !== userId && !wasHeard(id, seq);
      const updated = {
        ...stored,
        ...(message && { lastMessage: message, lastMessageAt: message.createdAt }),
        ...(isUnread && addUnreadSeq(stored, seq)),
        lastSeq: seq,
      };
      setList([updated, ...excludeId(id)], { deferSave: true });
    },

    removeMessages(deleted: DeletedMessages) {
      deletedSeqs.add(deleted);
      const stored = find(deleted.conversationId);
      if (stored) setList([excludeDeletedMessages(stored), ...excludeId(stored.id)]);
    },

    /** Does nothing if an earlier deletion is missing, so that the next sync returns both. */
    advanceDeletionRevision({ conversationId, afterRevision, revision }: MessageDeletion) {
      const stored = find(conversationId);
      if (!stored || stored.deletionRevision < afterRevision) return;
      const deletionRevision = Math.max(stored.deletionRevision, revision);
      setList([{ ...stored, deletionRevision }, ...excludeId(conversationId)], { deferSave: true });
    },

    mapLastMessages(transform: (message: Message) => Message) {
      setList(
        getAll().map(({ lastMessage, ...conversation }) => ({
          ...conversation,
          lastMessage: lastMessage && transform(lastMessage),
        })),
      );
    },

    removeDeletedUser(deletedUserId: string) {
      deletedUserIds.add(deletedUserId);
      setBlockedIds(state.getState().blockedIds);
      setList(getAll().map(anonymizeLastMessage));
    },

    markRead(id: string, seq: number) {
      const stored = find(id);
      if (!stored?.unreadCount) return;
      // After a restore, `lastSeq` is far above the last message.
      const newerCount = Math.max(0, (stored.lastMessage?.seq ?? 0) - seq);
      const unread = removeUnreadSeqs(stored, (unreadSeq) => unreadSeq <= seq);
      const unreadCount = Math.min(unread.unreadCount, newerCount);
      setList([{ ...stored, ...unread, unreadCount }, ...excludeId(id)], { deferSave: true });
    },

    /** Affects only `seqs`, so an earlier text stays unread. */
    markHeard({ conversationId, seqs }: HeardClips) {
      const heardSeqs = [...(recentlyHeardSeqs.get(conversationId) ?? []), ...seqs];
      recentlyHeardSeqs.set(conversationId, heardSeqs.slice(-MAX_UNREAD_COUNT));
      const stored = find(conversationId);
      if (!stored?.unreadCount) return;
      setList([excludeHeardClips(stored), ...excludeId(conversationId)], { deferSave: true });
    },
  };
}
