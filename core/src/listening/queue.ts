import type { Conversation, DeletedMessages, Message } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from '../storage/records';
import type { SenderTransform } from '../profileChanges';
import type { ConversationStore } from '../conversations/conversationStore';
import { applyPriority, createPriority, type QueuePriority } from './queuePriority';
import {
  fromRecords,
  listQueuedClips,
  QueueRecord,
  toRecords,
  type CursorState,
  type QueueState,
} from './queueState';
import { applyQueueUpdate, removeDeletedSeqs, type CursorUpdate } from './queueUpdate';
import {
  canContinuePlaying,
  shouldAutoplay,
  sortByPlaybackOrder,
  type AutoplayContext,
} from './rules';
import { hasSeq, removeSeq } from './seqRanges';

export type Queue = Awaited<ReturnType<typeof openQueue>>;

interface Dependencies {
  recordStore: RecordStore;
  conversationStore: ConversationStore;
  getAutoplayContext: () => AutoplayContext;
}

const createCursorState = (cursor: number): CursorState => ({ cursor, unheard: [], overflowed: 0 });

/**
 * The one queue over all conversations. It also holds the cursors, which are stored in the same write
 * as the clips they cover, so that a restart neither loses a clip nor queues it twice.
 */
export async function openQueue({
  recordStore,
  conversationStore,
  getAutoplayContext,
}: Dependencies) {
  const records = recordStore.openList('queue', QueueRecord);
  let hasInvalidRecords = false;
  const loaded = fromRecords(await records.load(() => (hasInvalidRecords = true)));
  if (hasInvalidRecords) {
    // A conversation without a cursor counts as newly joined, so its history would play again.
    for (const { id, lastSeq } of conversationStore.state.getState().conversations)
      loaded.cursorStates[id] ??= createCursorState(lastSeq);
  }
  const state = createStore<QueueState>(() => loaded);
  const { getState } = state;
  // Not persisted, like a pause.
  let priority: QueuePriority | null = null;

  function updateState(patch: Partial<QueueState>) {
    records.scheduleSave(() => toRecords(getState()));
    state.setState(patch);
  }

  function patchCursorState(
    conversationId: string,
    getPatch: (current: CursorState) => Partial<CursorState>,
  ) {
    const { cursorStates } = getState();
    const current = cursorStates[conversationId];
    return current
      ? { ...cursorStates, [conversationId]: { ...current, ...getPatch(current) } }
      : cursorStates;
  }

  function excludeClips(shouldExclude: (clip: Message) => boolean) {
    const { startedClip, waiting } = getState();
    return {
      startedClip: startedClip && shouldExclude(startedClip) ? null : startedClip,
      waiting: waiting.filter((clip) => !shouldExclude(clip)),
    };
  }

  return {
    state,
    /** The clip to play or resume. */
    getHead: (): Message | null => getState().startedClip ?? getState().waiting[0] ?? null,
    listClips: () => listQueuedClips(getState()),
    getNewestClip: () => sortByPlaybackOrder(listQueuedClips(getState())).at(-1),
    getCursor: (conversationId: string): number | undefined =>
      getState().cursorStates[conversationId]?.cursor,
    markSynced: () => updateState({ hasSynced: true }),

    /** Gives each conversation a cursor of at least its `joinedSeq`. */
    trackConversations(conversations: Conversation[]) {
      // With a stored cursor, the first sync after a restart would not count as the first.
      if (!getState().hasSynced) return;
      const cursorStates = { ...getState().cursorStates };
      for (const { id, joinedSeq } of conversations) {
        const current = cursorStates[id] ?? createCursorState(joinedSeq);
        cursorStates[id] = { ...current, cursor: Math.max(current.cursor, joinedSeq) };
      }
      updateState({ cursorStates });
    },

    removeConversation(conversationId: string) {
      const cursorStates = { ...getState().cursorStates };
      delete cursorStates[conversationId];
      updateState({
        cursorStates,
        ...excludeClips((clip) => clip.conversationId === conversationId),
      });
    },

    removeMessages({ conversationId, ranges }: DeletedMessages) {
      const isInConversation = (clip: Message) => clip.conversationId === conversationId;
      const queuedSeqs = listQueuedClips(getState())
        .filter(isInConversation)
        .map(({ seq }) => seq);
      updateState({
        cursorStates: patchCursorState(conversationId, (current) =>
          removeDeletedSeqs(current, ranges, queuedSeqs),
        ),
        ...excludeClips((clip) => isInConversation(clip) && hasSeq(ranges, clip.seq)),
      });
    },

    /** Applies `updates`, and queues those of `clips` that play automatically. */
    advanceCursors(updates: CursorUpdate[], clips: Message[]) {
      const context = getAutoplayContext();
      const autoplayClips = clips.filter((clip) => shouldAutoplay(clip, context));
      const { cursorStates, waiting } = applyQueueUpdate(getState(), updates, autoplayClips);
      updateState({ cursorStates, waiting: applyPriority(waiting, priority) });
    },

    /** Puts the conversation's clips, including later ones, ahead of the clips that wait now. */
    prioritizeConversation(conversationId: string) {
      const waiting = sortByPlaybackOrder(getState().waiting);
      priority = createPriority(waiting, conversationId);
      updateState({ waiting: applyPriority(waiting, priority) });
    },

    /** Removes the clips that no longer qualify after a mute, a block or a change of settings. */
    prune() {
      const context = getAutoplayContext();
      const { startedClip, waiting } = getState();
      // A started clip survives a change of the active conversation.
      const shouldKeepClip = (clip: Message) =>
        clip === startedClip ? canContinuePlaying(clip, context) : shouldAutoplay(clip, context);
      const kept = excludeClips((clip) => !shouldKeepClip(clip));
      if (kept.startedClip !== startedClip || kept.waiting.length < waiting.length)
        updateState(kept);
    },

    mapClips(transform: SenderTransform) {
      const { startedClip, waiting } = getState();
      updateState({
        startedClip: startedClip && transform(startedClip),
        waiting: waiting.map(transform),
      });
    },

    markStarted(messageId: string) {
      const startedClip = getState().waiting.find((clip) => clip.id === messageId);
      if (startedClip)
        updateState({ ...excludeClips((clip) => clip === startedClip), startedClip });
    },

    /** Returns a started clip that produced no sound to its position among the waiting ones. */
    requeueStartedClip() {
      const { startedClip, waiting } = getState();
      if (!startedClip) return;
      const clips = sortByPlaybackOrder([startedClip, ...waiting]);
      updateState({ startedClip: null, waiting: applyPriority(clips, priority) });
    },

    /** The clip played to its end, from the queue or as a replay. */
    markHeard({ id, conversationId, seq }: Pick<Message, 'id' | 'conversationId' | 'seq'>) {
      const cursorStates = patchCursorState(conversationId, ({ unheard }) => ({
        unheard: removeSeq(unheard, seq),
      }));
      updateState({ cursorStates, ...excludeClips((clip) => clip.id === id) });
    },

    /** A skipped clip stays unheard, and can be played from Chat. */
    skip: (messageId: string) => updateState(excludeClips((clip) => clip.id === messageId)),
    skipAll: () => updateState(excludeClips(() => true)),
    skipAllExcept: (messageId: string) => updateState(excludeClips(({ id }) => id !== messageId)),

    clearOverflow(conversationId: string) {
      if (!getState().cursorStates[conversationId]?.overflowed) return;
      const patch = { overflowed: 0, firstSkippedSeq: undefined };
      updateState({ cursorStates: patchCursorState(conversationId, () => patch) });
    },
  };
}
