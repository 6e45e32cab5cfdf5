import {
  MAX_UNREAD_COUNT,
  type Conversation,
  type DeletedMessages,
  type Message,
} from '@farhail/protocol';
import type { Device } from '../device';
import type { Timelines } from '../history/timelines';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import type { Scheduler } from '../time/scheduler';
import { applyDeletion, removeDeletedMessages, type LocalState } from './localState';
import type { Sync } from './sync';

// Spreads a group's requests, so that the server gets about 20 a second.
const REFRESH_JITTER_MS_PER_MEMBER = 50;

interface Dependencies extends LocalState {
  device: Device;
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  sync: Sync;
  timelines: Timelines;
}

/** Applies the deletions that happen between syncs: the user's own, and those that events announce. */
export function createMessageDeletions(dependencies: Dependencies) {
  const { device, api, connection, scheduler, conversationStore, sync, timelines } = dependencies;
  const scheduledIds = new Set<string>();

  async function refreshConversation(conversationId: string) {
    scheduledIds.delete(conversationId);
    try {
      sync.upsertConversation(await api.getConversation(conversationId));
    } catch (error) {
      // The next sync corrects the conversation.
      logUnexpectedError(device.logger, 'Conversation could not be refreshed', error);
    }
  }

  function scheduleRefresh({ id, memberCount }: Conversation) {
    if (scheduledIds.has(id)) return;
    scheduledIds.add(id);
    const delayMs = device.random() * memberCount * REFRESH_JITTER_MS_PER_MEMBER;
    scheduler.runAfter(delayMs, () => void refreshConversation(id));
  }

  /** Corrects the last message and unread count after a deletion. `previous` is from before it. */
  function updateSummary(previous: Conversation | undefined) {
    const conversation = previous && conversationStore.find(previous.id);
    if (!conversation) return;
    const lastMessage = conversation.lastMessage ?? timelines.findLastMessage(conversation);
    if (lastMessage)
      sync.upsertConversation({
        ...conversation,
        lastMessage,
        lastMessageAt: lastMessage.createdAt,
      });
    // Only the server knows the unread messages past the limit.
    if (!lastMessage || previous.unreadCount >= MAX_UNREAD_COUNT) scheduleRefresh(conversation);
  }

  // Not buffered during a sync, since a playing clip must stop at once.
  connection.on('message.deleted', (deletion) => {
    const previous = conversationStore.find(deletion.conversationId);
    applyDeletion(dependencies, deletion);
    updateSummary(previous);
  });

  return {
    /** Deletes `message` for everyone. Applied on the reply, in case the socket is down. */
    async deleteMessage(message: Pick<Message, 'id' | 'conversationId' | 'seq' | 'kind'>) {
      const { id, conversationId, seq, kind } = message;
      await api.deleteMessage(conversationId, id);
      const hasImages = kind === 'photo' || kind === 'video';
      const deleted: DeletedMessages = { conversationId, ranges: [[seq, seq]], hasImages };
      const previous = conversationStore.find(conversationId);
      removeDeletedMessages(dependencies, deleted);
      updateSummary(previous);
    },
  };
}
