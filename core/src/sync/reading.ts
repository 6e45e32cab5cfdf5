import type { Cancel, Device } from '../device';
import type { Queue } from '../listening/queue';
import type { Connection } from '../net/connection';
import { isFinalRefusal } from '../net/replies';
import type { Directory } from './directory';

export type Reading = ReturnType<typeof createReading>;

interface Parts {
  device: Device;
  connection: Connection;
  directory: Directory;
  queue: Queue;
}

/** Clears the unread count of a Chat that is in view, and tells the server as soon as it can. */
export function createReading({ device, connection, directory, queue }: Parts) {
  const untold = new Map<string, number>();

  async function tell(conversationId: string, seq: number) {
    untold.set(conversationId, seq);
    const settled = await connection
      .ask('read', { conversationId, seq })
      .then(() => true, isFinalRefusal);
    if (settled && untold.get(conversationId) === seq) untold.delete(conversationId);
  }

  return {
    /** Sends the marks made offline, so that the next list's counts are right. */
    flush: () => Promise.all([...untold].map(([conversationId, seq]) => tell(conversationId, seq))),

    /** Call while a conversation's Chat is the screen in front. A locked phone reads nothing. */
    view(conversationId: string): Cancel {
      function read() {
        const conversation = directory.find(conversationId);
        if (!conversation || !device.lifecycle.isVisible()) return;
        queue.clearOverflow(conversationId);
        if (!conversation.unreadCount) return;
        directory.markRead(conversationId, conversation.lastSeq);
        void tell(conversationId, conversation.lastSeq);
      }
      const subscriptions = [
        directory.state.subscribe(read),
        device.lifecycle.onVisibleChange(read),
      ];
      read();
      return () => subscriptions.forEach((cancel) => cancel());
    },
  };
}
