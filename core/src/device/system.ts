import type { PushAlert } from '@farhail/protocol';

/** Undoes what returned it: a timer, a subscription or a claim. */
export type Disposer = () => void;

export interface Clock {
  now(): number;
  /** May be frozen while the phone is locked. */
  setTimer(delayMs: number, run: () => void): Disposer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

export interface Cryptography {
  randomUuid(): string;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}

export interface Lifecycle {
  /** Whether the app is in front on an unlocked screen. On iOS a system panel may cover it. */
  isVisible(): boolean;
  onVisibleChange(handler: (visible: boolean) => void): Disposer;
  /** The network came, went or changed its kind. Never called for a repeat of the same state. */
  onNetworkChange(handler: () => void): Disposer;
}

export type HapticKind =
  | 'recordingStarted'
  | 'recordingInterrupted'
  | 'recordingCancelled'
  | 'cancelZoneEntered'
  | 'longPress'
  | 'incomingCall';

export interface PushGateway {
  /** Asks for permission, and gives this phone's push token if it can have one. */
  register(): Promise<string | null>;
  /** Also called once for the tap that started the app. */
  onTap(handler: (alert: PushAlert) => void): Disposer;
  onReceive(handler: (alert: PushAlert) => void): Disposer;
  /** Shows a notification with its tone, from the phone itself. */
  show(alert: PushAlert): void;
  dismiss(kind: PushAlert['kind']): void;
}
