import type { Fix } from '@farhail/protocol';
import type { Permission } from './audio';
import type { Cancel } from './system';

export interface Locator {
  /** Never prompts. */
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** One fresh fix. Rejects when location is switched off, and may take for ever indoors. */
  locate(): Promise<Fix>;
  /** Brings fixes while the app is in front. */
  watch(): Cancel;
  /**
   * Starts the task that brings a fix every few seconds, also to a locked phone. The task outlives
   * the app. Only called while the app is visible, and again at each return.
   */
  startTask(): Promise<void>;
  /** A task that is not running is no error. */
  stopTask(): Promise<void>;
  /** Hears the fixes of both `watch` and the task. */
  onFix(handler: (fix: Fix) => void): Cancel;
}
