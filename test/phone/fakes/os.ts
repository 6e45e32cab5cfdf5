import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';
import { createFakeTime } from '../../support/memory/time';

export const isIos = Platform.OS === 'ios';

const createInitialState = () => ({
  time: createFakeTime(),
  /** What the system tells the libraries. */
  events: createNanoEvents(),
  isLocked: false,
  isInCall: false,
  network: { type: 'WIFI', isInternetReachable: true },

  /** What the user answers to any permission prompt. */
  allowsPrompts: true,
  /** On Android, the user closes each prompt without answering. */
  dismissesPrompts: false,
  androidApiLevel: 34,
  /** Messages of exceptions that native code does not catch. Each would end the process. */
  crashes: [] as string[],
  /** The styles of the haptics that the user felt. */
  haptics: [] as string[],
  /** Auto-lock is disabled while this is not empty. */
  keepAwakeTags: new Set<string>(),
  microphone: {
    granted: true,
    denials: 0,
    /** What the next recording holds. */
    words: 'hello',
    fault: null as 'start' | 'stop' | null,
  },
  audioModes: [],
  players: new Set(),
  recorders: new Set(),
  /** Each clip that came out of the speaker. */
  sounds: [] as { words: string; fromMs: number; reachedEnd: boolean }[],
  /** Each clip, tone and utterance that played to its end, in order. */
  completedAudio: [] as string[],
  speechEngine: {
    state: (isIos ? 'ready' : 'unloaded') as 'unloaded' | 'loading' | 'ready' | 'shutDown',
    loadTimeMs: 200,
    /** Utterances that wait for Android's engine to load. */
    delayed: [],
    current: null,
  },
  /** Android's media service, while it runs. */
  mediaService: null,

  keychain: new Map(),
  pushToken: null as string | null,
  channels: new Map(),
  /** Presented notifications, by identifier. */
  tray: new Map(),
  tones: [] as string[],
  lastTap: null,
});

/** The state of the phone beneath the library fakes. */
export const os = createInitialState();

export const reboot = () => Object.assign(os, createInitialState());

/** Native work takes a moment, and needs no JavaScript timer. */
export const waitForNativeWork = (ms = 5) =>
  new Promise<void>((done) => os.time.setTimer(ms, done));

export const listen = (event: string, listener) => ({ remove: os.events.on(event, listener) });

/** An Expo shared object: its events reach JavaScript later, and it is unusable once released. */
export class SharedObject {
  private events = createNanoEvents();
  private isReleased = false;

  addListener(event: string, listener) {
    return { remove: this.events.on(event, listener) };
  }

  release() {
    this.isReleased = true;
  }

  protected emit(event: string, payload: object) {
    os.time.setTimer(1, () => this.events.emit(event, payload));
  }

  protected assertUsable() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}
