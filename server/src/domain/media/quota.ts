import { DAY, MIB, Refusal, UNCLAIMED_SLOT_LIFE_MS } from '@farhail/protocol';
import { and, eq, gte, lt, sum, type BinaryOperator } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { slots } from '../../db/schema';
import { ago, theRow } from '../../db/sql';

const REMEMBERED_ACCOUNTS = 20_000;

/** Prepares the total size of an owner's slots for which `compare(createdAt, cutoff)` is true. */
function prepareSizeSum(compare: BinaryOperator) {
  const selectSum = prepared((db, ownerId, cutoff) =>
    db
      .select({ bytes: sum(slots.size) })
      .from(slots)
      .where(and(eq(slots.ownerId, ownerId), compare(slots.createdAt, cutoff))),
  );
  return async (db: Database, ownerId: string, cutoff: Date) =>
    Number(theRow(await selectSum(db, ownerId, cutoff)).bytes);
}

const sumBytesBefore = prepareSizeSum(lt);
const sumBytesSince = prepareSizeSum(gte);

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
      const until = ago(UNCLAIMED_SLOT_LIFE_MS);
      return { until, bytes: await sumBytesBefore(db, ownerId, until) };
    },
  });

  return async (ownerId) => {
    // Nobody is refused without a fresh count.
    for (const forceRefresh of [false, true]) {
      const { until, bytes } = await settled.forceFetch(ownerId, { forceRefresh });
      if (bytes + (await sumBytesSince(db, ownerId, until)) < maxBytes) return;
    }
    const megabytes = Math.ceil(maxBytes / MIB).toLocaleString('en');
    throw new Refusal(
      'limit_reached',
      `Your ${megabytes} MB of storage is full. Space comes back as old messages expire.`,
    );
  };
}
