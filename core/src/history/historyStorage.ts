import { Id, Message, PAGE_SIZE, Seq } from '@farhail/protocol';
import { z } from 'zod';
import type { RecordStore } from '../storage/records';
import { sliceHistory, type History } from './history';

// Android's async-storage holds 6 MB. At up to 3 bytes a character, these limits use 2.4 MB.
export const HISTORY_STORAGE = { slotCount: 16, maxCharactersPerSlot: 48_000 };

const StoredHistory = z.object({
  conversationId: Id,
  /** When its Chat was last opened, in epoch milliseconds; 0 if never. */
  openedAt: z.number(),
  messages: z.array(Message),
  ranges: z.array(z.tuple([Seq, Seq])),
});
export type StoredHistory = z.infer<typeof StoredHistory>;

/** Returns the newest messages of `history` that fit one page and one slot. */
export function sliceLatestPage(history: History): History {
  let messages = history.messages.slice(-PAGE_SIZE.messages);
  while (JSON.stringify(messages).length > HISTORY_STORAGE.maxCharactersPerSlot)
    messages = messages.slice(1);
  const lastRemoved = history.messages.at(-messages.length - 1);
  if (!lastRemoved) return { messages, ranges: history.ranges };
  return sliceHistory(history, messages[0]?.seq ?? lastRemoved.seq + 1);
}

/** Stores one conversation per slot, so that a new message rewrites only one small value. */
export async function openHistoryStorage(recordStore: RecordStore) {
  const slots = await Promise.all(
    Array.from({ length: HISTORY_STORAGE.slotCount }, async (_, index) => {
      const records = recordStore.openCache(`history-${index}`, StoredHistory);
      const [content] = await records.load();
      return { records, content };
    }),
  );

  function writeSlot(slot: (typeof slots)[number], content?: StoredHistory) {
    slot.content = content;
    slot.records.scheduleSave(() => (content ? [content] : []));
  }

  return {
    listHistories: () => slots.flatMap(({ content }) => content ?? []),

    /** Frees the slots of all other conversations. */
    retainConversations(conversationIds: ReadonlySet<string>) {
      for (const slot of slots)
        if (slot.content && !conversationIds.has(slot.content.conversationId)) writeSlot(slot);
    },

    /** Writes to the conversation's slot, or to a free one. */
    saveHistory(history: StoredHistory) {
      const slot =
        slots.find(({ content }) => content?.conversationId === history.conversationId) ??
        slots.find(({ content }) => !content);
      if (slot) writeSlot(slot, history);
    },
  };
}
