import { isVisible, PAGE_SIZE, type HistoryEntry } from '@farhail/protocol';
import type { SessionEventEmitter } from '../sessionEvents';
import type { Queue } from '../listening/queue';
import type { Api } from '../net/api';
import type { Scheduler } from '../time/scheduler';
import { anonymizeIfDeleted } from '../conversations/anonymizeMessage';
import type { ConversationStore } from '../conversations/conversationStore';

// Most gaps are two live messages that swapped places, and close by themselves.
const GAP_TIMEOUT_MS = 300;

export interface SequencerDependencies {
  api: Api;
  scheduler: Scheduler;
  conversationStore: ConversationStore;
  queue: Queue;
  sessionEvents: SessionEventEmitter;
}

export type Sequencer = ReturnType<typeof createSequencer>;

/**
 * Lets each message through once and in order, however it arrives: drops repeats, holds early ones
 * back and fetches gaps. It does nothing more once `signal` aborts.
 */
export function createSequencer(
  { api, scheduler, conversationStore, queue, sessionEvents }: SequencerDependencies,
  signal: AbortSignal,
  onLost: () => void,
) {
  const early = new Map<string, Map<number, HistoryEntry>>();
  const scheduledFills = new Set<string>();
  const runningFills = new Map<string, Promise<void>>();

  function release(conversationId: string, entries: HistoryEntry[], upTo: number) {
    const cursor = queue.getCursor(conversationId);
    if (cursor === undefined || upTo <= cursor) return;
    const messages = entries
      .filter(({ seq }) => seq > cursor && seq <= upTo)
      .filter(isVisible)
      .map((message) => anonymizeIfDeleted(message, conversationStore.deletedUserIds));
    queue.advance(conversationId, upTo, messages);
    conversationStore.advance(conversationId, upTo, messages);
    sessionEvents.emit('messages', conversationId, messages);
  }

  function releaseEarly(conversationId: string) {
    const held = early.get(conversationId);
    let upTo = queue.getCursor(conversationId);
    if (!held || upTo === undefined) return;
    const run: HistoryEntry[] = [];
    for (let entry; (entry = held.get(upTo + 1)); upTo++) run.push(entry);
    for (const seq of held.keys()) if (seq <= upTo) held.delete(seq);
    if (!held.size) early.delete(conversationId);
    release(conversationId, run, upTo);
  }

  const highestKnown = (conversationId: string) =>
    Math.max(
      conversationStore.find(conversationId)?.lastSeq ?? 0,
      ...(early.get(conversationId)?.keys() ?? []),
    );

  const isBehind = (conversationId: string) =>
    highestKnown(conversationId) > (queue.getCursor(conversationId) ?? 0);

  async function getPageAfter(conversationId: string, after: number) {
    const lastMessage = conversationStore.find(conversationId)?.lastMessage;
    // A single missed message came with the conversation list, so it needs no request.
    if (lastMessage?.seq === after + 1) return { items: [lastMessage], next: lastMessage.seq };
    return api.history(conversationId, { after, limit: PAGE_SIZE.maxMessages }, signal);
  }

  async function fetchMissingPages(conversationId: string) {
    while (!signal.aborted && isBehind(conversationId)) {
      const after = queue.getCursor(conversationId);
      if (after === undefined)
        throw new Error('A message came from a conversation that is not listed.');
      const known = highestKnown(conversationId);
      const { items, next } = await getPageAfter(conversationId, after);
      if (signal.aborted) return;
      // A removal and re-add reset the cursor, so this page no longer starts at it.
      if ((queue.getCursor(conversationId) ?? after) < after) continue;
      // What the server leaves out of a page has expired, and will never come.
      // Messages past `known` wait for their events, which keep the order across conversations.
      release(conversationId, items, Math.min(next ?? known, known));
      releaseEarly(conversationId);
    }
  }

  /** Fetches what a conversation is known to have past its cursor. Concurrent calls share requests. */
  function fill(conversationId: string) {
    const running =
      runningFills.get(conversationId) ??
      fetchMissingPages(conversationId).finally(() => runningFills.delete(conversationId));
    runningFills.set(conversationId, running);
    return running;
  }

  function review(conversationId: string) {
    releaseEarly(conversationId);
    if (!isBehind(conversationId) || scheduledFills.has(conversationId)) return;
    scheduledFills.add(conversationId);
    scheduler.after(GAP_TIMEOUT_MS, () => {
      scheduledFills.delete(conversationId);
      fill(conversationId).catch(onLost);
    });
  }

  return {
    fill,
    review,
    forget: (conversationId: string) => void early.delete(conversationId),

    accept(entry: HistoryEntry) {
      const { conversationId, seq } = entry;
      early.set(
        conversationId,
        (early.get(conversationId) ?? new Map<number, HistoryEntry>()).set(seq, entry),
      );
      review(conversationId);
    },
  };
}
