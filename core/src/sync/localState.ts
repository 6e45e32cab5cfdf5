import {
  isVisible,
  type Conversation,
  type DeletedMessages,
  type HistoryEntry,
  type MessageDeletion,
  type SeqRange,
} from '@farhail/protocol';
import { anonymizeIfDeleted } from '../conversations/anonymizeMessage';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Queue } from '../listening/queue';
import { isOthersClip } from '../listening/rules';
import type { SessionEventEmitter } from '../sessionEvents';
import type { RecordStore } from '../storage/records';

/** The phone's copy of the server's state. These functions keep its two stores consistent. */
export interface LocalState {
  userId: string;
  conversationStore: ConversationStore;
  queue: Queue;
  sessionEvents: SessionEventEmitter;
  recordStore: RecordStore;
}

export function applyConversations(
  { conversationStore, queue }: LocalState,
  conversations: Conversation[],
) {
  queue.trackConversations(conversationStore.upsertConversations(conversations));
}

/** Returns false if the membership is newer than `revision`, and so was kept. */
export function applyRemoval(
  { conversationStore, queue }: LocalState,
  conversationId: string,
  revision: number,
): boolean {
  const wasRemoved = conversationStore.removeConversation(conversationId, revision);
  if (wasRemoved) queue.removeConversation(conversationId);
  return wasRemoved;
}

export function removeDeletedMessages(
  { conversationStore, queue, sessionEvents }: LocalState,
  deleted: DeletedMessages,
) {
  queue.removeMessages(deleted);
  conversationStore.removeMessages(deleted);
  sessionEvents.emit('messagesDeleted', deleted);
}

/** The revision is stored last, so that after a crash the next sync returns `deletion` again. */
export function applyDeletion(localState: LocalState, deletion: MessageDeletion) {
  const { conversationStore, recordStore } = localState;
  removeDeletedMessages(localState, deletion);
  void recordStore.waitForWrites().then(() => conversationStore.advanceDeletionRevision(deletion));
}

/** `entry` must directly follow its conversation's cursor. */
export function applyLiveEntry(
  { userId, conversationStore, queue, sessionEvents }: LocalState,
  entry: HistoryEntry,
) {
  const { conversationId, seq } = entry;
  const message =
    isVisible(entry) && !conversationStore.isMessageDeleted(entry)
      ? anonymizeIfDeleted(entry, conversationStore.deletedUserIds)
      : null;
  const clips = message && isOthersClip(message, userId) ? [message] : [];
  const ranges = clips.map((): SeqRange => [seq, seq]);
  queue.advanceCursors([{ conversationId, seq, ranges, skipped: null }], clips);
  conversationStore.addMessage(conversationId, seq, message);
  sessionEvents.emit('messages', conversationId, message ? [message] : []);
}
