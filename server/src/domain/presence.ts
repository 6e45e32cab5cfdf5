import { CONTACTS_SCOPE, getPresenceKey, type Presence } from '@farhail/protocol';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { blocks, contacts, conversations, memberships } from '../db/schema';
import { isAnyOf } from '../db/sql';
import { peerId } from './memberAccess';
import { areUnblockedContacts } from './relations';

export interface PresenceWatcher {
  userId: string;
  scope: string;
}

/** Maps each user in `pairs` to the users that they are paired with, in either direction. */
function indexPairs(pairs: { firstId: string; secondId: string }[]) {
  const pairedIds = new Map<string, Set<string>>();
  const addEntry = (userId: string, otherId: string) =>
    pairedIds.set(userId, (pairedIds.get(userId) ?? new Set<string>()).add(otherId));
  for (const { firstId, secondId } of pairs) {
    addEntry(firstId, secondId);
    addEntry(secondId, firstId);
  }
  return pairedIds;
}

const selectBlockPairs = prepareQuery((db, userIds) =>
  db
    .select({ firstId: blocks.blockerId, secondId: blocks.blockedId })
    .from(blocks)
    .where(or(isAnyOf(blocks.blockerId, userIds), isAnyOf(blocks.blockedId, userIds))),
);

async function selectContactPairs(db: Database, userIds: string[]) {
  if (!userIds.length) return [];
  const { requesterId, addresseeId, status } = contacts;
  const involvesUsers = or(isAnyOf(requesterId, userIds), isAnyOf(addresseeId, userIds));
  return db
    .select({ firstId: requesterId, secondId: addresseeId })
    .from(contacts)
    .where(and(eq(status, 'accepted'), involvesUsers));
}

// A read-only direct chat shows no presence, so that a block looks like a removed contact.
const sharesPresence = sql`case when ${conversations.type} = 'direct' then ${areUnblockedContacts(memberships.userId, peerId)} else true end`;

const selectMemberLists = prepareQuery((db, conversationIds) =>
  db
    .select({
      id: conversations.id,
      isPublic: conversations.isPublic,
      memberIds: sql<string[]>`json_agg(${memberships.userId})`,
    })
    .from(conversations)
    .innerJoin(memberships, eq(memberships.conversationId, conversations.id))
    .where(and(isAnyOf(conversations.id, conversationIds), sharesPresence))
    .groupBy(conversations.id),
);

function toPresence(scope: string, onlineIds: string[], { isPublic = false } = {}): Presence {
  const onlineKeys = isPublic ? '' : onlineIds.map(getPresenceKey).sort().join(',');
  return { scope, onlineCount: onlineIds.length, onlineKeys };
}

/** Loads the data for all `watchers` at once. Returns a function that gives the view of each. */
export async function loadPresence(
  db: Database,
  watchers: PresenceWatcher[],
  isOnline: (userId: string) => boolean,
): Promise<(watcher: PresenceWatcher) => Presence> {
  const getUserId = ({ userId }: PresenceWatcher) => userId;
  const contactWatchers = watchers.filter(({ scope }) => scope === CONTACTS_SCOPE);
  const conversationIds = new Set(watchers.map(({ scope }) => scope));
  conversationIds.delete(CONTACTS_SCOPE);

  const hiddenIdsByUser = indexPairs(await selectBlockPairs(db, watchers.map(getUserId)));
  const contactIdsByUser = indexPairs(await selectContactPairs(db, contactWatchers.map(getUserId)));
  const memberLists = await selectMemberLists(db, [...conversationIds]);
  const conversationsById = new Map(
    memberLists.map(({ id, isPublic, memberIds }) => {
      const onlineIds = memberIds.filter(isOnline);
      // Computed once for all the members who have no block.
      const sharedPresence = toPresence(id, onlineIds, { isPublic });
      return [id, { isPublic, onlineIds: new Set(onlineIds), sharedPresence }];
    }),
  );

  return ({ userId, scope }) => {
    const hiddenIds = hiddenIdsByUser.get(userId);
    const excludeHidden = (ids: Iterable<string>) => [...ids].filter((id) => !hiddenIds?.has(id));
    if (scope === CONTACTS_SCOPE)
      return toPresence(scope, excludeHidden(contactIdsByUser.get(userId) ?? []).filter(isOnline));

    const conversation = conversationsById.get(scope);
    // A watcher is online, so this is the membership check.
    if (!conversation?.onlineIds.has(userId)) return toPresence(scope, []);
    // If a block changed a public group's count, it would show whether that one member is online.
    if (!hiddenIds || conversation.isPublic) return conversation.sharedPresence;
    return toPresence(scope, excludeHidden(conversation.onlineIds));
  };
}
