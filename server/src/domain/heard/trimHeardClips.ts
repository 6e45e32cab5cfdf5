import { RECEIPTS } from '@farhail/protocol';
import { inArray, lt, sql } from 'drizzle-orm';
import { conversations, heardClips, memberships } from '../../db/schema';
import type { Services } from '../../services';
import { visibleFromSeq } from '../memberAccess';
import { CLEANUP_BATCH_SIZE } from '../pendingDeletions';
import { isHeardRowOfMember } from './heardClips';

/** No seq below this one counts as unread, heard or not. */
const firstCountedSeq = sql`(
  select greatest(${memberships.readSeq} + 1, ${visibleFromSeq})
  from ${memberships} join ${conversations} on ${conversations.id} = ${memberships.conversationId}
  where ${isHeardRowOfMember}
)`;

/**
 * Removes from one batch of rows the seqs that neither receipts nor unread counts need any longer,
 * and sets a new checkpoint. Returns whether more rows may remain.
 */
export async function trimHeardClips({ db }: Services, now: number): Promise<boolean> {
  const { seqs, checkpointSeq, checkpointAt } = heardClips;
  const rowId = sql`ctid`;
  const batch = db
    .select({ rowId })
    .from(heardClips)
    .where(lt(checkpointAt, new Date(now - RECEIPTS.ttlMs)))
    .limit(CLEANUP_BATCH_SIZE)
    .for('update', { skipLocked: true });
  const { rowCount } = await db
    .update(heardClips)
    .set({
      seqs: sql`${seqs} - int4multirange(int4range(null, least(${checkpointSeq}, ${firstCountedSeq})))`,
      checkpointSeq: sql`coalesce(upper(${seqs}), 0)`,
      checkpointAt: new Date(now),
    })
    .where(inArray(rowId, batch));
  return (rowCount ?? 0) >= CLEANUP_BATCH_SIZE;
}
