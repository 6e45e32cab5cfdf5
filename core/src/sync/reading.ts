import type { Disposer, Device } from '../device';
import type { Queue } from '../listening/queue';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import type { ConversationStore } from '../conversations/conversationStore';

export type Reading = ReturnType<typeof createReading>;

interface Dependencies {
  device: Device;
  connection: Connection;
  conversationStore: ConversationStore;
  queue: Queue;
}

/** Clears the unread count of a Chat that is in view, and tells the server as soon as it can. */
export function createReading({ device, connection, conversationStore, queue }: Dependencies) {
  const untold = new Map<string, number>();

  async function tell(conversationId: string, seq: number) {
    untold.set(conversationId, seq);
    const settled = await connection
      .ask('read', { conversationId, seq })
      .then(() => true, isPermanentApiError);
    if (settled && untold.get(conversationId) === seq) untold.delete(conversationId);
  }

  return {
    /** Sends the marks made offline, so that the next list's counts are right. */
    flush: () => Promise.all([...untold].map(([conversationId, seq]) => tell(conversationId, seq))),

    /** Call while a conversation's Chat is the screen in front. A locked phone reads nothing. */
    view(conversationId: string): Disposer {
      function read() {
        const conversation = conversationStore.find(conversationId);
        if (!conversation || !device.lifecycle.isVisible()) return;
        queue.clearOverflow(conversationId);
        if (!conversation.unreadCount) return;
        conversationStore.markRead(conversationId, conversation.lastSeq);
        void tell(conversationId, conversation.lastSeq);
      }
      const subscriptions = [
        conversationStore.state.subscribe(read),
        device.lifecycle.onVisibleChange(read),
      ];
      read();
      return () => subscriptions.forEach((cancel) => cancel());
    },
  };
}
