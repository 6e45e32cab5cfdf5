import { isVisible, PAGE_SIZE, type Message } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Disposer } from '../device';
import type { SessionEventEmitter } from '../sessionEvents';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { anonymizeIfDeleted } from '../conversations/anonymizeMessage';
import type { ConversationStore, ConversationStoreState } from '../conversations/conversationStore';

const REMEMBERED_TIMELINES = 10;

export interface TimelineState {
  /** Oldest first. Until `newest` is ready these are only what the phone remembers. */
  messages: Message[];
  newest: 'loading' | 'ready' | 'failed';
  older: 'more' | 'loading' | 'failed' | 'none';
}

export type Timeline = ReturnType<typeof createTimeline>;

interface Dependencies {
  api: Api;
  connection: Connection;
  conversationStore: ConversationStore;
  sessionEvents: SessionEventEmitter;
}

/** Gives each conversation's timeline, remembering the last few so that Chat reopens at once. */
export function createTimelines(parts: Dependencies): (conversationId: string) => Timeline {
  const recent = new Map<string, Timeline>();
  // A closed timeline is shown again before it reloads, so these two changes must reach it too.
  parts.connection.on('user.deleted', ({ userId }) =>
    recent.forEach((timeline) => timeline.anonymizeSender(userId)),
  );
  parts.conversationStore.state.subscribe((current, previous) => {
    if (!shallow(current.blockedIds, previous.blockedIds))
      recent.forEach((timeline) => timeline.removeHiddenMessages());
  });

  return (conversationId) => {
    const timeline = recent.get(conversationId) ?? createTimeline(parts, conversationId);
    recent.delete(conversationId);
    recent.set(conversationId, timeline);
    for (const stale of [...recent.keys()].slice(0, -REMEMBERED_TIMELINES)) recent.delete(stale);
    return timeline;
  };
}

function createTimeline(
  { api, connection, conversationStore, sessionEvents }: Dependencies,
  conversationId: string,
) {
  const state = createStore<TimelineState>(() => ({
    messages: [],
    newest: 'loading',
    older: 'none',
  }));
  let before: number | null = null;
  let generation = 0;
  let followers = 0;
  // What came live since the newest page was asked for, and so may be missing from it.
  let live: Message[] = [];
  // Separate from the directory's set, which is updated late during a catch-up.
  const deletedUserIds = new Set<string>();

  function merged(...lists: Message[][]) {
    const { blockedIds } = conversationStore.state.getState();
    const firstSeq = conversationStore.find(conversationId)?.firstSeq ?? 0;
    const bySeq = new Map(lists.flat().map((message) => [message.seq, message]));
    return [...bySeq.values()]
      .filter(({ seq, senderId }) => seq >= firstSeq && !blockedIds.includes(senderId ?? ''))
      .map((message) => anonymizeIfDeleted(message, deletedUserIds))
      .sort((a, b) => a.seq - b.seq);
  }

  function append(messages: Message[]) {
    if (state.getState().newest === 'loading') live.push(...messages);
    state.setState((now) => ({ messages: merged(messages, now.messages) }));
  }

  function anonymizeSender(deletedUserId: string) {
    deletedUserIds.add(deletedUserId);
    state.setState(({ messages }) => ({
      messages: messages.map((message) => anonymizeIfDeleted(message, deletedUserIds)),
    }));
  }

  /** Reads on past pages that hold nothing but hidden messages. */
  async function pageBefore(
    seq: number | undefined,
  ): Promise<{ messages: Message[]; next: number | null }> {
    const { items, next } = await api.history(conversationId, { before: seq });
    const messages = items.filter(isVisible);
    return messages.length || next === null ? { messages, next } : pageBefore(next);
  }

  async function load(edge: 'newest' | 'older', seq?: number) {
    const mine = generation;
    state.setState({ [edge]: 'loading' });
    const page = await pageBefore(seq).catch(() => null);
    if (mine !== generation) return;
    if (!page) return state.setState({ [edge]: 'failed' });
    before = page.next;
    state.setState(({ messages }) => ({
      messages: merged(edge === 'newest' ? live : messages, page.messages),
      newest: 'ready',
      older: page.next === null ? 'none' : 'more',
    }));
  }

  function reload() {
    generation++;
    live = [];
    state.setState({ older: 'none' });
    void load('newest');
  }

  function reloadIfBlocksChanged(
    current: ConversationStoreState,
    previous: ConversationStoreState,
  ) {
    if (!shallow(current.blockedIds, previous.blockedIds)) reload();
  }

  return {
    state,
    reload,
    anonymizeSender,
    removeHiddenMessages: () => state.setState(({ messages }) => ({ messages: merged(messages) })),

    loadOlder() {
      const { older } = state.getState();
      if (before !== null && (older === 'more' || older === 'failed')) void load('older', before);
    },

    /** Loads the newest page and keeps it current until the result is called. */
    follow(): Disposer {
      followers++;
      const lastMessage = conversationStore.find(conversationId)?.lastMessage;
      append(lastMessage ? [lastMessage] : []);
      reload();
      const subscriptions = [
        sessionEvents.on('messages', (id, messages) => id === conversationId && append(messages)),
        sessionEvents.on(
          'sent',
          (message) => message.conversationId === conversationId && append([message]),
        ),
        sessionEvents.on('messagesMissed', (id) => id === conversationId && reload()),
        connection.on('welcome', () => state.getState().newest !== 'ready' && reload()),
        // A followed timeline may have been evicted from the recent ones.
        connection.on('user.deleted', ({ userId }) => anonymizeSender(userId)),
        conversationStore.state.subscribe(reloadIfBlocksChanged),
      ];
      return () => {
        subscriptions.forEach((cancel) => cancel());
        if (--followers) return;
        generation++;
        state.setState(({ messages }) => ({
          messages: messages.slice(-PAGE_SIZE.messages),
          newest: 'loading',
          older: 'none',
        }));
      };
    },
  };
}
