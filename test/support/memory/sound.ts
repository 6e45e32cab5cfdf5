import type { Clock, Microphone, Permission, Player } from '@farhail/core';
import { CLIP } from '@farhail/protocol';
import type { AppProcess } from './appProcess';

const BYTES_PER_MS = CLIP.bitRate / 8000;
const HEADER_BYTES = 32;
const PADDING_BYTES = 56_215;
const LEVEL_INTERVAL_MS = 50;
const PROGRESS_INTERVAL_MS = 250;

/** Stands for an AAC file: as large as one, with its length and words in a header. */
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

/** A recorder that writes as it goes and patches its header last, as an MP4 muxer does. */
export function createFakeMicrophone(clock: Clock, encode = encodeClip) {
  const microphone = {
    /** What the next recording holds. */
    words: 'hello',
    decibels: -20,
    permission: 'granted' as Permission,
    /** What the user says to the prompt, a second after it opens. */
    answer: 'granted' as Permission,
    startsInMs: 0,
    /** How long it takes to close its file, after the sound has stopped. */
    closesInMs: 0,
    writesAsItGoes: true,
    hasPadding: false,
    fault: null as 'open' | 'read' | 'finish' | 'empty' | null,
    isOn: false,
    /** Every finished recording. */
    takes: [] as { words: string; bytes: Uint8Array }[],
    interrupt: () => {},

    attach(app: AppProcess): Microphone {
      const wait = (ms: number) => app.receive(new Promise<void>((go) => clock.setTimer(ms, go)));
      return {
        meterType: 'peak',
        permission: async () => microphone.permission,
        requestAccess: () => wait(1000).then(() => (microphone.permission = microphone.answer)),
        async open({ onReady, onLevel, onInterrupted }) {
          const { words } = microphone;
          if (microphone.isOn || microphone.fault === 'open') throw new Error('No microphone.');
          microphone.isOn = true;
          if (microphone.startsInMs) await wait(microphone.startsInMs);
          await onReady();
          const startedAt = clock.now();
          const soFar = () => {
            const bytes = encode(words, clock.now() - startedAt);
            return microphone.hasPadding ? padClip(bytes) : bytes;
          };
          const measure = () => {
            onLevel(microphone.decibels);
            stopMeter = app.setTimer(LEVEL_INTERVAL_MS, measure);
          };
          let stopMeter = app.setTimer(LEVEL_INTERVAL_MS, measure);
          microphone.interrupt = () => app.run(onInterrupted);
          return {
            async readFrom(offset) {
              if (microphone.fault === 'read') throw new Error('The file is locked.');
              if (!microphone.writesAsItGoes) return new Uint8Array();
              return soFar().fill(0, 0, HEADER_BYTES).slice(offset);
            },
            async finish() {
              microphone.isOn = false;
              stopMeter();
              if (microphone.fault === 'finish') throw new Error('The recorder stopped badly.');
              const bytes = microphone.fault === 'empty' ? new Uint8Array() : soFar();
              microphone.takes.push({ words, bytes });
              if (microphone.closesInMs) await wait(microphone.closesInMs);
              return bytes;
            },
          };
        },
      };
    },
  };
  return microphone;
}

/** One unbroken stretch of sound. */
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

/** A speaker that plays what the file really holds, and keeps a record of it. */
export function createFakeSpeaker(
  clock: Clock,
  files: Map<string, Uint8Array>,
  decode = decodeClip,
) {
  const speaker = {
    playbackSegments: [] as PlaybackSegment[],
    /** `call` refuses to play; `stuck` takes the file and is never heard from again. */
    fault: null as 'call' | 'stuck' | null,
    /** The words of each clip that played to its end. */
    getPlayedClips: () =>
      speaker.playbackSegments.filter((one) => one.reachedEnd).map((one) => one.words),
    sounding: () => speaker.playbackSegments.filter((one) => !one.endedAt).map((one) => one.words),
    interrupt: () => {},
    /** The file that the app has preloaded. */
    preparedUri: null as string | null,

    attach: (app: AppProcess): Player => ({
      prepare: (uri) => void (speaker.preparedUri = uri),
      play(uri, fromMs, { onProgress, onEnd }, rate = 1) {
        let stopped = false;
        const tell = (news: () => void) => app.run(() => stopped || news());
        const bytes = files.get(uri);
        const clip = bytes && decode(bytes);
        if (!clip || speaker.fault) {
          const outcome = speaker.fault ? 'interrupted' : 'failed';
          if (speaker.fault !== 'stuck') clock.setTimer(0, () => tell(() => onEnd(outcome)));
          return { stop: () => ((stopped = true), fromMs) };
        }

        const startedAt = clock.now();
        const stretch: PlaybackSegment = {
          words: clip.words,
          bytes,
          fromMs,
          rate,
          startedAt,
          endedAt: null,
          reachedEnd: false,
        };
        const position = () => fromMs + rate * ((stretch.endedAt ?? clock.now()) - startedAt);
        const getRemainingMs = () => Math.ceil((clip.durationMs - position()) / rate);
        const halt = () => {
          cancelStep();
          stretch.endedAt ??= clock.now();
        };
        const nextStep = () =>
          clock.setTimer(Math.min(PROGRESS_INTERVAL_MS, getRemainingMs()), () => {
            const reachedMs = position();
            stretch.reachedEnd = reachedMs >= clip.durationMs;
            if (stretch.reachedEnd) halt();
            else cancelStep = nextStep();
            tell(() => (reachedMs < clip.durationMs ? onProgress(reachedMs) : onEnd('finished')));
          });
        let cancelStep = nextStep();
        speaker.playbackSegments.push(stretch);
        speaker.interrupt = () => {
          if (stretch.endedAt) return;
          halt();
          stretch.wasUnreported = fromMs === 0 && position() < rate * PROGRESS_INTERVAL_MS;
          tell(() => onEnd('interrupted'));
        };
        return {
          stop() {
            stopped = true;
            halt();
            return position();
          },
        };
      },
    }),
  };
  return speaker;
}
