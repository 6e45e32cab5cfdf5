import {
  SYNC_LIMITS,
  type Message,
  type MissedClips,
  type SeqRange,
  type SyncResponse,
} from '@farhail/protocol';
import { sql } from 'drizzle-orm';
import { isNotDeleted, messages } from '../../db/schema';
import type { QueryContext } from '../../services';
import { blockedBy } from '../relations';
import { listMessages, playOrderTime } from './listMessages';

/** A conversation that has messages above `afterSeq`. */
export interface Backlog {
  conversationId: string;
  afterSeq: number;
  shouldAutoplay: boolean;
}

type ClipSummary = {
  conversationId: string;
  ranges: SeqRange[];
  firstSeq: number;
  clipCount: number;
};

function toBacklogTable(backlogs: Backlog[]) {
  const conversationIds = sql.param(backlogs.map(({ conversationId }) => conversationId));
  const afterSeqs = sql.param(backlogs.map(({ afterSeq }) => afterSeq));
  return sql`unnest(${conversationIds}::uuid[], ${afterSeqs}::int[]) as backlog(conversation_id, after_seq)`;
}

/** Matches the clips of the current `backlog` row, except those of senders blocked by `userId`. */
const isBacklogClip = (userId: string) => sql`
  ${messages.conversationId} = backlog.conversation_id
  and ${messages.seq} > backlog.after_seq
  and ${messages.kind} = 'voice'
  and ${isNotDeleted}
  and (${messages.senderId} = any(${blockedBy(userId)})) is not true`;

const isSentBy = (userId: string) => sql`(${messages.senderId} is not distinct from ${userId})`;

function listNewestClips(context: QueryContext, userId: string, backlogs: Backlog[]) {
  const newestIds = sql`
    select clip.id
    from ${toBacklogTable(backlogs)}, lateral (
      select id, seq, ${playOrderTime} as play_order_time from ${messages}
      where ${isBacklogClip(userId)} and not ${isSentBy(userId)}
      order by seq desc limit ${SYNC_LIMITS.clips}
    ) clip
    order by clip.play_order_time desc, backlog.conversation_id desc, clip.seq desc
    limit ${SYNC_LIMITS.clips}`;
  return listMessages(context, sql`${messages.id} = any(array(${newestIds}))`);
}

/** One row for each backlog with clips of others. Each of the user's own clips ends a range. */
async function summarizeClips({ db }: QueryContext, userId: string, backlogs: Backlog[]) {
  const { rows } = await db.execute<ClipSummary>(sql`
    with clip_ranges as (
      select backlog.conversation_id, min(seq) as first_seq, max(seq) as last_seq, count(*) as clip_count
      from ${toBacklogTable(backlogs)}, lateral (
        select seq, ${isSentBy(userId)} as is_own,
          count(*) filter (where ${isSentBy(userId)}) over (order by seq) as range_index
        from ${messages} where ${isBacklogClip(userId)}
      ) clip
      where not is_own
      group by backlog.conversation_id, range_index
    )
    select conversation_id as "conversationId",
      json_agg(array[first_seq, last_seq] order by first_seq) as ranges,
      min(first_seq) as "firstSeq",
      sum(clip_count)::int as "clipCount"
    from clip_ranges group by conversation_id`);
  return rows;
}

function getSkippedClips({ conversationId, clipCount, firstSeq }: ClipSummary, clips: Message[]) {
  const count = clipCount - clips.filter((clip) => clip.conversationId === conversationId).length;
  return count ? { count, firstSeq } : null;
}

export async function findMissedClips(
  context: QueryContext,
  userId: string,
  backlogs: Backlog[],
): Promise<Pick<SyncResponse, 'clips' | 'missedClips'>> {
  if (!backlogs.length) return { clips: [], missedClips: [] };
  const autoplayBacklogs = backlogs.filter(({ shouldAutoplay }) => shouldAutoplay);
  const autoplayIds = new Set(autoplayBacklogs.map(({ conversationId }) => conversationId));
  const clips = await listNewestClips(context, userId, autoplayBacklogs);
  const summaries = await summarizeClips(context, userId, backlogs);
  const missedClips = summaries.map((summary): MissedClips => ({
    conversationId: summary.conversationId,
    ranges: summary.ranges.slice(-SYNC_LIMITS.unheardRanges),
    skipped: autoplayIds.has(summary.conversationId) ? getSkippedClips(summary, clips) : null,
  }));
  return { clips, missedClips };
}
