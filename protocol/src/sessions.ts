import { DAY } from './limits';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY;

/** One signed-in phone of the caller's account. */
export interface SessionSummary {
  id: string;
  /** Null if the phone gave none at sign-in. */
  deviceName: string | null;
  isCurrent: boolean;
  createdAt: string;
  /** Up to an hour before the actual last use. */
  lastUsedAt: string;
}
