import type { LocalMessage } from '../localMessage';
import type { PlaybackItem } from './playbackState';

/** Resolves with the clip to play after `clip`, or null. Must not reject. */
type FindNextClip = (clip: LocalMessage) => Promise<LocalMessage | null>;

interface Replay {
  item: PlaybackItem;
  /** Whether it replaces the clip's playback from the queue, as opposed to repeating it. */
  isFirstListen: boolean;
  findNextClip?: FindNextClip;
  /** `item` has ended, and `findNextClip` is pending. */
  isAdvancing?: boolean;
  /** Set while it is paused. */
  pause?: { wasQueuePaused: boolean };
}

interface Dependencies {
  resolveItem: (clip: LocalMessage) => PlaybackItem;
  /** Called when the replay gets a new clip or runs out of them. */
  onChange: () => void;
}

/** Holds the replay: playback that the user started, and that the queue waits for. */
export function createReplayController({ resolveItem, onChange }: Dependencies) {
  let replay: Replay | null = null;

  function setReplay(nextReplay: Replay | null) {
    replay = nextReplay;
    onChange();
  }

  async function playNextClip(endedReplay: Replay, findNextClip: FindNextClip) {
    endedReplay.isAdvancing = true;
    const clip = await findNextClip(endedReplay.item.clip);
    if (replay === endedReplay)
      setReplay(clip && { ...endedReplay, item: resolveItem(clip), isAdvancing: false });
  }

  return {
    getReplay: (): Readonly<Replay> | null => replay,

    playAgain: (clip: LocalMessage | null) =>
      setReplay(clip && { item: { clip, fromMs: 0 }, isFirstListen: false }),

    playNow: (clip: LocalMessage, findNextClip?: FindNextClip) =>
      setReplay({ item: resolveItem(clip), isFirstListen: true, findNextClip }),

    /** Continues with the next clip, if there is one. While that is being looked up, ends the replay. */
    advance() {
      if (replay?.findNextClip && !replay.isAdvancing)
        void playNextClip(replay, replay.findNextClip);
      else replay = null;
    },

    endAfterCurrentClip() {
      if (replay) replay.findNextClip = undefined;
    },

    clear() {
      replay = null;
    },

    pause(wasQueuePaused: boolean) {
      if (replay) replay.pause ??= { wasQueuePaused };
    },

    resume() {
      if (replay) replay.pause = undefined;
    },
  };
}
