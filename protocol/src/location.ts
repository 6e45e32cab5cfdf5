import { z } from 'zod';
import { Id } from './basics';
import { DAY, SHARING } from './limits';
import type { PublicProfile } from './people';

const INVALID_POSITION_MESSAGE = 'That position is not on the map.';
export const Position = z.object({
  lat: z
    .number(INVALID_POSITION_MESSAGE)
    .min(-90, INVALID_POSITION_MESSAGE)
    .max(90, INVALID_POSITION_MESSAGE),
  lng: z
    .number(INVALID_POSITION_MESSAGE)
    .min(-180, INVALID_POSITION_MESSAGE)
    .max(180, INVALID_POSITION_MESSAGE),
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

/** One of the caller's own live shares. */
export interface AccountShare extends Pick<LocationShare, 'conversationId' | 'expiresAt'> {
  /** False if another phone of the account reports its position. */
  isCurrentSession: boolean;
}

/** The client chooses `subscriptionId`, so that it can discard batches for a map it has closed. */
export const MapCloseRequest = z.object({ subscriptionId: z.int32().min(0) });
export type MapCloseRequest = z.infer<typeof MapCloseRequest>;

export const MapOpenRequest = MapCloseRequest.extend({ conversationId: Id });
export type MapOpenRequest = z.infer<typeof MapOpenRequest>;

/** Assigns a `pinId`, which is valid within one subscription. Sent again when a field changes. */
export type PinDetails = [
  pinId: number,
  userId: string,
  displayName: string,
  avatarUrl: string | null,
  expiresAtUnixSeconds: number,
];

export type PinPosition = [
  pinId: number,
  lat: number,
  lng: number,
  accuracyM: number,
  updatedAtUnixSeconds: number,
];

/** Changes to an open map. Rows are tuples, which keeps 200 moving pins near 0.5 KB/s. */
export interface PinBatch {
  subscriptionId: number;
  details: PinDetails[];
  positions: PinPosition[];
  /** Pin ids. */
  removed: number[];
  /** Whether every current pin has been sent at least once. */
  isComplete: boolean;
}
