import { SECOND, type Message } from '@farhail/protocol';
import type { Device } from '../device';
import type { ClipSource } from '../listening/clipSource';
import type { Playback } from '../listening/playback';
import type { Queue } from '../listening/queue';
import { isUnheard } from '../listening/queueState';
import { isOthersClip } from '../listening/rules';
import { findRange, removeSeqsUpTo } from '../listening/seqRanges';
import type { LocalMessage } from '../localMessage';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { NetworkError } from '../net/transport';
import type { SessionEventEmitter } from '../sessionEvents';
import type { Scheduler } from '../time/scheduler';
import type { HistoryPage } from './history';
import { fetchPageFrom } from './historyPages';
import type { Timelines } from './timelines';

// Shorter than a history request's own timeout, because the queue waits meanwhile.
const PAGE_TIMEOUT_MS = 10 * SECOND;

interface Dependencies {
  device: Device;
  userId: string;
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  sessionEvents: SessionEventEmitter;
  queue: Queue;
  source: ClipSource;
  playback: Playback;
  timelines: Timelines;
}

/** Returns what a tap on a clip in Chat calls. An unheard clip is followed by the later unheard ones. */
export function createPlayFromChat(dependencies: Dependencies) {
  const { device, userId, api, connection, scheduler, sessionEvents } = dependencies;
  const { queue, source, playback, timelines } = dependencies;

  /** Returns the messages from `firstSeq` on: those in the timeline, or else one fetched page. */
  async function loadPage(conversationId: string, firstSeq: number): Promise<HistoryPage> {
    const { messages, ranges } = timelines.getTimeline(conversationId).state.getState();
    const range = findRange(ranges, firstSeq);
    if (range) {
      const [, lastSeq] = range;
      const isInPage = ({ seq }: Message) => firstSeq <= seq && seq <= lastSeq;
      return { messages: messages.filter(isInPage), firstSeq, lastSeq };
    }
    if (!connection.isOnline()) throw new NetworkError();
    const abortController = new AbortController();
    const cancelTimeout = scheduler.runAfter(PAGE_TIMEOUT_MS, () => abortController.abort());
    const request = { api, conversationId, signal: abortController.signal };
    const page = await fetchPageFrom(request, firstSeq).finally(cancelTimeout);
    const isEndOfHistory = page.messages.length === 0 && page.lastSeq === firstSeq;
    return isEndOfHistory ? { ...page, lastSeq: Infinity } : page;
  }

  async function findUnheardClip(
    conversationId: string,
    afterSeq: number,
  ): Promise<Message | null> {
    const unheardRanges = queue.state.getState().cursorStates[conversationId]?.unheard ?? [];
    const [nextRange] = removeSeqsUpTo(unheardRanges, afterSeq);
    if (!nextRange) return null;
    const { messages, lastSeq } = await loadPage(conversationId, nextRange[0]);
    // A range of unheard clips also covers the other messages between them.
    const clip = messages.find(
      (message) => isOthersClip(message, userId) && isUnheard(queue.state.getState(), message),
    );
    return clip ?? findUnheardClip(conversationId, lastSeq);
  }

  async function findNextClip({ conversationId, seq }: LocalMessage) {
    try {
      return await findUnheardClip(conversationId, seq);
    } catch (error) {
      logUnexpectedError(device.logger, 'Next unheard clip could not be loaded', error);
      sessionEvents.emit('notice', {
        kind: 'replayStalled',
        reason: source.getFailureReason(error),
      });
      return null;
    }
  }

  return function playFromChat(clip: LocalMessage) {
    if (isUnheard(queue.state.getState(), clip)) playback.playNow(clip, findNextClip);
    else playback.replay(clip);
  };
}
