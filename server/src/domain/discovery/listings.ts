import {
  MAX_GROUP_MEMBERS,
  ApiError,
  intersectTags,
  type GroupListing,
  type GroupPreview,
  type PublicProfile,
} from '@farhail/protocol';
import { and, arrayOverlaps, count, eq, lt, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { conversations, memberships, removals, users } from '../../db/schema';
import { isAnyOf, theRow } from '../../db/sql';

export type Seeker = Pick<PublicProfile, 'id' | 'interestTags'>;

const { id, name, description, tags, isPublic, memberCount, talkedHour, lastMessageAt } =
  conversations;
const hasRoom = lt(memberCount, MAX_GROUP_MEMBERS);

const groupsIn = (table: typeof memberships | typeof removals, seeker: Seeker) =>
  sql`array(select ${table.conversationId} from ${table} where ${eq(table.userId, seeker.id)})`;

export const isOpenTo = (seeker: Seeker) =>
  and(
    hasRoom,
    sql`${id} <> all(${groupsIn(memberships, seeker)})`,
    sql`${id} <> all(${groupsIn(removals, seeker)})`,
  );

/** All that a stranger may see of these groups, in the order given. Any that is not public is left out. */
export async function listingsOf(
  db: Database,
  seeker: Seeker,
  ids: string[],
): Promise<GroupListing[]> {
  const rows = await db
    .select({
      id,
      name: sql<string>`${name}`,
      description,
      tags,
      memberCount,
      talkedHour,
      lastMessageAt,
      standing: sql<GroupListing['standing']>`case
        when ${id} = any(${groupsIn(memberships, seeker)}) then 'member'
        when ${id} = any(${groupsIn(removals, seeker)}) then 'removed'
        when ${hasRoom} then 'open'
        else 'full'
      end`,
    })
    .from(conversations)
    .where(and(isAnyOf(id, ids), eq(isPublic, true)));
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ talkedHour: talkedInPublic, ...row }) => ({
      ...row,
      sharedTags: intersectTags(row.tags, seeker.interestTags),
      lastMessageAt: (talkedInPublic && row.lastMessageAt)?.toISOString() ?? null,
    }));
}

async function countLikeMinded(db: Database, seeker: Seeker, groupId: string) {
  if (!seeker.interestTags.length) return 0;
  const { total } = await db
    .select({ total: count() })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.conversationId, groupId),
        ne(users.id, seeker.id),
        arrayOverlaps(users.interestTags, seeker.interestTags),
      ),
    )
    .then(theRow);
  return total;
}

export async function previewOf(
  db: Database,
  seeker: Seeker,
  groupId: string,
): Promise<GroupPreview> {
  const [listing] = await listingsOf(db, seeker, [groupId]);
  if (!listing) throw new ApiError('not_found', 'This group is no longer available.');
  return { ...listing, likeMindedCount: await countLikeMinded(db, seeker, groupId) };
}
