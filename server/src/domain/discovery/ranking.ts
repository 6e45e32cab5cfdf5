import { DAY, HOUR, type GroupMatch } from '@farhail/protocol';
import { and, desc, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { conversations } from '../../db/schema';
import { excludeIdPrefixes, getIdPrefix, type Cursor } from './cursor';
import type { Locality } from './locality';

/** One way for a group to match. Its groups rank above those of every later tier. */
export interface Tier {
  match: GroupMatch;
  condition: SQL | undefined;
  /** Descending sort keys that rank below the area and above the language. */
  sortKeys?: SQL[];
  /** The tier is used only if no earlier tier has a match. */
  isFallback?: boolean;
}

interface RankingOptions {
  tiers: Iterable<Tier>;
  /** A condition for the groups of every tier. */
  filter: SQL | undefined;
  locality: Locality;
  cursor: Cursor | undefined;
  limit: number;
}

type RankedRow = { id: string; isInArea: boolean };
export type RankedGroup = RankedRow & { match: GroupMatch; tierIndex: number };

/** Groups that last talked within the same period are equally active, and size decides. */
const ACTIVITY_PERIODS_MS = [DAY, 7 * DAY, 30 * DAY];
/** A tier with fewer matches is sorted. With more, a scan of the size index soon fills a page. */
export const MAX_SORTED_MATCHES = 600;

const { id, isPublic, memberCount, lastActiveHour } = conversations;
const SIZE_ORDER = sql`${desc(memberCount)}, ${desc(id)}`;

/** Newest first. `lastActiveHour` is rounded down, hence the extra hour. */
const getActivityCutoffs = () =>
  ACTIVITY_PERIODS_MS.map((periodMs) => new Date(Date.now() - periodMs - HOUR));

/** Most recently active first. Each group is in exactly one bucket. */
function getActivityBuckets() {
  const cutoffs = getActivityCutoffs();
  return [...cutoffs, undefined].map((startTime, index) => {
    const endTime = cutoffs[index - 1];
    const isOlder = endTime && lte(lastActiveHour, endTime);
    return startTime
      ? and(gt(lastActiveHour, startTime), isOlder)
      : or(isNull(lastActiveHour), isOlder);
  });
}

/** For sorting and selecting: a null or undefined `condition` is false. */
export const toBoolean = (condition: SQL | undefined) => sql`((${condition ?? sql`null`}) is true)`;

function getFullOrder({ sortKeys = [] }: Tier, { areaParts, inLanguage }: Locality) {
  const cutoffs = sql.param(getActivityCutoffs().reverse());
  const activityLevel = sql`coalesce(width_bucket(${lastActiveHour}, ${cutoffs}::timestamptz[]), 0)`;
  const keys = [...areaParts.map(toBoolean), ...sortKeys, toBoolean(inLanguage), activityLevel];
  return sql.join([...keys.map(desc), SIZE_ORDER], sql`, `);
}

/** Returns the first `limit` groups of `tier`, or null if it has too many to sort. */
async function rankBySort(db: Database, tier: Tier, locality: Locality, limit: number) {
  const { rows } = await db.execute<RankedRow & { matchCount: number }>(sql`
    select ${id}, ${toBoolean(locality.inArea)} as "isInArea", (count(*) over ())::int as "matchCount"
    from (select * from ${conversations} where ${tier.condition} limit ${MAX_SORTED_MATCHES}) ${conversations}
    order by ${getFullOrder(tier, locality)}
    limit ${limit}`);
  return rows[0]?.matchCount === MAX_SORTED_MATCHES ? null : rows;
}

/** Reads a large tier in slices: the user's area, their language, then the rest by activity. */
async function rankByIndexScan(db: Database, tier: Tier, locality: Locality, limit: number) {
  const { inArea, inLanguage } = locality;
  const buckets = getActivityBuckets();
  const fullOrder = getFullOrder(tier, locality);
  // If the most active groups of a language do not fill the page, the rest are few enough to sort.
  const languageSlices = [
    { condition: and(inLanguage, buckets[0]), order: SIZE_ORDER },
    { condition: inLanguage, order: fullOrder },
  ];
  const slices = [
    ...(inArea ? [{ condition: inArea, order: fullOrder }] : []),
    ...(inLanguage ? languageSlices : []),
    ...buckets.map((bucket) => ({ condition: bucket, order: SIZE_ORDER })),
  ];
  const rows: RankedRow[] = [];
  for (const { condition, order } of slices) {
    if (rows.length === limit) break;
    const sliceRows = await db
      .select({ id, isInArea: toBoolean(inArea).mapWith(Boolean) })
      .from(conversations)
      .where(and(condition, tier.condition, excludeIdPrefixes(rows.map(getIdPrefix))))
      .orderBy(order)
      .limit(limit - rows.length);
    rows.push(...sliceRows);
  }
  return rows;
}

/** Returns the best public groups not in `cursor`: by tier, area, language, activity and size. */
export async function rankGroups(
  db: Database,
  { tiers, filter, locality, cursor, limit }: RankingOptions,
): Promise<RankedGroup[]> {
  const groups: RankedGroup[] = [];
  let tierIndex = -1;
  for (const tier of tiers) {
    tierIndex++;
    const remainingCount = limit - groups.length;
    const startTierIndex = cursor?.startTierIndex ?? groups[0]?.tierIndex ?? tierIndex;
    if (tierIndex < startTierIndex || (tier.isFallback && tierIndex > startTierIndex)) continue;

    const isNew = excludeIdPrefixes([...(cursor?.idPrefixes ?? []), ...groups.map(getIdPrefix)]);
    const filteredTier = {
      ...tier,
      condition: and(sql`${isPublic}`, tier.condition, filter, isNew),
    };
    const rows =
      (await rankBySort(db, filteredTier, locality, remainingCount)) ??
      (await rankByIndexScan(db, filteredTier, locality, remainingCount));
    groups.push(...rows.map((row) => ({ ...row, match: tier.match, tierIndex })));
    if (groups.length === limit) break;
  }
  return groups;
}
