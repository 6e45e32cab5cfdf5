import { DAY, MIB, ApiError, UNUSED_SLOT_TTL_MS } from '@farhail/protocol';
import { and, eq, gte, lt, sql, sum } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { slots } from '../../db/schema';
import { ago, theRow } from '../../db/sql';

const REMEMBERED_ACCOUNTS = 20_000;

const selectTotalSize = (db: Database) =>
  db.select({ bytes: sql`coalesce(${sum(slots.size)}, 0)`.mapWith(Number) }).from(slots);

const sumSlotsBefore = prepared((db, ownerId, cutoff) =>
  selectTotalSize(db).where(and(eq(slots.ownerId, ownerId), lt(slots.createdAt, cutoff))),
);

const sumSlotsSince = prepared((db, ownerId, cutoff) =>
  selectTotalSize(db).where(and(eq(slots.ownerId, ownerId), gte(slots.createdAt, cutoff))),
);

/** Refuses if this account's storage is full. */
export type CheckQuota = (ownerId: string) => Promise<void>;

/**
 * A slot that is too old to be filled can only shrink or go, on any server. So the sum of those is
 * remembered, and each clip adds up only the newer ones. That can err only upwards.
 */
export function createQuotaCheck(db: Database, maxBytes: number): CheckQuota {
  const settled = new LRUCache<string, { until: Date; bytes: number }>({
    max: REMEMBERED_ACCOUNTS,
    ttl: DAY,
    async fetchMethod(ownerId) {
      const until = ago(UNUSED_SLOT_TTL_MS);
      const { bytes } = theRow(await sumSlotsBefore(db, ownerId, until));
      return { until, bytes };
    },
  });

  return async (ownerId) => {
    // Nobody is refused without a fresh count.
    for (const forceRefresh of [false, true]) {
      const { until, bytes } = await settled.forceFetch(ownerId, { forceRefresh });
      const recent = theRow(await sumSlotsSince(db, ownerId, until));
      if (bytes + recent.bytes < maxBytes) return;
    }
    const megabytes = Math.ceil(maxBytes / MIB).toLocaleString('en');
    throw new ApiError(
      'limit_reached',
      `Your ${megabytes} MB of storage is full. Space comes back as old messages expire.`,
    );
  };
}
