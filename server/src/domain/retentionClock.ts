import { HISTORY_RETENTION_MS, HOUR, MINUTE } from '@farhail/protocol';
import { eq, max } from 'drizzle-orm';
import type { Database } from '../db/database';
import { messages, retentionCutoff } from '../db/schema';
import { getOnlyRow } from '../db/sql';

/** The cutoff moves by at most `MAX_STEP_MS` for each `STEP_INTERVAL_MS` that a server runs. */
const MAX_STEP_MS = HOUR;
const STEP_INTERVAL_MS = 10 * MINUTE;

export interface RetentionClock {
  /** Moves the stored cutoff, and returns the time in ms that cleanup may treat as the present. */
  advance(): Promise<number>;
}

/** The newest message bounds the first cutoff, because the clock may already be wrong. */
async function insertCutoffIfMissing(db: Database) {
  const { newestDate } = getOnlyRow(
    await db.select({ newestDate: max(messages.createdAt) }).from(messages),
  );
  const startTime = Math.min(Date.now(), newestDate?.getTime() ?? Infinity);
  await db
    .insert(retentionCutoff)
    .values({ value: new Date(startTime - HISTORY_RETENTION_MS) })
    .onConflictDoNothing();
}

async function readCutoff(db: Database) {
  return getOnlyRow(await db.select().from(retentionCutoff)).value.getTime();
}

/**
 * Follows the wall clock at a bounded speed, so that a wrong clock cannot erase history. Running time
 * comes from the monotonic clock, and restarts whenever any server moves the cutoff.
 */
export async function createRetentionClock(db: Database): Promise<RetentionClock> {
  await insertCutoffIfMissing(db);
  let lastSeen = { cutoff: await readCutoff(db), uptimeMs: performance.now() };

  return {
    async advance() {
      const { cutoff, uptimeMs } = lastSeen;
      const targetCutoff = Date.now() - HISTORY_RETENTION_MS;
      const intervalFraction = Math.min((performance.now() - uptimeMs) / STEP_INTERVAL_MS, 1);
      const stepMs = Math.floor(intervalFraction * MAX_STEP_MS);
      const nextCutoff = Math.max(cutoff - stepMs, Math.min(targetCutoff, cutoff + stepMs));
      // Updates nothing if another server has moved the cutoff since `lastSeen`.
      await db
        .update(retentionCutoff)
        .set({ value: new Date(nextCutoff) })
        .where(eq(retentionCutoff.value, new Date(cutoff)));

      lastSeen = { cutoff: await readCutoff(db), uptimeMs: performance.now() };
      return Math.min(lastSeen.cutoff, targetCutoff) + HISTORY_RETENTION_MS;
    },
  };
}
