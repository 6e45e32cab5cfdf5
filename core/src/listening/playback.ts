import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Disposer } from '../device';
import type { SessionEventEmitter } from '../sessionEvents';
import type { LocalMessage } from '../localMessage';
import { anonymizeMessage } from '../conversations/anonymizeMessage';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Queue } from './queue';
import {
  startClipPlayback,
  type ClipPlayback,
  type ClipPlaybackDependencies,
  type ClipPlaybackPhase,
} from './clipPlayback';

export interface PlaybackState {
  /** The clip that has the speaker, or is next in line for it. */
  clip: LocalMessage | null;
  /** Whether it was asked for by hand, and not by the queue. */
  isReplay: boolean;
  /** `held` while a pause, a hold, a video or a catch-up keeps it silent, or there is no clip. */
  phase: ClipPlaybackPhase | 'held';
  /** The listener's own pause of the queue. It is never stored. */
  paused: boolean;
  /** What "Replay last" plays. */
  last: LocalMessage | null;
}

interface Cue {
  clip: LocalMessage;
  fromMs: number;
  /** True once the player has reported a position above 0, even if a rewind has reset it since. */
  hasProgressed?: boolean;
}

export type Playback = ReturnType<typeof createPlayback>;

interface Dependencies extends ClipPlaybackDependencies {
  queue: Queue;
  conversationStore: ConversationStore;
  sessionEvents: SessionEventEmitter;
}

/** Gives the phone's one speaker to one sound at a time: the queue, a replay or a video. */
export function createPlayback(parts: Dependencies) {
  const { queue, conversationStore, sessionEvents } = parts;
  const state = createStore<PlaybackState>(() => ({
    clip: null,
    isReplay: false,
    phase: 'held',
    paused: false,
    last: null,
  }));
  // A store of its own, so that a moving waveform redraws nothing else.
  const progress = createStore(() => ({ positionMs: 0 }));
  const silencers = new Set<object>();
  const queueHolders = new Set<object>();
  const startHolders = new Set<object>();
  let replaying: Cue | null = null;
  let queued: Cue | null = null;
  let lastShown: Cue | null = null;
  let active: { cue: Cue; turn: ClipPlayback; phase: ClipPlaybackPhase } | null = null;
  let evictBorrower: Disposer | null = null;

  function deserving(): Cue | null {
    if (silencers.size) return null;
    if (replaying) return replaying;
    if (state.getState().paused || queueHolders.size) return null;
    return startHolders.size && !queue.state.getState().begun ? null : queued;
  }

  /** Brings the speaker in line with the state. Every change ends here. */
  function settle() {
    const head = queue.head();
    // Compared by id, so that a change to the sender's name does not restart the clip.
    if (head && queued?.clip.id === head.id) queued.clip = head;
    else queued = head && { clip: head, fromMs: 0 };
    const cue = deserving();
    if (active && active.cue !== cue) {
      active.cue.fromMs = active.turn.stop();
      active = null;
    }
    if (cue && !active) active = { cue, phase: 'loading', turn: start(cue) };

    const before = state.getState();
    const shown = replaying ?? queued;
    const next = {
      ...before,
      clip: shown?.clip ?? null,
      isReplay: !!replaying,
      phase: active?.phase ?? ('held' as const),
    };
    if (shown !== lastShown) progress.setState({ positionMs: shown?.fromMs ?? 0 });
    lastShown = shown;
    if (!shallow(before, next)) state.setState(next);
  }

  function start(cue: Cue): ClipPlayback {
    const { clip } = cue;
    return startClipPlayback(parts, clip, cue.fromMs, {
      onProgress(positionMs) {
        if (positionMs > 0) cue.hasProgressed = true;
        progress.setState({ positionMs });
      },
      onPhase(phase) {
        // A replay that waited out a tunnel or a call would hold up the queue, and then startle.
        if (cue === replaying && phase !== 'playing') return finish(cue, 'unplayable');
        if (active) active.phase = phase;
        if (cue === queued && phase === 'playing') queue.begin(clip.id);
        if (phase === 'interrupted' && !cue.hasProgressed) queue.requeueStartedClip();
        settle();
      },
      onEnd: (outcome) => finish(cue, outcome),
    });
  }

  function finish(cue: Cue, outcome: 'heard' | 'unplayable' | 'skipped') {
    const { clip } = cue;
    const wasReplay = cue === replaying;
    if (wasReplay) replaying = null;
    else if (outcome !== 'unplayable') state.setState({ last: clip });

    if (outcome === 'heard') queue.heard(clip);
    else if (!wasReplay) queue.skip(clip.id);
    settle();
    if (outcome === 'unplayable') {
      sessionEvents.emit('note', {
        kind: outcome,
        senderName: clip.senderName,
        conversationId: clip.conversationId,
      });
    }
  }

  function claim(holders: Set<object>): Disposer {
    const holder = {};
    holders.add(holder);
    settle();
    return () => {
      if (holders.delete(holder)) settle();
    };
  }

  function setReplay(clip: LocalMessage | null) {
    replaying = clip && { clip, fromMs: 0 };
    if (clip) evictBorrower?.();
    settle();
  }

  function setPaused(paused: boolean) {
    state.setState({ paused });
    if (paused) replaying = null;
    active?.turn.retryIfStalled();
    settle();
  }

  queue.state.subscribe(settle);
  conversationStore.state.subscribe(({ blockedIds }) => {
    // A clip with a file of its own is saved or unsent, and stays the user's.
    const isOutOfReach = ({ fileUri, conversationId, senderId }: LocalMessage) =>
      !fileUri && (!conversationStore.find(conversationId) || blockedIds.includes(senderId ?? ''));
    const { last } = state.getState();
    if (last && isOutOfReach(last)) state.setState({ last: null });
    if (replaying && isOutOfReach(replaying.clip)) setReplay(null);
  });

  return {
    state,
    progress,
    pause: () => setPaused(true),
    resume: () => setPaused(false),

    /** Plays a clip from its start. The queue waits, and then goes on. */
    replay: (clip: LocalMessage) => setReplay(clip),
    replayLast: () => setReplay(state.getState().last),

    anonymizeSender(deletedUserId: string) {
      const { last } = state.getState();
      if (last) state.setState({ last: anonymizeMessage(last, deletedUserId) });
      if (replaying) replaying.clip = anonymizeMessage(replaying.clip, deletedUserId);
      settle();
    },

    /** Ends the replay or, without one, the queue's present clip. */
    skip() {
      const cue = replaying ?? queued;
      if (cue) finish(cue, 'skipped');
    },

    skipAll() {
      replaying = null;
      queue.skipAll();
    },

    /** Goes on now, if the network or an interruption was in the way. */
    retryIfStalled() {
      active?.turn.retryIfStalled();
      settle();
    },

    /** No sound of any kind until the result is called. */
    silence() {
      const release = claim(silencers);
      evictBorrower?.();
      return release;
    },

    /** Stops the queue, in mid-clip if need be, until the result is called. */
    acquireQueueLock: () => claim(queueHolders),

    /** Lets the present clip end, but begins no other until the result is called. */
    acquireStartLock: () => claim(startHolders),

    /** Lends the speaker to a video. `onEvicted` must silence it: a hold or replay comes first. */
    acquireAudioFocus(onEvicted: () => void): Disposer {
      replaying = null;
      const release = claim(queueHolders);
      evictBorrower?.();
      const giveBack = () => {
        if (evictBorrower === evict) evictBorrower = null;
        release();
      };
      const evict = () => {
        onEvicted();
        giveBack();
      };
      evictBorrower = evict;
      return giveBack;
    },
  };
}
