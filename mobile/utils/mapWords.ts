import type { Pin } from '@farhail/core';
import { HOUR, MINUTE } from '@farhail/protocol';
import { formatAge } from './time';

/** "15 min", "8 h". */
export const shortSpan = (ms: number): string =>
  ms < HOUR ? `${Math.floor(ms / MINUTE)} min` : `${Math.floor(ms / HOUR)} h`;

/** "40 m", "1.2 km", "350 km". */
export function distance(metres: number): string {
  const rounded = Number(Math.round(metres).toPrecision(2));
  return rounded < 1000 ? `${rounded} m` : `${(rounded / 1000).toLocaleString('en')} km`;
}

/** "just now", "10 minutes ago". */
export const pinAge = ({ updatedAt, ageMs }: Pin): string =>
  formatAge(new Date(updatedAt).toISOString(), updatedAt + ageMs) ?? 'just now';

export const formatRoughPosition = ({ accuracyM }: { accuracyM: number }): string =>
  `Rough position, within ${distance(accuracyM)}`;
