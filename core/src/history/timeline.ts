import type { Message } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import { anonymizeIfDeleted } from '../conversations/anonymizeMessage';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Device, Disposer } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import { addMessage, addPage, sliceHistory, type History, type HistoryPage } from './history';
import { fetchPageBefore, fetchPageFrom } from './historyPages';
import { sliceLatestPage } from './historyStorage';

export interface TimelineState extends History {
  /** The newest page. `refreshing` is a reload of a page that was `ready`. */
  newest: 'loading' | 'ready' | 'refreshing' | 'failed';
  /** The seq at which the newest page ended when it was loaded. */
  newestPageSeq: number;
  older: 'more' | 'loading' | 'failed' | 'none';
  /** The last `loadFrom` request. */
  gap: 'idle' | 'loading' | 'failed';
}

export type Timeline = ReturnType<typeof createTimeline>;

export interface TimelineDependencies {
  device: Device;
  api: Api;
  conversationStore: ConversationStore;
  deletedUserIds: ReadonlySet<string>;
}

const INITIAL_STATUS = { newest: 'loading', newestPageSeq: 0, older: 'none', gap: 'idle' } as const;

/** One conversation's history. It fetches pages only while it has a subscriber. */
export function createTimeline(
  { device, api, conversationStore, deletedUserIds }: TimelineDependencies,
  conversationId: string,
  { messages, ranges }: History,
) {
  const state = createStore<TimelineState>(() => ({ messages, ranges, ...INITIAL_STATUS }));
  let abortController = new AbortController();
  let subscriberCount = 0;

  const getFirstSeq = () => conversationStore.find(conversationId)?.firstSeq ?? 0;
  const createRequest = () => ({ api, conversationId, signal: abortController.signal });

  function filterMessages(allMessages: Message[]) {
    const { blockedIds } = conversationStore.state.getState();
    const firstSeq = getFirstSeq();
    return allMessages
      .filter(({ seq, senderId }) => seq >= firstSeq && !blockedIds.includes(senderId ?? ''))
      .filter((message) => !conversationStore.isMessageDeleted(message))
      .map((message) => anonymizeIfDeleted(message, deletedUserIds));
  }

  function updateHistory(update: (history: History) => History) {
    const history = update(state.getState());
    state.setState({ messages: filterMessages(history.messages), ranges: history.ranges });
  }

  function addLastMessage() {
    const { lastMessage, lastSeq } = conversationStore.find(conversationId) ?? {};
    updateHistory((history) => (lastMessage ? addMessage(history, lastMessage, lastSeq) : history));
  }

  function abortRequests() {
    abortController.abort();
    abortController = new AbortController();
  }

  const getOldestLoadedSeq = () => state.getState().ranges[0]?.[0] ?? 0;
  const getOlderStatus = () => (getOldestLoadedSeq() > getFirstSeq() ? 'more' : 'none');

  /** Calls `onPage` with the result of `request`, or sets `statusKey` to `failed`, unless aborted. */
  async function awaitPage(
    statusKey: 'newest' | 'older' | 'gap',
    request: Promise<HistoryPage>,
    onPage: (page: HistoryPage) => void,
  ) {
    const { signal } = abortController;
    try {
      const page = await request;
      if (!signal.aborted) onPage(page);
    } catch (error) {
      logUnexpectedError(device.logger, 'History page could not be loaded', error);
      if (!signal.aborted) state.setState({ [statusKey]: 'failed' });
    }
  }

  /** `loading` replaces the cached messages, which may be outdated; `refreshing` adds to them. */
  function loadNewest(status: 'loading' | 'refreshing') {
    abortRequests();
    state.setState({ ...INITIAL_STATUS, newest: status });
    addLastMessage();
    const lastCachedSeq = state.getState().ranges.at(-1)?.[1] ?? 0;
    // Above the page's last message after a server restore, which skips seqs.
    const lastKnownSeq = conversationStore.find(conversationId)?.lastSeq ?? 0;
    void awaitPage('newest', fetchPageBefore(createRequest()), (page) => {
      const lastSeq = Math.max(page.lastSeq, lastKnownSeq);
      updateHistory((history) => {
        const retained = status === 'loading' ? sliceHistory(history, lastCachedSeq + 1) : history;
        return addPage(retained, { ...page, lastSeq });
      });
      state.setState({ newest: 'ready', newestPageSeq: lastSeq, older: getOlderStatus() });
    });
  }

  return {
    state,
    updateHistory,
    hasSubscribers: () => subscriberCount > 0,
    reload: () => loadNewest('loading'),

    /** Call when the conversation has messages that did not arrive as events. */
    handleMissedMessages() {
      const { newest } = state.getState();
      if (subscriberCount === 0) addLastMessage();
      else loadNewest(newest === 'ready' || newest === 'refreshing' ? 'refreshing' : 'loading');
    },

    loadOlder() {
      const { older } = state.getState();
      if (older !== 'more' && older !== 'failed') return;
      state.setState({ older: 'loading' });
      void awaitPage('older', fetchPageBefore(createRequest(), getOldestLoadedSeq()), (page) => {
        updateHistory((history) => addPage(history, page));
        state.setState({ older: getOlderStatus() });
      });
    },

    /** Loads the page that starts at `firstSeq`, to fill a gap or to jump back in history. */
    loadFrom(firstSeq: number) {
      if (state.getState().gap === 'loading') return;
      state.setState({ gap: 'loading' });
      void awaitPage('gap', fetchPageFrom(createRequest(), firstSeq), (page) => {
        updateHistory((history) => addPage(history, page));
        state.setState({ gap: 'idle', older: getOlderStatus() });
      });
    },

    /** Loads the newest page, and keeps it current until the returned disposer is called. */
    subscribe(): Disposer {
      if (++subscriberCount === 1) loadNewest('loading');
      return () => {
        if (--subscriberCount > 0) return;
        abortRequests();
        state.setState({ ...sliceLatestPage(state.getState()), ...INITIAL_STATUS });
      };
    },
  };
}
