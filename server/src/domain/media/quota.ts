import { DAY, MIB, Refusal, UNCLAIMED_SLOT_LIFE_MS } from '@farhail/protocol';
import { and, eq, gte, lt, sum, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { slots } from '../../db/schema';
import { ago, theRow } from '../../db/sql';

const REMEMBERED_ACCOUNTS = 20_000;

/** Refuses if this account's storage is full. */
export type CheckQuota = (ownerId: string) => Promise<void>;

/**
 * A slot that is too old to be filled can only shrink or go, on any server. So the sum of those is
 * remembered, and each clip adds up only the newer ones. That can err only upwards.
 */
export function createQuotaCheck(db: Database, maxBytes: number): CheckQuota {
  async function bytesOf(ownerId: string, which: SQL) {
    const { bytes } = await db
      .select({ bytes: sum(slots.size) })
      .from(slots)
      .where(and(eq(slots.ownerId, ownerId), which))
      .then(theRow);
    return Number(bytes);
  }

  const settled = new LRUCache<string, { until: Date; bytes: number }>({
    max: REMEMBERED_ACCOUNTS,
    ttl: DAY,
    async fetchMethod(ownerId) {
      const until = ago(UNCLAIMED_SLOT_LIFE_MS);
      return { until, bytes: await bytesOf(ownerId, lt(slots.createdAt, until)) };
    },
  });

  return async (ownerId) => {
    // Nobody is refused without a fresh count.
    for (const forceRefresh of [false, true]) {
      const { until, bytes } = await settled.forceFetch(ownerId, { forceRefresh });
      if (bytes + (await bytesOf(ownerId, gte(slots.createdAt, until))) < maxBytes) return;
    }
    const megabytes = Math.ceil(maxBytes / MIB).toLocaleString('en');
    throw new Refusal(
      'limit_reached',
      `Your ${megabytes} MB of storage is full. Space comes back as old messages expire.`,
    );
  };
}
