import {
  SYNC_LIMITS,
  type Message,
  type MissedClips,
  type SeqRange,
  type SyncResponse,
} from '@farhail/protocol';
import { sql, type Placeholder } from 'drizzle-orm';
import { prepareQuery } from '../../db/prepareQuery';
import { isNotDeleted, messages } from '../../db/schema';
import type { QueryContext } from '../../services';
import { toMessage } from '../messageView';
import { selectBlockedIds } from '../relations';
import { playOrderTime, selectMessages } from './selectMessages';

/** A conversation that has messages above `afterSeq`. */
export interface Backlog {
  conversationId: string;
  afterSeq: number;
  shouldAutoplay: boolean;
}

type ClipSummary = Awaited<ReturnType<typeof selectClipSummaries>>[number];

/** `backlogsJson` is a JSON array of `Backlog`. */
const toBacklogTable = (backlogsJson: Placeholder) =>
  sql`json_to_recordset(${backlogsJson}::json) as backlog("conversationId" uuid, "afterSeq" int)`;

/** Matches the clips of the current `backlog` row, except those of senders blocked by `userId`. */
const isBacklogClip = (userId: Placeholder) => sql`
  ${messages.conversationId} = backlog."conversationId"
  and ${messages.seq} > backlog."afterSeq"
  and ${messages.kind} = 'voice'
  and ${isNotDeleted}
  and (${messages.senderId} = any(${selectBlockedIds(userId)})) is not true`;

const isSentBy = (userId: Placeholder) =>
  sql`(${messages.senderId} is not distinct from ${userId})`;

const selectNewestClips = prepareQuery((db, userId, backlogsJson) => {
  const newestIds = sql`
    select clip.id
    from ${toBacklogTable(backlogsJson)}, lateral (
      select id, seq, ${playOrderTime} as play_order_time from ${messages}
      where ${isBacklogClip(userId)} and not ${isSentBy(userId)}
      order by seq desc limit ${SYNC_LIMITS.clips}
    ) clip
    order by clip.play_order_time desc, backlog."conversationId" desc, clip.seq desc
    limit ${SYNC_LIMITS.clips}`;
  return selectMessages(db, sql`${messages.id} = any(array(${newestIds}))`);
});

/** One row for each backlog with clips of others. Each of the user's own clips ends a range. */
const selectClipSummaries = prepareQuery((db, userId, backlogsJson) => {
  const clipRanges = sql`
    select backlog."conversationId", min(seq) as first_seq, max(seq) as last_seq, count(*) as clip_count
    from ${toBacklogTable(backlogsJson)}, lateral (
      select seq, ${isSentBy(userId)} as is_own,
        count(*) filter (where ${isSentBy(userId)}) over (order by seq) as range_index
      from ${messages} where ${isBacklogClip(userId)}
    ) clip
    where not is_own
    group by backlog."conversationId", range_index`;
  const conversationId = sql<string>`"conversationId"`;
  return db
    .select({
      conversationId,
      ranges: sql<SeqRange[]>`json_agg(array[first_seq, last_seq] order by first_seq)`,
      firstSeq: sql<number>`min(first_seq)`,
      clipCount: sql<number>`sum(clip_count)::int`,
    })
    .from(sql`(${clipRanges}) as clip_ranges`)
    .groupBy(conversationId);
});

function getSkippedClips({ conversationId, clipCount, firstSeq }: ClipSummary, clips: Message[]) {
  const count = clipCount - clips.filter((clip) => clip.conversationId === conversationId).length;
  return count ? { count, firstSeq } : null;
}

export async function findMissedClips(
  { db, urlSigner }: QueryContext,
  userId: string,
  backlogs: Backlog[],
): Promise<Pick<SyncResponse, 'clips' | 'missedClips'>> {
  if (!backlogs.length) return { clips: [], missedClips: [] };
  const autoplayBacklogs = backlogs.filter(({ shouldAutoplay }) => shouldAutoplay);
  const autoplayIds = new Set(autoplayBacklogs.map(({ conversationId }) => conversationId));
  const [clipRows, summaries] = await Promise.all([
    selectNewestClips(db, userId, JSON.stringify(autoplayBacklogs)),
    selectClipSummaries(db, userId, JSON.stringify(backlogs)),
  ]);
  const clips = clipRows.map(({ message, sender }) => toMessage(message, sender, urlSigner));
  const missedClips = summaries.map((summary): MissedClips => ({
    conversationId: summary.conversationId,
    ranges: summary.ranges.slice(-SYNC_LIMITS.unheardRanges),
    skipped: autoplayIds.has(summary.conversationId) ? getSkippedClips(summary, clips) : null,
  }));
  return { clips, missedClips };
}
