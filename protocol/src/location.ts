import { z } from 'zod';
import { Id } from './basics';
import { DAY, SHARING } from './limits';
import type { PublicProfile } from './people';

const OFF_THE_MAP = 'That position is not on the map.';
export const Position = z.object({
  lat: z.number(OFF_THE_MAP).min(-90, OFF_THE_MAP).max(90, OFF_THE_MAP),
  lng: z.number(OFF_THE_MAP).min(-180, OFF_THE_MAP).max(180, OFF_THE_MAP),
});
export type Position = z.infer<typeof Position>;

export const LocationFix = Position.extend({
  accuracyM: z.number().min(0).max(1_000_000),
  /** An age and not a time, so that a wrong phone clock cannot misdate the pin. */
  ageMs: z.number().min(0).max(DAY).default(0),
});
export type LocationFix = z.infer<typeof LocationFix>;

export const LocationUpdate = LocationFix.extend({ conversationId: Id });
export type LocationUpdate = z.infer<typeof LocationUpdate>;

export const ShareRequest = z.object({ minutes: z.literal(SHARING.minutes) });
export type ShareRequest = z.infer<typeof ShareRequest>;

/** A live share. The position fields are null until its first fix. */
export interface LocationShare {
  userId: string;
  conversationId: string;
  person: PublicProfile;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  updatedAt: string | null;
  expiresAt: string;
}
