import { ApiError, DAY, MIB, type MediaKind } from '@farhail/protocol';
import { and, eq, gt, sql, sum } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { prepareQuery } from '../../db/prepareQuery';
import { slots } from '../../db/schema';
import { subtractFromNow, getOnlyRow } from '../../db/sql';
import type { Limits } from '../../limits';

const selectTotalSize = (db: Database) =>
  db.select({ bytes: sql`coalesce(${sum(slots.size)}, 0)`.mapWith(Number) }).from(slots);

const sumVoiceBytesSince = prepareQuery((db, ownerId, startTime) =>
  selectTotalSize(db).where(
    and(eq(slots.ownerId, ownerId), eq(slots.kind, 'voice'), gt(slots.createdAt, startTime)),
  ),
);

// The literal matches the predicate of `slots_attachments_index`.
const sumAttachmentBytes = prepareQuery((db, ownerId) =>
  selectTotalSize(db).where(and(eq(slots.ownerId, ownerId), sql`${slots.kind} <> 'voice'`)),
);

/** Throws `limit_reached` if `ownerId` has no quota left for media of this `kind`. */
export type CheckQuota = (ownerId: string, kind: MediaKind) => Promise<void>;

/** Voice has a daily quota of its own, so that full storage never stops anyone from talking. */
export function createQuotaCheck(db: Database, limits: Limits): CheckQuota {
  async function checkVoiceQuota(ownerId: string) {
    const { bytes } = getOnlyRow(await sumVoiceBytesSince(db, ownerId, subtractFromNow(DAY)));
    if (bytes < limits.dailyVoiceBytes) return;
    throw new ApiError(
      'limit_reached',
      'You have reached the daily limit for talk. It counts the last 24 hours, so try again later.',
    );
  }

  async function checkAttachmentQuota(ownerId: string) {
    const { bytes } = getOnlyRow(await sumAttachmentBytes(db, ownerId));
    if (bytes < limits.storedBytes) return;
    const megabytes = Math.ceil(limits.storedBytes / MIB).toLocaleString('en');
    throw new ApiError(
      'limit_reached',
      `Your ${megabytes} MB of storage for photos and videos is full. Space comes back as old messages expire.`,
    );
  }

  return (ownerId, kind) =>
    kind === 'voice' ? checkVoiceQuota(ownerId) : checkAttachmentQuota(ownerId);
}
