import { z } from 'zod';
import { Id } from './basics';

const KEY_LENGTH = 8;

export const CONTACTS_SCOPE = 'contacts';

/** `scope` is a conversation id, `CONTACTS_SCOPE`, or null to stop watching. */
export const PresenceRequest = z.object({ scope: Id.or(z.literal(CONTACTS_SCOPE)).nullable() });
export type PresenceRequest = z.infer<typeof PresenceRequest>;

/** The last 32 bits of the id. Whole ids of a large group would delay a clip on a slow socket. */
export const getPresenceKey = (userId: string) => userId.slice(-KEY_LENGTH);

/**
 * The connected users in `scope`, the watching member included. Outside public groups, one across a
 * block counts as offline.
 */
export interface Presence {
  scope: string;
  onlineCount: number;
  /** Their `getPresenceKey`s, separated by commas. Empty for a public group. */
  onlineKeys: string;
}
