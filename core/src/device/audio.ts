import type { Disposer } from './system';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Whether a reading is the highest sample since the previous reading, or the average power. */
export type MeterType = 'peak' | 'average';

export interface Microphone {
  meterType: MeterType;
  /** Never prompts. */
  getPermission(): Promise<Permission>;
  requestAccess(): Promise<Permission>;
  /**
   * Starts an AAC recording (mono, 48 kHz, 64 kbit/s, in MP4) and resolves once capture has
   * started. Never called before the previous recording has finished or timed out.
   */
  open(events: RecordingEvents): Promise<Recording>;
}

export interface RecordingEvents {
  /** The recorder is prepared. Capture starts when the result resolves. */
  onReady(): Promise<void>;
  /** Loudness in dBFS, at a steady rate of 20 or more readings a second. */
  onLevel(decibels: number): void;
  /** The system ended or paused the recording. `finish` is still called. */
  onInterrupted(): void;
}

export interface Recording {
  /** Returns the file's current bytes from `offset` on. They may be empty, and may still change. */
  readFrom(offset: number): Promise<Uint8Array>;
  /** Turns the microphone off, deletes the recorder's own file and returns the whole clip. */
  finish(): Promise<Uint8Array>;
}

export interface Player {
  /**
   * Plays one local file. Never called while another is playing. `rate` is from 1, the default, to 2.
   * It changes neither the pitch nor the positions, which are times in the file.
   */
  play(uri: string, fromMs: number, events: PlayerEvents, rate?: number): PlaybackHandle;
  /** Preloads the file likely to be played next, replacing the previous one. Null only releases. */
  prepare?(uri: string | null): void;
  /** A headset or a car paused the playing clip. `handler` is called before `onEnd`. */
  onRemotePause?(handler: () => void): Disposer;
}

/** None of these is called from inside `play`, or after `onEnd` or `stop`. */
export interface PlayerEvents {
  /** Several times a second while sound comes out. */
  onProgress(positionMs: number): void;
  /** `failed`: the file is unplayable. `interrupted`: a temporary cause, such as a phone call. */
  onEnd(outcome: 'finished' | 'failed' | 'interrupted'): void;
}

export interface PlaybackHandle {
  /** Stops playback immediately and returns the position reached, in milliseconds. */
  stop(): number;
}

/** The background audio session that keeps the app alive while the phone is locked. */
export interface BackgroundAudio {
  /** Only called while the app is visible, and on each return to the foreground. Idempotent. */
  start(events: BackgroundAudioEvents): void;
  stop(): void;
  /** Sets the two lines on the lock screen. */
  setLockScreenMetadata(title: string, detail: string): void;
}

export interface BackgroundAudioEvents {
  /** About once a second, also while JavaScript timers are frozen. */
  onHeartbeat(): void;
  /** The lock screen's Pause or Play was pressed. */
  onPausedChange(paused: boolean): void;
}
