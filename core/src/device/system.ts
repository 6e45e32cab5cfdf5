import type { PushAlert } from '@farhail/protocol';

/** Cancels a timer, ends a subscription or releases a lock. */
export type Disposer = () => void;

export interface Clock {
  now(): number;
  /** May be frozen while the phone is locked. */
  setTimer(delayMs: number, callback: () => void): Disposer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export interface Cryptography {
  randomUuid(): string;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}

export interface Lifecycle {
  /** Whether the app is in the foreground and unlocked. On iOS a system panel may cover it. */
  isVisible(): boolean;
  onVisibleChange(handler: (visible: boolean) => void): Disposer;
  /** The network connected, disconnected or changed type. Never repeats a state. */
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
  /** Requests permission, and returns this phone's push token, or null if it has none. */
  register(): Promise<string | null>;
  /** Also called once for the tap that started the app. */
  onTap(handler: (alert: PushAlert) => void): Disposer;
  onReceive(handler: (alert: PushAlert) => void): Disposer;
  /** Shows a notification with its tone, from the phone itself. */
  show(alert: PushAlert): void;
  dismiss(kind: PushAlert['kind']): void;
}
