import type { HeardClips } from '@farhail/protocol';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { heardClips, memberships, messages, sessions } from '../../db/schema';
import { getOnlyRow } from '../../db/sql';
import { isMembership } from '../memberAccess';
import { hasBlocked } from '../relations';

/** Joins `heardClips` and `memberships`. */
export const isHeardRowOfMember = isMembership(heardClips.conversationId, heardClips.userId);

/** In a query with a left join on `heardClips`. */
export const hasHeardSeq = (seq: SQLWrapper) =>
  sql<boolean>`coalesce(${heardClips.seqs} @> ${seq}, false)`;

export interface HeardReport {
  userId: string;
  messageIds: string[];
}

export type HeardChanges = {
  /** The clips that gained a listener. */
  messageIds: string[];
  /** The newly heard clips of the users who are signed in on several phones. */
  multiSessionClips: (HeardClips & { userId: string })[];
};

const selectNewReceipts = (reports: HeardReport[]) => sql`
  select ${memberships.userId}, ${messages.id}, ${messages.conversationId}, ${messages.seq}
  from json_to_recordset(${JSON.stringify(reports)}::json) as report("userId" uuid, "messageIds" uuid[])
  cross join unnest(report."messageIds") as reported(message_id)
  join ${messages} on ${messages.id} = reported.message_id
  join ${memberships} on ${isMembership(messages.conversationId, sql`report."userId"`)}
  left join ${heardClips} on ${isHeardRowOfMember}
  where ${messages.kind} = 'voice'
    and ${messages.seq} > ${memberships.joinedSeq}
    and ${messages.senderId} is distinct from ${memberships.userId}
    and not ${hasBlocked(memberships.userId, messages.senderId)}
    and not ${hasHeardSeq(messages.seq)}`;

/** The seq of the last message before `receipt` that its listener did not send. */
const previousReceivedSeq = sql`coalesce((
  select ${messages.seq} from ${messages}
  where ${messages.conversationId} = receipt.conversation_id
    and ${messages.seq} < receipt.seq
    and ${messages.senderId} is distinct from receipt.user_id
  order by ${messages.seq} desc limit 1
), 0)`;

/**
 * Stores `reports` in one statement. Ignores repeats, and any message that its reporter did not
 * receive as a clip. Rows are locked in key order, so that two servers cannot deadlock.
 */
export async function storeHeardClips(db: Database, reports: HeardReport[]): Promise<HeardChanges> {
  const { rows } = await db.execute<HeardChanges>(sql`
    with receipt as (${selectNewReceipts(reports)}),
    upsert as (
      insert into ${heardClips} (conversation_id, user_id, seqs)
      select conversation_id, user_id, range_agg(int4range(${previousReceivedSeq}, seq, '(]'))
      from receipt
      group by conversation_id, user_id
      order by conversation_id, user_id
      on conflict (conversation_id, user_id) do update set seqs = ${heardClips.seqs} + excluded.seqs
    ),
    multi_session_clips as (
      select user_id as "userId", conversation_id as "conversationId", json_agg(distinct seq) as seqs
      from receipt
      group by conversation_id, user_id
      having (select count(*) from ${sessions} where ${sessions.userId} = receipt.user_id) > 1
    )
    select
      (select coalesce(json_agg(distinct id), '[]') from receipt) as "messageIds",
      (select coalesce(json_agg(clips), '[]') from multi_session_clips clips) as "multiSessionClips"`);
  return getOnlyRow(rows);
}
