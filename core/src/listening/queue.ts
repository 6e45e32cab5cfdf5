import type { Conversation, Message } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from '../storage/records';
import { anonymizeMessage } from '../conversations/anonymizeMessage';
import type { ConversationStore } from '../conversations/conversationStore';
import {
  applyRestores,
  fromRecords,
  QueueRecord,
  toRecords,
  type Mark,
  type QueueState,
} from './queueState';
import {
  sortByPlaybackOrder,
  isOthersClip,
  canContinuePlaying,
  shouldAutoplay,
  QUEUE_LIMIT,
  type AutoplayContext,
} from './rules';
import { hasSeq, withoutSeq, withSeqs } from './seqRanges';

export type Queue = Awaited<ReturnType<typeof openQueue>>;

interface Dependencies {
  recordStore: RecordStore;
  conversationStore: ConversationStore;
  listener: () => AutoplayContext;
}

const markAt = (cursor: number): Mark => ({ cursor, unheard: [], overflowed: 0 });

/**
 * The one queue over all conversations. Cursors live here too: stored in the same write as the
 * clips they cover, they let no restart lose a clip or queue it twice.
 */
export async function openQueue({ recordStore, conversationStore, listener }: Dependencies) {
  const stored = recordStore.records('queue', QueueRecord);
  let hasInvalidRecords = false;
  const loaded = fromRecords(await stored.load(() => (hasInvalidRecords = true)));
  // A conversation that lost its mark would pass for a new one, and its history would play again.
  for (const { id, lastSeq } of hasInvalidRecords
    ? conversationStore.state.getState().conversations
    : [])
    loaded.marks[id] ??= markAt(lastSeq);
  const state = createStore<QueueState>(() => loaded);
  const { getState } = state;
  // On a slow link the news of a removal can come after clips of the membership that followed it.
  const formerMarks = new Map<string, Mark>();

  function wasHeardBefore({ conversationId, seq }: Message) {
    const mark = formerMarks.get(conversationId);
    if (!mark) return false;
    const { cursor, unheard } = applyRestores(
      mark,
      conversationStore.find(conversationId)?.restores,
    );
    return seq <= cursor && !hasSeq(unheard, seq);
  }

  function change(patch: Partial<QueueState>) {
    stored.scheduleSave(() => toRecords(getState()));
    state.setState(patch);
  }

  function marksWith(conversationId: string, patch: (mark: Mark) => Partial<Mark>) {
    const { marks } = getState();
    const mark = marks[conversationId];
    return mark ? { ...marks, [conversationId]: { ...mark, ...patch(mark) } } : marks;
  }

  function without(leaves: (clip: Message) => boolean) {
    const { begun, waiting } = getState();
    return {
      begun: begun && leaves(begun) ? null : begun,
      waiting: waiting.filter((clip) => !leaves(clip)),
    };
  }

  function markFor({ id, joinedSeq, firstSeq, lastSeq, restores }: Conversation): Mark {
    const { hasSynced, marks } = getState();
    const mark = applyRestores(marks[id] ?? markAt(hasSynced ? 0 : lastSeq), restores);
    return { ...mark, cursor: Math.max(mark.cursor, joinedSeq, firstSeq - 1) };
  }

  return {
    state,
    /** The clip to play, or to go on with. */
    head: (): Message | null => getState().begun ?? getState().waiting[0] ?? null,
    getCursor: (conversationId: string): number | undefined =>
      getState().marks[conversationId]?.cursor,

    /** Follows exactly these conversations, as the server has just listed them. */
    followOnly(conversations: Conversation[]) {
      const marks: QueueState['marks'] = {};
      for (const conversation of conversations) {
        const mark = markFor(conversation);
        // The cursor exceeds `lastSeq` after a restore that the server could not detect.
        marks[conversation.id] = { ...mark, cursor: Math.min(mark.cursor, conversation.lastSeq) };
      }
      change({ hasSynced: true, marks, ...without((clip) => !marks[clip.conversationId]) });
    },

    follow(conversation: Conversation) {
      const { marks } = getState();
      // Before the first list, a stored mark would make a new phone pass for a synced one.
      if (getState().hasSynced)
        change({ marks: { ...marks, [conversation.id]: markFor(conversation) } });
    },

    forget(conversationId: string) {
      const { [conversationId]: former, ...marks } = getState().marks;
      const formerCursor = formerMarks.get(conversationId)?.cursor ?? 0;
      if (former && former.cursor >= formerCursor) formerMarks.set(conversationId, former);
      change({ marks, ...without((clip) => clip.conversationId === conversationId) });
    },

    /** Takes in all that a conversation holds between its cursor and `cursor`. */
    advance(conversationId: string, cursor: number, messages: Message[]) {
      const ears = listener();
      const clips = messages.filter(
        (message) => isOthersClip(message, ears.userId) && !wasHeardBefore(message),
      );
      const seqs = clips.map((clip) => clip.seq);
      const marks = {
        ...marksWith(conversationId, ({ unheard }) => ({
          cursor,
          unheard: withSeqs(unheard, seqs),
        })),
      };
      const due = clips.filter((clip) => shouldAutoplay(clip, ears));
      if (!due.length) return change({ marks });

      const merged = sortByPlaybackOrder([...getState().waiting, ...due]);
      for (const pushedOut of merged.slice(0, -QUEUE_LIMIT)) {
        const mark = marks[pushedOut.conversationId];
        if (mark) marks[pushedOut.conversationId] = { ...mark, overflowed: mark.overflowed + 1 };
      }
      change({ marks, waiting: merged.slice(-QUEUE_LIMIT) });
    },

    /** Drops what no longer qualifies, after a mute, a block or a change of settings. */
    prune() {
      const ears = listener();
      const { begun, waiting } = getState();
      const kept = without(
        (clip) => !(clip === begun ? canContinuePlaying : shouldAutoplay)(clip, ears),
      );
      if (kept.begun !== begun || kept.waiting.length < waiting.length) change(kept);
    },

    anonymizeSender(deletedUserId: string) {
      const { begun, waiting } = getState();
      change({
        begun: begun && anonymizeMessage(begun, deletedUserId),
        waiting: waiting.map((clip) => anonymizeMessage(clip, deletedUserId)),
      });
    },

    begin(messageId: string) {
      const begun = getState().waiting.find((clip) => clip.id === messageId);
      if (begun) change({ ...without((clip) => clip === begun), begun });
    },

    /** The begun clip made no sound after all, so it waits in its place like any other. */
    requeueStartedClip() {
      const { begun, waiting } = getState();
      if (begun) change({ begun: null, waiting: sortByPlaybackOrder([begun, ...waiting]) });
    },

    /** The clip played to its end, from the queue or by hand. */
    heard({ id, conversationId, seq }: Pick<Message, 'id' | 'conversationId' | 'seq'>) {
      const marks = marksWith(conversationId, ({ unheard }) => ({
        unheard: withoutSeq(unheard, seq),
      }));
      change({ marks, ...without((clip) => clip.id === id) });
    },

    /** A skipped clip keeps its unheard dot, and can be played from Chat. */
    skip: (messageId: string) => change(without((clip) => clip.id === messageId)),
    skipAll: () => change(without(() => true)),

    clearOverflow(conversationId: string) {
      if (!getState().marks[conversationId]?.overflowed) return;
      change({ marks: marksWith(conversationId, () => ({ overflowed: 0 })) });
    },
  };
}
