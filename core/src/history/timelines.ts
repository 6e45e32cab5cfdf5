import { SECOND, type Conversation, type Message } from '@farhail/protocol';
import { shallow } from 'zustand/vanilla/shallow';
import { anonymizeMessage } from '../conversations/anonymizeMessage';
import type { Queue } from '../listening/queue';
import { findRange } from '../listening/seqRanges';
import type { Connection } from '../net/connection';
import type { SessionEventEmitter } from '../sessionEvents';
import type { RecordStore } from '../storage/records';
import type { Scheduler } from '../time/scheduler';
import { addMessage, addPage, EMPTY_HISTORY, type History } from './history';
import { HISTORY_STORAGE, openHistoryStorage, sliceLatestPage } from './historyStorage';
import { createTimeline, type Timeline, type TimelineDependencies } from './timeline';

const SAVE_DELAY_MS = SECOND;
// The other slots go to the most recently active conversations.
const MAX_OPENED_SLOTS = HISTORY_STORAGE.slotCount / 2;

export type Timelines = Awaited<ReturnType<typeof openTimelines>>;

interface Dependencies extends Omit<TimelineDependencies, 'deletedUserIds'> {
  recordStore: RecordStore;
  scheduler: Scheduler;
  connection: Connection;
  sessionEvents: SessionEventEmitter;
  queue: Queue;
}

interface CacheEntry {
  timeline: Timeline;
  openedAt: number;
  isDirty: boolean;
}

const addMessages = (history: History, messages: Message[]) =>
  messages.reduce((result, message) => addMessage(result, message), history);

/** Applies events to the timelines of recent conversations, and stores the latest page of each. */
export async function openTimelines(dependencies: Dependencies) {
  const { scheduler, connection, conversationStore, sessionEvents, queue } = dependencies;
  const storage = await openHistoryStorage(dependencies.recordStore);
  const entries = new Map<string, CacheEntry>();
  // Separate from the conversation store's set, which is not updated during a sync.
  const deletedUserIds = new Set<string>();
  let isSaveScheduled = false;

  function addEntry(conversationId: string, history = EMPTY_HISTORY, openedAt = 0) {
    const timeline = createTimeline({ ...dependencies, deletedUserIds }, conversationId, history);
    const entry: CacheEntry = { timeline, openedAt, isDirty: false };
    entries.set(conversationId, entry);
    timeline.state.subscribe(() => {
      entry.isDirty = true;
      scheduleSave();
    });
    return entry;
  }

  const getEntry = (conversationId: string) =>
    entries.get(conversationId) ?? addEntry(conversationId);
  const listTimelines = () => [...entries.values()].map(({ timeline }) => timeline);

  function selectRetainedIds(): Set<string> {
    const { conversations } = conversationStore.state.getState();
    const idsByActivity = conversations.map(({ id }) => id).filter((id) => entries.has(id));
    const openedIds = idsByActivity
      .filter((id) => getEntry(id).openedAt > 0)
      .sort((a, b) => getEntry(b).openedAt - getEntry(a).openedAt)
      .slice(0, MAX_OPENED_SLOTS);
    const rankedIds = [...new Set([...openedIds, ...idsByActivity])];
    return new Set(rankedIds.slice(0, HISTORY_STORAGE.slotCount));
  }

  function saveEntries() {
    const retainedIds = selectRetainedIds();
    storage.retainConversations(retainedIds);
    for (const [conversationId, entry] of entries) {
      const { timeline, openedAt } = entry;
      if (!retainedIds.has(conversationId)) {
        if (!timeline.hasSubscribers()) entries.delete(conversationId);
      } else if (entry.isDirty) {
        const latestPage = sliceLatestPage(timeline.state.getState());
        storage.saveHistory({ conversationId, openedAt, ...latestPage });
        if (!timeline.hasSubscribers()) timeline.updateHistory(() => latestPage);
        entry.isDirty = false;
      }
    }
    isSaveScheduled = false;
  }

  function scheduleSave() {
    if (!isSaveScheduled) scheduler.runAfter(SAVE_DELAY_MS, saveEntries);
    isSaveScheduled = true;
  }

  function mapMessages(transform: (message: Message) => Message) {
    for (const timeline of listTimelines()) {
      const history = timeline.state.getState();
      const messages = history.messages.map(transform);
      // An unchanged timeline must not be stored again.
      if (!shallow(messages, history.messages))
        timeline.updateHistory(() => ({ ...history, messages }));
    }
  }

  function handleBlocksChange(wasAnyoneUnblocked: boolean) {
    for (const timeline of listTimelines()) {
      // After an unblock, the seq of each hidden message is a gap.
      timeline.updateHistory((history) =>
        wasAnyoneUnblocked ? addMessages(EMPTY_HISTORY, history.messages) : history,
      );
      if (timeline.hasSubscribers()) timeline.reload();
    }
  }

  for (const { conversationId, openedAt, ...history } of storage.listHistories())
    addEntry(conversationId, history, openedAt);

  sessionEvents.on('messages', (conversationId, messages) => {
    // `messages` is empty for a hidden message, so the seq comes from the cursor.
    const seq = queue.getCursor(conversationId) ?? 0;
    const page = { messages, firstSeq: seq, lastSeq: seq };
    getEntry(conversationId).timeline.updateHistory((history) => addPage(history, page));
  });
  sessionEvents.on('sent', (message) =>
    getEntry(message.conversationId).timeline.updateHistory((history) =>
      addMessage(history, message),
    ),
  );
  sessionEvents.on('messagesMissed', (conversationId) => {
    const { timeline } = getEntry(conversationId);
    const { waiting } = queue.state.getState();
    const clips = waiting.filter((clip) => clip.conversationId === conversationId);
    timeline.handleMissedMessages();
    if (!timeline.hasSubscribers())
      timeline.updateHistory((history) => addMessages(history, clips));
  });
  sessionEvents.on('messagesDeleted', ({ conversationId }) => {
    // Every update filters out the deleted messages.
    entries.get(conversationId)?.timeline.updateHistory((history) => history);
    saveEntries();
  });
  connection.on('welcome', () => {
    for (const timeline of listTimelines())
      if (timeline.hasSubscribers() && timeline.state.getState().newest !== 'ready')
        timeline.reload();
  });
  connection.on('user.deleted', ({ userId }) => {
    deletedUserIds.add(userId);
    mapMessages((message) => anonymizeMessage(message, userId));
  });
  conversationStore.state.subscribe(({ blockedIds, conversations }, previous) => {
    if (!shallow(blockedIds, previous.blockedIds))
      handleBlocksChange(previous.blockedIds.some((id) => !blockedIds.includes(id)));
    if (conversations.length < previous.conversations.length) scheduleSave();
  });

  return {
    /** Applies `transform` to every cached message. */
    mapMessages,

    /** Returns the newest message up to `lastSeq`, unless a gap may hide a newer one. */
    findLastMessage({ id, lastSeq }: Conversation): Message | undefined {
      const { messages, ranges } = entries.get(id)?.timeline.state.getState() ?? EMPTY_HISTORY;
      const range = findRange(ranges, lastSeq);
      return range && messages.filter(({ seq }) => range[0] <= seq && seq <= lastSeq).at(-1);
    },

    /** Returns the timeline for a Chat that is being opened. */
    getTimeline(conversationId: string): Timeline {
      const entry = getEntry(conversationId);
      entry.openedAt = scheduler.serverNow();
      return entry.timeline;
    },
  };
}
