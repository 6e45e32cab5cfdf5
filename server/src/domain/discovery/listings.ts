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
import { conversations, memberships, removals } from '../../db/schema';
import { isAnyOf, getOnlyRow } from '../../db/sql';
import { selectMemberProfile } from '../profiles';

export type RequestingUser = Pick<PublicProfile, 'id' | 'interestTags'>;

const { id, name, description, tags, isPublic, memberCount, lastActiveHour, lastMessageAt } =
  conversations;
const hasCapacity = lt(memberCount, MAX_GROUP_MEMBERS);

const selectGroupIds = (table: typeof memberships | typeof removals, user: RequestingUser) =>
  sql`array(select ${table.conversationId} from ${table} where ${eq(table.userId, user.id)})`;

export const matchJoinableGroups = (user: RequestingUser) =>
  and(
    hasCapacity,
    sql`${id} <> all(${selectGroupIds(memberships, user)})`,
    sql`${id} <> all(${selectGroupIds(removals, user)})`,
  );

/** Returns what a non-member may see of the public groups among `ids`, in no particular order. */
export async function getListings(
  db: Database,
  user: RequestingUser,
  ids: string[],
): Promise<GroupListing[]> {
  const rows = await db
    .select({
      id,
      name: sql<string>`${name}`,
      description,
      language: conversations.language,
      area: conversations.area,
      tags,
      memberCount,
      lastActiveHour,
      lastMessageAt,
      standing: sql<GroupListing['standing']>`case
        when ${id} = any(${selectGroupIds(memberships, user)}) then 'member'
        when ${id} = any(${selectGroupIds(removals, user)}) then 'removed'
        when ${hasCapacity} then 'open'
        else 'full'
      end`,
    })
    .from(conversations)
    .where(and(isAnyOf(id, ids), eq(isPublic, true)));
  return rows.map(({ lastActiveHour: lastPublicActivity, ...row }) => ({
    ...row,
    sharedTags: intersectTags(row.tags, user.interestTags),
    lastMessageAt: (lastPublicActivity && row.lastMessageAt)?.toISOString() ?? null,
  }));
}

async function countSharedInterestMembers(db: Database, user: RequestingUser, groupId: string) {
  if (!user.interestTags.length) return 0;
  const profile = selectMemberProfile(db);
  const { total } = await db
    .select({ total: count() })
    .from(memberships)
    .innerJoinLateral(profile, sql`true`)
    .where(
      and(
        eq(memberships.conversationId, groupId),
        ne(profile.id, user.id),
        arrayOverlaps(profile.interestTags, user.interestTags),
      ),
    )
    .then(getOnlyRow);
  return total;
}

export async function getGroupPreview(
  db: Database,
  user: RequestingUser,
  groupId: string,
): Promise<GroupPreview> {
  const [listing] = await getListings(db, user, [groupId]);
  if (!listing) throw new ApiError('not_found', 'This group is no longer available.');
  return { ...listing, likeMindedCount: await countSharedInterestMembers(db, user, groupId) };
}
