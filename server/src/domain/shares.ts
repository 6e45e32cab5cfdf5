import { MINUTE, ApiError, type LocationShare, type LocationUpdate } from '@farhail/protocol';
import { and, eq, gt, lte, not, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { memberships, sessions, shares, users, type ShareRow } from '../db/schema';
import type { QueryContext, Services } from '../services';
import { getMemberIds } from './recipients';
import { commit, lockPeople, type Change } from './change';
import { lockConversation, requireSender } from './guard';
import { personColumns, toPerson } from './people';
import { eitherHasBlocked } from './relations';
import { createUnauthorizedError, type Caller } from './sessions';

type ShareKey = Pick<ShareRow, 'conversationId' | 'userId'>;

export const isShare = ({ conversationId, userId }: ShareKey) =>
  and(eq(shares.conversationId, conversationId), eq(shares.userId, userId));

const isLive = () => gt(shares.expiresAt, new Date());
const hasExpired = () => lte(shares.expiresAt, new Date());

/** Those of these live shares that the viewer may see: in their conversations, and past no block. */
export async function sharesSeenBy(
  { db, links }: QueryContext,
  viewerId: string,
  which: SQL | undefined,
): Promise<LocationShare[]> {
  const rows = await db
    .select({ share: shares, person: personColumns })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .innerJoin(memberships, eq(memberships.conversationId, shares.conversationId))
    .where(
      and(
        which,
        isLive(),
        eq(memberships.userId, viewerId),
        not(eitherHasBlocked(viewerId, shares.userId)),
      ),
    );
  return rows.map(({ share: { sessionId, updatedAt, expiresAt, ...share }, person }) => ({
    ...share,
    person: toPerson(person, links),
    updatedAt: updatedAt?.toISOString() ?? null,
    expiresAt: expiresAt.toISOString(),
  }));
}

const viewersOf = (db: Database, { conversationId, userId }: ShareKey) =>
  getMemberIds(db, conversationId, not(eitherHasBlocked(userId, memberships.userId)));

async function announceShare(change: Change, key: ShareKey) {
  const [share] = await sharesSeenBy(change, key.userId, isShare(key));
  if (!share) throw shareEnded();
  change.notify(await viewersOf(change.db, key), 'location', share);
  return share;
}

const shareEnded = () =>
  new ApiError('share_ended', 'You are no longer sharing your location here.');

/** Starting again sets a new end, and makes the caller's phone the one that shares. */
export async function openShare(
  change: Change,
  { userId, sessionId }: Caller,
  conversationId: string,
  minutes: number,
) {
  const { db } = change;
  await lockPeople(change, userId);
  await lockConversation(db, conversationId);
  await requireSender(db, conversationId, userId);
  const [session] = await db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) throw createUnauthorizedError();

  const key = { conversationId, userId };
  await endShares(change, and(isShare(key), hasExpired()));
  const terms = { sessionId, expiresAt: new Date(Date.now() + minutes * MINUTE) };
  await db
    .insert(shares)
    .values({ ...key, ...terms })
    .onConflictDoUpdate({ target: [shares.conversationId, shares.userId], set: terms });
  return announceShare(change, key);
}

/** Locks only the share, so that a map full of moving pins never holds up a clip. */
export function recordFix(
  services: Services,
  { userId, sessionId }: Caller,
  { conversationId, ageMs, ...position }: LocationUpdate,
) {
  const key = { conversationId, userId };
  const updatedAt = new Date(Date.now() - ageMs);
  return commit(services, async (change) => {
    const { db } = change;
    const [share] = await db
      .select()
      .from(shares)
      .where(and(isShare(key), eq(shares.sessionId, sessionId), isLive()))
      .for('update');
    if (!share) {
      await requireSender(db, conversationId, userId);
      throw shareEnded();
    }
    if (share.updatedAt && share.updatedAt > updatedAt) return;
    await db
      .update(shares)
      .set({ ...position, updatedAt })
      .where(isShare(key));
    await announceShare(change, key);
  });
}

export async function endShares({ db, notify }: Change, which: SQL | undefined) {
  const ended = await db
    .delete(shares)
    .where(which)
    .returning({ conversationId: shares.conversationId, userId: shares.userId });
  for (const key of ended) notify(await viewersOf(db, key), 'location.ended', key);
}

/** Emits one event per member, where `endShares` would emit one per member for each share. */
export async function endAllShares({ db, notify }: Change, conversationId: string) {
  await db.delete(shares).where(eq(shares.conversationId, conversationId));
  notify(await getMemberIds(db, conversationId), 'location.cleared', { conversationId });
}

/** Whichever server deletes a share is the one that announces its end. */
export async function endExpiredShares(services: Services) {
  for (const share of await services.db.select().from(shares).where(hasExpired())) {
    if (services.tasks.isStopping()) return;
    await commit(services, (change) => endShares(change, and(isShare(share), hasExpired())));
  }
}
