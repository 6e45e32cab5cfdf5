import {
  isVisible,
  SECOND,
  type Conversation,
  type MessageEventPayload,
  type HistoryEntry,
} from '@farhail/protocol';
import pLimit from 'p-limit';
import type { ClipSource } from '../listening/clipSource';
import type { Playback } from '../listening/playback';
import { isOthersClip } from '../listening/rules';
import type { Disposer, Device } from '../device';
import type { Connection } from '../net/connection';
import { computeBackoffMs } from '../time/backoff';
import type { Reading } from './reading';
import { createSequencer, type Sequencer, type SequencerDependencies } from './sequencer';

const PARALLEL_FETCHES = 8;
// A failure after this long resumes playback, so that one failing conversation blocks no other.
const RETRY_HOLD_TIMEOUT_MS = 5 * SECOND;
// A live message shortens a longer backoff to that of this many failures.
const LIVE_MESSAGE_BACKOFF_FAILURES = 3;

export type Sync = ReturnType<typeof createSync>;

type Change = (sequencer: Sequencer) => void;

interface Dependencies extends SequencerDependencies {
  device: Device;
  userId: string;
  connection: Connection;
  playback: Playback;
  source: ClipSource;
  reading: Reading;
}

/** Keeps the phone in step with the server: catches up on each connect, then follows live events. */
export function createSync(parts: Dependencies) {
  const {
    device,
    userId,
    api,
    scheduler,
    connection,
    conversationStore,
    queue,
    playback,
    source,
    reading,
    sessionEvents,
  } = parts;
  const retry = scheduler.createTimer(() => void catchUp());
  let round = new AbortController();
  // Null while the list is being fetched. Changes then wait, since the list may predate them.
  let sequencer: Sequencer | null = null;
  let postponed: Change[] = [];
  let failures = 0;
  let firstAttemptTime = 0;
  // Null unless a retry is scheduled.
  let earliestRetryTime: number | null = null;
  let releasePlayback: Disposer | undefined;

  function endRound() {
    round.abort();
    retry.clear();
    earliestRetryTime = null;
    releasePlayback?.();
    sequencer = null;
    // The next list is asked for after these happened, so it covers them.
    postponed = [];
  }

  function scheduleRetry(signal: AbortSignal) {
    if (signal.aborted || earliestRetryTime !== null) return;
    const jitter = device.random();
    retry.set(computeBackoffMs(++failures, jitter));
    earliestRetryTime =
      scheduler.now() + computeBackoffMs(Math.min(failures, LIVE_MESSAGE_BACKOFF_FAILURES), jitter);
  }

  async function catchUp() {
    // Missed clips of all conversations are merged before the first of them plays.
    const letPlay = playback.acquireStartLock();
    endRound();
    releasePlayback = letPlay;
    if (failures === 0) firstAttemptTime = scheduler.now();
    const { signal } = (round = new AbortController());
    const fresh = createSequencer(parts, signal, () => scheduleRetry(signal));
    // On a slow link, pages fetched side by side can all time out.
    const limit = pLimit(failures ? 1 : PARALLEL_FETCHES);
    const fill = (conversations: Conversation[]) =>
      Promise.all(conversations.map(({ id }) => limit(() => fresh.fill(id))));
    try {
      await reading.flush();
      const { items } = await api.conversations(signal);
      if (signal.aborted) return;
      conversationStore.replaceAll(items);
      queue.followOnly(items);
      sequencer = fresh;
      postponed.splice(0).forEach((change) => change(fresh));

      await fill(items.filter(({ muted }) => !muted));
      letPlay();
      await fill(items.filter(({ muted }) => muted));
      failures = 0;
    } catch {
      scheduleRetry(signal);
      if (scheduler.now() - firstAttemptTime > RETRY_HOLD_TIMEOUT_MS) letPlay();
    }
  }

  function apply(change: Change) {
    if (sequencer) change(sequencer);
    else postponed.push(change);
  }

  function adopt(conversation: Conversation) {
    // Screens may show it at once; its messages wait their turn.
    if (!sequencer) conversationStore.put(conversation);
    apply((current) => {
      conversationStore.put(conversation);
      queue.follow(conversation);
      current.review(conversation.id);
    });
  }

  function drop(conversationId: string) {
    const forget = () => {
      conversationStore.remove(conversationId);
      queue.forget(conversationId);
    };
    if (!sequencer) forget();
    apply((current) => {
      forget();
      current.forget(conversationId);
    });
  }

  function removeDeletedUser(deletedUserId: string) {
    const anonymizeClips = () => {
      queue.anonymizeSender(deletedUserId);
      playback.anonymizeSender(deletedUserId);
    };
    // A postponed change can be discarded, and the next list does not cover queued clips.
    if (!sequencer) anonymizeClips();
    apply(() => {
      conversationStore.removeDeletedUser(deletedUserId);
      anonymizeClips();
    });
  }

  function unload(delivery: MessageEventPayload): HistoryEntry {
    if (!isVisible(delivery)) return delivery;
    const { clip, ...message } = delivery;
    if (clip) source.keep(message, new Uint8Array(clip));
    if (isOthersClip(message, userId)) connection.emit('received', { messageId: message.id });
    return message;
  }

  connection.state.subscribe(endRound);
  connection.on('welcome', ({ blockedIds }) => {
    conversationStore.setBlocked(blockedIds);
    void catchUp();
    playback.retryIfStalled();
  });
  connection.on('resync', () => void catchUp());
  connection.on('blocks.changed', ({ blockedIds }) => {
    conversationStore.setBlocked(blockedIds);
    // Last messages and unread counts leave out whoever is blocked.
    void catchUp();
  });
  connection.on('user.deleted', (deleted) => removeDeletedUser(deleted.userId));
  connection.on('conversation', adopt);
  connection.on('conversation.changed', (facts) => apply(() => conversationStore.patch(facts)));
  connection.on('read', ({ conversationId, seq }) =>
    apply(() => conversationStore.markRead(conversationId, seq)),
  );
  connection.on('conversation.gone', ({ conversationId, reason }) => {
    const conversation = conversationStore.find(conversationId);
    drop(conversationId);
    if (conversation && reason !== 'left')
      sessionEvents.emit('note', { kind: reason, conversation });
  });
  connection.on('message', (delivery) => {
    const entry = unload(delivery);
    // The server is working again, and this message cannot play before the list is fetched.
    if (!sequencer && earliestRetryTime !== null)
      retry.set(Math.max(0, earliestRetryTime - scheduler.now()));
    apply((current) => current.accept(entry));
  });

  return { adopt, drop };
}
