import type { Disposer } from './system';

export type ToneName =
  | 'sent'
  | 'notSent'
  | 'recordingStopped'
  | 'queueEnded'
  | 'disconnected'
  | 'reconnected'
  | 'message'
  | 'speechFailed';

/** Plays a bundled tone. `onEnd` is never called synchronously, or after the disposer. */
export type PlayTone = (name: ToneName, onEnd: () => void) => Disposer;

/** Neither is called synchronously, or after the disposer. A dead engine calls neither. */
export interface SpeechEvents {
  onStart(): void;
  onEnd(outcome: 'finished' | 'failed'): void;
}

export interface SpeechSynthesizer {
  /** Loads the engine, which can take several seconds. */
  prepare(): void;
  speak(text: string, events: SpeechEvents): Disposer;
}
