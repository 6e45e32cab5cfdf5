import {
  isVisible,
  type Conversation,
  type ConversationRemoval,
  type HistoryEntry,
  type MessageEventPayload,
} from '@farhail/protocol';
import { anonymizeMessage } from '../conversations/anonymizeMessage';
import type { Device } from '../device';
import type { ClipSource } from '../listening/clipSource';
import type { Playback } from '../listening/playback';
import { isOthersClip } from '../listening/rules';
import { isRequestError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { toSenderFields } from '../profileChanges';
import { computeBackoffMs } from '../time/backoff';
import type { Scheduler } from '../time/scheduler';
import { createEventBuffer } from './eventBuffer';
import { applyConversations, applyLiveEntry, applyRemoval } from './localState';
import type { ReadTracker } from '../history/readTracker';
import { createSequencer } from './sequencer';
import {
  applySyncResponse,
  buildSyncRequest,
  collectCursors,
  type SnapshotDependencies,
} from './snapshot';

// A live message that waits for the retry shortens the backoff to that of this many failures.
const GAP_BACKOFF_FAILURE_COUNT = 3;

/** The transitions are drawn in docs/architecture.md. */
type SyncState =
  | { phase: 'offline' }
  | { phase: 'syncing'; failureCount: number; abortController: AbortController }
  | { phase: 'live' }
  | { phase: 'waitingToRetry'; failureCount: number; earliestRetryTime: number };

export type Sync = ReturnType<typeof createSync>;

interface Dependencies extends SnapshotDependencies {
  device: Device;
  api: Api;
  scheduler: Scheduler;
  connection: Connection;
  playback: Playback;
  source: ClipSource;
  readTracker: ReadTracker;
}

/** Keeps the local state current: one sync request after each connect or gap, then live events. */
export function createSync(dependencies: Dependencies) {
  const { device, userId, api, scheduler, connection, sessionEvents } = dependencies;
  const { conversationStore, queue, playback, source, readTracker } = dependencies;
  const retryTimer = scheduler.createTimer(startSync);
  const eventBuffer = createEventBuffer(scheduler);
  const sequencer = createSequencer({
    scheduler,
    getCursor: queue.getCursor,
    onEntry: (entry) => applyLiveEntry(dependencies, entry),
    onGapTimeout: handleGap,
  });
  let state: SyncState = { phase: 'offline' };

  /** Cancels the request or the timer of the current phase. */
  function transitionTo(nextState: SyncState) {
    if (state.phase === 'syncing') state.abortController.abort();
    retryTimer.clear();
    state = nextState;
  }

  function startSync() {
    // A retry or a restart must not delay live events again.
    if (state.phase === 'offline' || state.phase === 'live') eventBuffer.start();
    // These messages were committed before the request, so its response covers them.
    sequencer.discardEntries();
    const failureCount = 'failureCount' in state ? state.failureCount : 0;
    const abortController = new AbortController();
    transitionTo({ phase: 'syncing', failureCount, abortController });
    void runSync(abortController.signal, failureCount);
  }

  async function runSync(signal: AbortSignal, failureCount: number) {
    try {
      await readTracker.flush();
      const cursors = collectCursors(dependencies);
      const response = await api.syncConversations(buildSyncRequest(dependencies, cursors), signal);
      if (signal.aborted) return;
      applySyncResponse(dependencies, cursors, response);
      transitionTo({ phase: 'live' });
    } catch (error) {
      if (signal.aborted) return;
      const level = isRequestError(error) ? 'warn' : 'error';
      device.logger[level]('Sync request failed', { error, attemptCount: failureCount + 1 });
      scheduleRetry(failureCount + 1);
    }
    eventBuffer.flush();
    sequencer.releaseEntries();
  }

  function scheduleRetry(failureCount: number) {
    const jitter = device.random();
    const shortestDelayMs = computeBackoffMs(
      Math.min(failureCount, GAP_BACKOFF_FAILURE_COUNT),
      jitter,
    );
    const earliestRetryTime = scheduler.now() + shortestDelayMs;
    transitionTo({ phase: 'waitingToRetry', failureCount, earliestRetryTime });
    retryTimer.set(computeBackoffMs(failureCount, jitter));
  }

  function handleGap() {
    if (state.phase === 'live') startSync();
    else if (state.phase === 'waitingToRetry')
      retryTimer.set(Math.max(0, state.earliestRetryTime - scheduler.now()));
  }

  function upsertConversation(conversation: Conversation) {
    applyConversations(dependencies, [conversation]);
    sequencer.releaseEntries();
  }

  const removeConversation = (conversationId: string, revision: number) =>
    applyRemoval(dependencies, conversationId, revision);

  function handleRemoval({ conversationId, reason, revision, lastSeq }: ConversationRemoval) {
    // Only a later membership receives messages above `lastSeq`.
    if ((queue.getCursor(conversationId) ?? 0) > lastSeq) return;
    const conversation = conversationStore.find(conversationId);
    const wasRemoved = removeConversation(conversationId, revision);
    if (wasRemoved && conversation && reason !== 'left')
      sessionEvents.emit('notice', { kind: reason, conversation });
  }

  /** Caches the inline audio and sends the receipt, which must never wait in the buffer. */
  function acceptDelivery(payload: MessageEventPayload): HistoryEntry {
    if (!isVisible(payload)) return payload;
    const { clip, skipReceipt, ...message } = payload;
    // A sync returns no deletions for an unknown conversation, so nothing would evict its clip.
    if (clip && conversationStore.find(message.conversationId))
      source.cacheInlineClip(message, new Uint8Array(clip));
    if (isOthersClip(message, userId) && !skipReceipt)
      connection.emit('received', { messageId: message.id });
    return message;
  }

  function syncWithBlockedIds({ blockedIds }: { blockedIds: string[] }) {
    conversationStore.setBlockedIds(blockedIds);
    startSync();
  }

  // The connection changes its state when a socket closes, and just before `welcome`.
  connection.state.subscribe(() => {
    transitionTo({ phase: 'offline' });
    eventBuffer.discard();
  });
  connection.on('welcome', syncWithBlockedIds);
  connection.on('welcome', () => playback.retryIfStalled());
  connection.on('resync', startSync);
  // Last messages and unread counts exclude blocked senders, so they need a sync too.
  connection.on('blocks.changed', syncWithBlockedIds);
  // Not buffered: their revisions make them safe to apply at any time.
  connection.on('conversation', upsertConversation);
  connection.on('conversation.gone', handleRemoval);
  // Not buffered: a disconnect discards the buffer, and no sync corrects a queued clip's sender.
  connection.on('user.deleted', ({ userId: deletedUserId }) => {
    conversationStore.removeDeletedUser(deletedUserId);
    queue.mapClips((clip) => anonymizeMessage(clip, deletedUserId));
    playback.mapClips((clip) => anonymizeMessage(clip, deletedUserId));
  });

  const addEntry = eventBuffer.wrapHandler(sequencer.addEntry);
  connection.on('message', (payload) => addEntry(acceptDelivery(payload)));
  connection.on('conversation.changed', eventBuffer.wrapHandler(conversationStore.updateMetadata));
  connection.on(
    'user.changed',
    eventBuffer.wrapHandler((profile) => sessionEvents.emit('senders', [toSenderFields(profile)])),
  );
  connection.on(
    'read',
    eventBuffer.wrapHandler(({ conversationId, seq }) =>
      conversationStore.markRead(conversationId, seq),
    ),
  );

  return { upsertConversation, removeConversation };
}
