import type { Microphone, Player, BackgroundAudio } from './audio';
import type { PlayTone, SpeechSynthesizer } from './cues';
import type { LocationProvider } from './location';
import type { Logger } from './logger';
import type { FileStore, KeyValueStore, Uploader } from './storage';
import type { Clock, Cryptography, Disposer, HapticKind, Lifecycle, PushGateway } from './system';

export * from './audio';
export * from './cues';
export * from './location';
export * from './logger';
export * from './storage';
export * from './system';

/** The platform services that the client depends on. */
export interface Device {
  clock: Clock;
  logger: Logger;
  /** From 0 up to 1, for jitter. */
  random(): number;
  crypto: Cryptography;
  lifecycle: Lifecycle;
  /** The keychain, readable while the phone is locked. */
  secrets: KeyValueStore;
  storage: KeyValueStore;
  /** Files that stay until the app removes them. */
  documents: FileStore;
  /** Files that the system may remove at any time. */
  cache: FileStore;
  upload: Uploader;
  microphone: Microphone;
  player: Player;
  playTone: PlayTone;
  speech: SpeechSynthesizer;
  backgroundAudio: BackgroundAudio;
  push: PushGateway;
  locator: LocationProvider;
  /** Resolves once the haptic has started, and never rejects. iOS mutes haptics while recording. */
  triggerHaptic: (kind: HapticKind) => Promise<void>;
  /** Disables auto-lock until every caller has called its disposer. */
  keepScreenAwake: () => Disposer;
}
