import { Id, Seq, type Conversation } from '@farhail/protocol';
import { z } from 'zod';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Device, Disposer } from '../device';
import type { Queue } from '../listening/queue';
import { findRange, hasSeq } from '../listening/seqRanges';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import type { RecordStore } from '../storage/records';
import type { TimelineState } from './timeline';
import type { Timelines } from './timelines';

const PendingReadPosition = z.tuple([Id, Seq]);

export type ReadTracker = Awaited<ReturnType<typeof openReadTracker>>;

interface Dependencies {
  device: Device;
  userId: string;
  recordStore: RecordStore;
  connection: Connection;
  conversationStore: ConversationStore;
  queue: Queue;
  timelines: Timelines;
}

/** Marks what an open Chat shows as read, and stores each position until the server has it. */
export async function openReadTracker(dependencies: Dependencies) {
  const { device, userId, connection, conversationStore, queue, timelines } = dependencies;
  const records = dependencies.recordStore.openCache('reads', PendingReadPosition);
  const pendingPositions = new Map(await records.load());
  let viewedConversationId: string | null = null;
  const savePositions = () => records.scheduleSave(() => [...pendingPositions]);
  // The conversation list is saved with a delay, so its counts may predate these positions.
  pendingPositions.forEach((seq, conversationId) =>
    conversationStore.markRead(conversationId, seq),
  );

  async function sendPosition(conversationId: string, seq: number) {
    try {
      await connection.emitWithAck('read', { conversationId, seq });
    } catch (error) {
      logUnexpectedError(device.logger, 'Read position could not be sent', error);
      if (!isPermanentApiError(error)) return;
    }
    if (pendingPositions.get(conversationId) !== seq) return;
    pendingPositions.delete(conversationId);
    savePositions();
  }

  function markRead({ id, lastSeq }: Conversation) {
    pendingPositions.set(id, lastSeq);
    savePositions();
    conversationStore.markRead(id, lastSeq);
    void sendPosition(id, lastSeq);
  }

  /** The messages after the last gap must include the server's newest page, or every unread one. */
  function canMarkRead(conversation: Conversation, timeline: TimelineState): boolean {
    const { lastSeq, unreadCount, unreadRanges } = conversation;
    const range = findRange(timeline.ranges, lastSeq);
    if (!range || unreadCount === 0) return false;
    if (timeline.newest === 'ready' && range[0] <= timeline.newestPageSeq) return true;
    if (unreadRanges.some(([first]) => first < range[0])) return false;
    // A conversation stored by an earlier release has a count but no ranges.
    const receivedMessages = timeline.messages.filter(
      ({ seq, senderId }) => range[0] <= seq && seq <= lastSeq && senderId !== userId,
    );
    return receivedMessages.length >= unreadCount;
  }

  function hasFirstSkippedClip({ id, firstSeq, lastSeq }: Conversation, { ranges }: TimelineState) {
    const seq = queue.state.getState().cursorStates[id]?.firstSkippedSeq ?? lastSeq;
    return seq < firstSeq || hasSeq(ranges, seq);
  }

  return {
    /** Sends the pending positions, so that the next sync returns correct counts. */
    flush: () => Promise.all([...pendingPositions].map(([id, seq]) => sendPosition(id, seq))),

    isOnScreen: (conversationId: string) =>
      conversationId === viewedConversationId && device.lifecycle.isVisible(),

    /** Call while a conversation's Chat is the focused screen. A locked phone reads nothing. */
    viewConversation(conversationId: string): Disposer {
      const timeline = timelines.getTimeline(conversationId);
      function updateReadState() {
        const conversation = conversationStore.find(conversationId);
        if (!conversation || !device.lifecycle.isVisible()) return;
        const timelineState = timeline.state.getState();
        if (hasFirstSkippedClip(conversation, timelineState)) queue.clearOverflow(conversationId);
        if (canMarkRead(conversation, timelineState)) markRead(conversation);
      }
      const disposers = [
        conversationStore.state.subscribe(updateReadState),
        device.lifecycle.onVisibleChange(updateReadState),
        timeline.state.subscribe(updateReadState),
        timeline.subscribe(),
      ];
      viewedConversationId = conversationId;
      updateReadState();
      return () => {
        if (viewedConversationId === conversationId) viewedConversationId = null;
        disposers.forEach((dispose) => dispose());
      };
    },
  };
}
