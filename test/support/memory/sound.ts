import type { Clock, Microphone, Permission, Player } from '@farhail/core';
import { CLIP } from '@farhail/protocol';
import type { AppProcess } from './appProcess';

const BYTES_PER_MS = CLIP.bitRate / 8000;
const HEADER_BYTES = 32;
const PADDING_BYTES = 56_215;
const LEVEL_INTERVAL_MS = 50;
const PROGRESS_INTERVAL_MS = 250;

/** Returns a fake AAC file of realistic size, with `durationMs` and `words` in its header. */
export function encodeClip(words: string, durationMs: number): Uint8Array {
  const file = Buffer.alloc(HEADER_BYTES + durationMs * BYTES_PER_MS, `${words}~`);
  file.write(`${durationMs}|${words}|`.padEnd(HEADER_BYTES));
  return new Uint8Array(file);
}

/** Inserts zeros after the header, like the `free` box of a recording in Apple's layout. */
export function padClip(bytes: Uint8Array): Uint8Array {
  const padded = new Uint8Array(bytes.length + PADDING_BYTES);
  padded.set(bytes.subarray(0, HEADER_BYTES));
  padded.set(bytes.subarray(HEADER_BYTES), HEADER_BYTES + PADDING_BYTES);
  return padded;
}

export function decodeClip(bytes: Uint8Array): { words: string; durationMs: number } | null {
  const [length, words] = Buffer.from(bytes.subarray(0, HEADER_BYTES)).toString().split('|');
  const durationMs = Number(length);
  const extraBytes = bytes.length - HEADER_BYTES - durationMs * BYTES_PER_MS;
  return extraBytes === 0 || extraBytes === PADDING_BYTES ? { words, durationMs } : null;
}

/** A recorder that writes incrementally and patches its header last, as an MP4 muxer does. */
export function createFakeMicrophone(clock: Clock, encode = encodeClip) {
  const microphone = {
    /** The content of the next recording. */
    words: 'hello',
    decibels: -20,
    permission: 'granted' as Permission,
    /** The result of the permission prompt, one second after it opens. */
    answer: 'granted' as Permission,
    startDelayMs: 0,
    /** The time to finalize the file after the capture has stopped. */
    finalizeDelayMs: 0,
    writesIncrementally: true,
    hasPadding: false,
    fault: null as 'open' | 'read' | 'finish' | 'empty' | null,
    isOn: false,
    /** Every finished recording. */
    recordings: [] as { words: string; bytes: Uint8Array }[],
    interrupt: () => {},

    attach(app: AppProcess): Microphone {
      const wait = (ms: number) =>
        app.deferUntilRunning(new Promise<void>((resolve) => clock.setTimer(ms, resolve)));
      return {
        meterType: 'peak',
        getPermission: async () => microphone.permission,
        requestAccess: () => wait(1000).then(() => (microphone.permission = microphone.answer)),
        async open({ onReady, onLevel, onInterrupted }) {
          const { words } = microphone;
          if (microphone.isOn || microphone.fault === 'open') throw new Error('No microphone.');
          microphone.isOn = true;
          if (microphone.startDelayMs) await wait(microphone.startDelayMs);
          await onReady();
          const startedAt = clock.now();
          const getRecordedBytes = () => {
            const bytes = encode(words, clock.now() - startedAt);
            return microphone.hasPadding ? padClip(bytes) : bytes;
          };
          const reportLevel = () => {
            onLevel(microphone.decibels);
            stopMeter = app.setTimer(LEVEL_INTERVAL_MS, reportLevel);
          };
          let stopMeter = app.setTimer(LEVEL_INTERVAL_MS, reportLevel);
          microphone.interrupt = () => app.run(onInterrupted);
          return {
            async readFrom(offset) {
              if (microphone.fault === 'read') throw new Error('The file is locked.');
              if (!microphone.writesIncrementally) return new Uint8Array();
              return getRecordedBytes().fill(0, 0, HEADER_BYTES).slice(offset);
            },
            async finish() {
              microphone.isOn = false;
              stopMeter();
              if (microphone.fault === 'finish') throw new Error('The recorder stopped badly.');
              const bytes = microphone.fault === 'empty' ? new Uint8Array() : getRecordedBytes();
              microphone.recordings.push({ words, bytes });
              if (microphone.finalizeDelayMs) await wait(microphone.finalizeDelayMs);
              return bytes;
            },
          };
        },
      };
    },
  };
  return microphone;
}

/** An uninterrupted interval of playback. */
export interface PlaybackSegment {
  words: string;
  bytes: Uint8Array;
  fromMs: number;
  rate: number;
  startedAt: number;
  endedAt: number | null;
  reachedEnd: boolean;
  /** Interrupted before the first progress event, so the app cannot know that it started. */
  wasUnreported?: boolean;
}

/** A player that decodes each file and logs the segments that it plays. */
export function createFakeSpeaker(
  clock: Clock,
  files: Map<string, Uint8Array>,
  decode = decodeClip,
) {
  const speaker = {
    playbackSegments: [] as PlaybackSegment[],
    /** `call` ends each playback as interrupted; `stuck` emits no events. */
    fault: null as 'call' | 'stuck' | null,
    /** The words of each clip that played to its end. */
    getPlayedClips: () =>
      speaker.playbackSegments
        .filter((segment) => segment.reachedEnd)
        .map((segment) => segment.words),
    getPlayingClips: () =>
      speaker.playbackSegments
        .filter((segment) => !segment.endedAt)
        .map((segment) => segment.words),
    interrupt: () => {},
    /** The file that the app has preloaded. */
    preparedUri: null as string | null,

    attach: (app: AppProcess): Player => ({
      prepare: (uri) => void (speaker.preparedUri = uri),
      play(uri, fromMs, { onProgress, onEnd }, rate = 1) {
        let isStopped = false;
        const emitEvent = (callback: () => void) => app.run(() => isStopped || callback());
        const bytes = files.get(uri);
        const clip = bytes && decode(bytes);
        if (!clip || speaker.fault) {
          const outcome = speaker.fault ? 'interrupted' : 'failed';
          if (speaker.fault !== 'stuck') clock.setTimer(0, () => emitEvent(() => onEnd(outcome)));
          return { stop: () => ((isStopped = true), fromMs) };
        }

        const startedAt = clock.now();
        const segment: PlaybackSegment = {
          words: clip.words,
          bytes,
          fromMs,
          rate,
          startedAt,
          endedAt: null,
          reachedEnd: false,
        };
        const getPositionMs = () => fromMs + rate * ((segment.endedAt ?? clock.now()) - startedAt);
        const getRemainingMs = () => Math.ceil((clip.durationMs - getPositionMs()) / rate);
        const endSegment = () => {
          cancelStep();
          segment.endedAt ??= clock.now();
        };
        const scheduleStep = () =>
          clock.setTimer(Math.min(PROGRESS_INTERVAL_MS, getRemainingMs()), () => {
            const reachedMs = getPositionMs();
            segment.reachedEnd = reachedMs >= clip.durationMs;
            if (segment.reachedEnd) endSegment();
            else cancelStep = scheduleStep();
            emitEvent(() =>
              reachedMs < clip.durationMs ? onProgress(reachedMs) : onEnd('finished'),
            );
          });
        let cancelStep = scheduleStep();
        speaker.playbackSegments.push(segment);
        speaker.interrupt = () => {
          if (segment.endedAt) return;
          endSegment();
          segment.wasUnreported = fromMs === 0 && getPositionMs() < rate * PROGRESS_INTERVAL_MS;
          emitEvent(() => onEnd('interrupted'));
        };
        return {
          stop() {
            isStopped = true;
            endSegment();
            return getPositionMs();
          },
        };
      },
    }),
  };
  return speaker;
}
