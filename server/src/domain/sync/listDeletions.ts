import type { MessageDeletion } from '@farhail/protocol';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { messages } from '../../db/schema';

export type DeletionCursor = Pick<MessageDeletion, 'conversationId' | 'afterRevision'>;

// `execute` rejects an interface as its row type.
type DeletionRow = Pick<MessageDeletion, keyof MessageDeletion>;

/** Returns the messages deleted after each of `cursors`, omitting cursors with none. */
export async function listDeletions(
  db: Database,
  cursors: DeletionCursor[],
): Promise<MessageDeletion[]> {
  if (!cursors.length) return [];
  const { rows } = await db.execute<DeletionRow>(sql`
    select "conversationId", "afterRevision", revision, "hasImages", (
      select json_agg(array[lower(seq_range), upper(seq_range) - 1] order by seq_range)
      from unnest(seqs) seq_range
    ) as ranges
    from json_to_recordset(${JSON.stringify(cursors)}::json)
      as cursors("conversationId" uuid, "afterRevision" int),
    lateral (
      select range_agg(int4range(seq, seq, '[]')) as seqs,
        max(${messages.deletionRevision}) as revision,
        bool_or(${messages.kind} in ('photo', 'video')) as "hasImages"
      from ${messages}
      where ${messages.conversationId} = "conversationId"
        and ${messages.deletionRevision} > "afterRevision"
    ) deleted
    where seqs is not null`);
  return rows;
}
