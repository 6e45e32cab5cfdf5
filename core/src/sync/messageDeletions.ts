import {
  MAX_UNREAD_COUNT,
  type Conversation,
  type DeletedMessages,
  type Message,
} from '@farhail/protocol';
import type { Device } from '../device';
import { hasSeq } from '../listening/seqRanges';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import type { Scheduler } from '../time/scheduler';
import { applyDeletion, removeDeletedMessages, type LocalState } from './localState';
import type { Sync } from './sync';

// Spreads a group's requests, so that the server gets about 100 a second.
const REFRESH_JITTER_MS_PER_MEMBER = 10;

interface Dependencies extends LocalState {
  device: Device;
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  sync: Sync;
}

/** Whether only the server knows the conversation's last message or unread count after `deleted`. */
function needsRefresh({ lastMessage, unreadCount }: Conversation, { ranges }: DeletedMessages) {
  return !lastMessage || hasSeq(ranges, lastMessage.seq) || unreadCount >= MAX_UNREAD_COUNT;
}

/** Applies the deletions that happen between syncs: the user's own, and those that events announce. */
export function createMessageDeletions(dependencies: Dependencies) {
  const { device, api, connection, scheduler, conversationStore, sync } = dependencies;
  const scheduledIds = new Set<string>();

  async function refreshConversation(conversationId: string) {
    scheduledIds.delete(conversationId);
    try {
      sync.upsertConversation(await api.conversation(conversationId));
    } catch (error) {
      // The next sync corrects the conversation.
      logUnexpectedError(device.logger, 'Conversation could not be refreshed', error);
    }
  }

  /** Call before `deleted` is applied. */
  function scheduleRefresh(deleted: DeletedMessages) {
    const conversation = conversationStore.find(deleted.conversationId);
    if (!conversation || scheduledIds.has(conversation.id)) return;
    if (!needsRefresh(conversation, deleted)) return;
    scheduledIds.add(conversation.id);
    const delayMs = device.random() * conversation.memberCount * REFRESH_JITTER_MS_PER_MEMBER;
    scheduler.after(delayMs, () => void refreshConversation(conversation.id));
  }

  // Not buffered during a sync, since a playing clip must stop at once.
  connection.on('message.deleted', (deletion) => {
    scheduleRefresh(deletion);
    applyDeletion(dependencies, deletion);
  });

  return {
    /** Deletes `message` for everyone. Applied on the reply, in case the socket is down. */
    async deleteMessage(message: Pick<Message, 'id' | 'conversationId' | 'seq' | 'kind'>) {
      const { id, conversationId, seq, kind } = message;
      await api.deleteMessage(conversationId, id);
      const hasImages = kind === 'photo' || kind === 'video';
      const deleted: DeletedMessages = { conversationId, ranges: [[seq, seq]], hasImages };
      scheduleRefresh(deleted);
      removeDeletedMessages(dependencies, deleted);
    },
  };
}
