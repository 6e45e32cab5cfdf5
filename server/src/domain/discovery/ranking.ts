import { DAY, HOUR } from '@farhail/protocol';
import { and, desc, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { conversations } from '../../db/schema';

/** A condition on groups. Those that meet it rank above those that only meet a later one. */
export type Tier = SQL | undefined;

/** Groups that last talked within the same one of these are equally lively, and size decides. */
const TALKED_WITHIN_MS = [DAY, 7 * DAY, 30 * DAY];
/** Fewer matches are simply sorted. Among more, going down the groups by size soon fills a page. */
export const MANY_MATCHES = 600;

const { id, isPublic, memberCount, talkedHour } = conversations;

/** Liveliest first. Each group is in exactly one step. */
function livelinessSteps() {
  const edges = TALKED_WITHIN_MS.map((ms) => new Date(Date.now() - ms - HOUR));
  return [...edges, undefined].map((since, at) => {
    const until = edges[at - 1];
    const isQuieter = until && lte(talkedHour, until);
    return since ? and(gt(talkedHour, since), isQuieter) : or(isNull(talkedHour), isQuieter);
  });
}

/** Null if there are too many matches to read them all. */
async function sortFew(db: Database, matches: Tier, wanted: number) {
  const cases = livelinessSteps().map((step, at) => sql`when ${step} then ${at}::int`);
  const few = db
    .select({ id, memberCount, step: sql`case ${sql.join(cases, sql` `)} end`.as('step') })
    .from(conversations)
    .where(matches)
    .limit(MANY_MATCHES)
    .as('few');
  const rows = await db
    .select({ id: few.id, total: sql<number>`(count(*) over ())::int` })
    .from(few)
    .orderBy(sql`${few.step}`, desc(few.memberCount), desc(few.id))
    .limit(wanted);
  return rows[0]?.total === MANY_MATCHES ? null : rows;
}

async function walkMany(db: Database, matches: Tier, wanted: number) {
  const rows: { id: string }[] = [];
  for (const step of livelinessSteps()) {
    if (rows.length === wanted) break;
    const largest = await db
      .select({ id })
      .from(conversations)
      .where(and(step, matches))
      .orderBy(desc(memberCount), desc(id))
      .limit(wanted - rows.length);
    rows.push(...largest);
  }
  return rows;
}

interface Choice {
  tiers: Tier[];
  /** What every group must meet, whatever its tier. */
  filter: Tier;
  shownIds: string[];
  wanted: number;
}

/** The ids of the best public groups not yet shown: by tier, then liveliness, then size. */
export async function bestGroups(db: Database, { tiers, filter, shownIds, wanted }: Choice) {
  const ids: string[] = [];
  for (const tier of tiers) {
    const missing = wanted - ids.length;
    if (!missing) break;
    const isNew = sql`${id} <> all(${sql.param([...shownIds, ...ids])}::uuid[])`;
    const matches = and(sql`${isPublic}`, tier, filter, isNew);
    const rows = (await sortFew(db, matches, missing)) ?? (await walkMany(db, matches, missing));
    ids.push(...rows.map((row) => row.id));
  }
  return ids;
}
