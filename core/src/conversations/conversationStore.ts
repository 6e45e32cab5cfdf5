import {
  Conversation,
  DELETED_USER_NAME,
  MAX_UNREAD_COUNT,
  SECOND,
  type ConversationMetadata,
  type Message,
} from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Disposer } from '../device';
import type { RecordStore } from '../storage/records';
import type { Scheduler } from '../time/scheduler';
import { compareByActivity } from './activityOrder';
import { anonymizeMessage } from './anonymizeMessage';

// The server restates counts and last messages on every connect, so storing them can wait.
const LAZY_SAVE_MS = 5 * SECOND;

export interface ConversationStoreState {
  /** Most recently active first. */
  conversations: Conversation[];
  /** False until the list has been read from the phone or the server, and so may just look empty. */
  isKnown: boolean;
  blockedIds: string[];
}

export type ConversationStore = Awaited<ReturnType<typeof openConversationStore>>;

export const getConversationTitle = ({ name, peer }: Conversation): string =>
  name ?? peer?.displayName ?? DELETED_USER_NAME;

/** The user's conversations as last known, kept on the phone so that the app opens without a network. */
export async function openConversationStore({
  recordStore,
  scheduler,
  userId,
}: {
  recordStore: RecordStore;
  scheduler: Scheduler;
  userId: string;
}) {
  const stored = recordStore.openCache('conversations', Conversation);
  const loaded = await stored.load();
  const state = createStore<ConversationStoreState>(() => ({
    conversations: loaded,
    isKnown: loaded.length > 0,
    blockedIds: [],
  }));
  const deletedUserIds = new Set<string>();
  let cancelLazySave: Disposer | null = null;

  const all = () => state.getState().conversations;
  const find = (id: string) => all().find((conversation) => conversation.id === id);
  const allBut = (id: string) => all().filter((conversation) => conversation.id !== id);

  function save() {
    cancelLazySave?.();
    cancelLazySave = null;
    stored.scheduleSave(all);
  }

  function set(
    conversations: Conversation[],
    { lazily = false, isKnown = state.getState().isKnown } = {},
  ) {
    if (lazily) cancelLazySave ??= scheduler.after(LAZY_SAVE_MS, save);
    else save();
    state.setState({ conversations: [...conversations].sort(compareByActivity), isKnown });
  }

  return {
    state,
    find,
    deletedUserIds,
    replaceAll: (conversations: Conversation[]) => set(conversations, { isKnown: true }),
    remove: (id: string) => set(allBut(id)),
    setBlocked: (blockedIds: string[]) => state.setState({ blockedIds }),

    put(conversation: Conversation) {
      const known = find(conversation.id);
      // A message can overtake the snapshot that was taken just before it.
      const newer = known && known.lastSeq > conversation.lastSeq ? known : conversation;
      const { lastSeq, lastMessage, lastMessageAt, unreadCount } = newer;
      set([
        { ...conversation, lastSeq, lastMessage, lastMessageAt, unreadCount },
        ...allBut(conversation.id),
      ]);
    },

    patch(facts: ConversationMetadata) {
      const known = find(facts.id);
      if (known) set([{ ...known, ...facts }, ...allBut(facts.id)]);
    },

    /** Counts what the server's own snapshot did not cover yet. */
    advance(id: string, lastSeq: number, messages: Message[]) {
      const known = find(id);
      if (!known || lastSeq <= known.lastSeq) return;
      const fresh = messages.filter(({ seq }) => seq > known.lastSeq);
      const unread = known.unreadCount + fresh.filter(({ senderId }) => senderId !== userId).length;
      const lastMessage = fresh.at(-1);
      const latest = lastMessage && { lastMessage, lastMessageAt: lastMessage.createdAt };
      set(
        [
          { ...known, ...latest, lastSeq, unreadCount: Math.min(unread, MAX_UNREAD_COUNT) },
          ...allBut(id),
        ],
        { lazily: true },
      );
    },

    removeDeletedUser(deletedUserId: string) {
      deletedUserIds.add(deletedUserId);
      const blockedIds = state.getState().blockedIds.filter((id) => id !== deletedUserId);
      state.setState({ blockedIds });
      set(
        all().map(({ lastMessage, ...conversation }) => ({
          ...conversation,
          lastMessage: lastMessage && anonymizeMessage(lastMessage, deletedUserId),
        })),
      );
    },

    markRead(id: string, seq: number) {
      const known = find(id);
      if (!known?.unreadCount) return;
      const unreadCount = Math.min(known.unreadCount, Math.max(0, known.lastSeq - seq));
      set([{ ...known, unreadCount }, ...allBut(id)], { lazily: true });
    },
  };
}
