import type { LocationFix } from '@farhail/protocol';
import type { Permission } from './audio';
import type { Disposer } from './system';

export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<Permission>;
  requestAccess(): Promise<Permission>;
  /** Requests one new fix. Rejects if location is off, and may never resolve indoors. */
  locate(): Promise<LocationFix>;
  /** Emits fixes while the app is in the foreground. */
  watch(): Disposer;
  /**
   * Starts the task that emits a fix every few seconds, also on a locked phone. The task outlives
   * the app. Only called while the app is visible, and on each return to the foreground.
   */
  startTask(): Promise<void>;
  /** Does nothing if the task is not running. */
  stopTask(): Promise<void>;
  /** Subscribes to the fixes of both `watch` and the task. */
  onFix(handler: (fix: LocationFix) => void): Disposer;
}
