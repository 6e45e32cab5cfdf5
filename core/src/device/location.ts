import type { LocationFix } from '@farhail/protocol';
import type { Permission } from './audio';
import type { Disposer } from './system';

export interface LocationProvider {
  /** Never prompts. */
  permission(): Promise<Permission>;
  requestAccess(): Promise<Permission>;
  /** One fresh fix. Rejects when location is switched off, and may take for ever indoors. */
  locate(): Promise<LocationFix>;
  /** Brings fixes while the app is in front. */
  watch(): Disposer;
  /**
   * Starts the task that brings a fix every few seconds, also to a locked phone. The task outlives
   * the app. Only called while the app is visible, and again at each return.
   */
  startTask(): Promise<void>;
  /** A task that is not running is no error. */
  stopTask(): Promise<void>;
  /** Hears the fixes of both `watch` and the task. */
  onFix(handler: (fix: LocationFix) => void): Disposer;
}
