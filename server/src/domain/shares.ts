import {
  MINUTE,
  ApiError,
  type AccountShare,
  type LocationShare,
  type LocationUpdate,
} from '@farhail/protocol';
import { and, eq, gt, isNull, lte, not, or, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { memberships, sessions, shares, users, type ShareRow } from '../db/schema';
import type { QueryContext, Services } from '../services';
import { runInTransaction, lockUsers, type TransactionContext } from './transaction';
import { lockConversation, requireSender } from './memberAccess';
import { profileColumns, toPublicProfile } from './profiles';
import { eitherHasBlocked } from './relations';
import { createUnauthorizedError, type Principal } from './sessions';

type ShareKey = Pick<ShareRow, 'conversationId' | 'userId'>;

export const isShare = ({ conversationId, userId }: ShareKey) =>
  and(eq(shares.conversationId, conversationId), eq(shares.userId, userId));

export const isShareLive = () => gt(shares.expiresAt, new Date());
const hasExpired = (now: Date | SQLWrapper = new Date()) => lte(shares.expiresAt, now);

/** Returns the live shares that match `condition` in conversations of `viewerId`, except across a block. */
export async function getVisibleShares(
  { db, urlSigner }: QueryContext,
  viewerId: string,
  condition: SQL | undefined,
): Promise<LocationShare[]> {
  const rows = await db
    .select({ share: shares, person: profileColumns })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .innerJoin(memberships, eq(memberships.conversationId, shares.conversationId))
    .where(
      and(
        condition,
        isShareLive(),
        eq(memberships.userId, viewerId),
        not(eitherHasBlocked(viewerId, shares.userId)),
      ),
    );
  return rows.map(({ share: { sessionId, updatedAt, expiresAt, ...share }, person }) => ({
    ...share,
    person: toPublicProfile(person, urlSigner),
    updatedAt: updatedAt?.toISOString() ?? null,
    expiresAt: expiresAt.toISOString(),
  }));
}

const selectAccountShares = prepareQuery((db, userId, now) =>
  db
    .select()
    .from(shares)
    .where(and(eq(shares.userId, userId), gt(shares.expiresAt, now))),
);

/** Returns the live shares of all of the caller's phones. */
export async function getAccountShares(
  db: Database,
  principal: Principal,
): Promise<AccountShare[]> {
  const rows = await selectAccountShares(db, principal.userId, new Date());
  return rows.map(({ conversationId, expiresAt, sessionId }) => ({
    conversationId,
    expiresAt: expiresAt.toISOString(),
    isCurrentSession: sessionId === principal.sessionId,
  }));
}

const createShareEndedError = () =>
  new ApiError('share_ended', 'You are no longer sharing your location here.');

/** A repeat updates `expiresAt`, and moves the share to the caller's session. */
export async function upsertShare(
  transaction: TransactionContext,
  { userId, sessionId }: Principal,
  conversationId: string,
  minutes: number,
) {
  const { db } = transaction;
  await lockUsers(transaction, userId);
  await lockConversation(db, conversationId);
  await requireSender(db, conversationId, userId);
  const [session] = await db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) throw createUnauthorizedError();

  const key = { conversationId, userId };
  await endShares(transaction, and(isShare(key), hasExpired()));
  const updatedColumns = { sessionId, expiresAt: new Date(Date.now() + minutes * MINUTE) };
  await db
    .insert(shares)
    .values({ ...key, ...updatedColumns })
    .onConflictDoUpdate({ target: [shares.conversationId, shares.userId], set: updatedColumns });
  const [share] = await getVisibleShares(transaction, userId, isShare(key));
  if (!share) throw createShareEndedError();
  transaction.notify([userId], 'location.started', { conversationId });
  return share;
}

/** Locks only the share's row, so that fixes never delay a clip. Open maps read it from there. */
export async function recordFix(
  { db }: Services,
  { userId, sessionId }: Principal,
  { conversationId, ageMs, ...position }: LocationUpdate,
) {
  const updatedAt = new Date(Date.now() - ageMs);
  const isCallersShare = and(
    isShare({ conversationId, userId }),
    eq(shares.sessionId, sessionId),
    isShareLive(),
  );
  const isNewestFix = or(isNull(shares.updatedAt), lte(shares.updatedAt, updatedAt));
  const { rowCount } = await db
    .update(shares)
    .set({ ...position, updatedAt })
    .where(and(isCallersShare, isNewestFix));
  if (rowCount || (await db.$count(shares, isCallersShare))) return;
  await requireSender(db, conversationId, userId);
  throw createShareEndedError();
}

export async function endShares({ db, notify }: TransactionContext, condition: SQL | undefined) {
  const endedShares = await db
    .delete(shares)
    .where(condition)
    .returning({ conversationId: shares.conversationId, userId: shares.userId });
  for (const key of endedShares) notify([key.userId], 'location.ended', key);
}

/** Ends every share of a group that turns public, with an event that tells each sharer why. */
export async function endAllShares({ db, notify }: TransactionContext, conversationId: string) {
  const endedShares = await db
    .delete(shares)
    .where(eq(shares.conversationId, conversationId))
    .returning({ userId: shares.userId });
  const sharerIds = endedShares.map(({ userId }) => userId);
  notify(sharerIds, 'location.cleared', { conversationId });
}

const selectExpiredShares = prepareQuery((db, now) =>
  db.select().from(shares).where(hasExpired(now)),
);

/** Whichever server deletes a share emits its `location.ended`. */
export async function endExpiredShares(services: Services) {
  for (const share of await selectExpiredShares(services.db, new Date())) {
    if (services.tasks.isStopping()) return;
    await runInTransaction(services, (transaction) =>
      endShares(transaction, and(isShare(share), hasExpired())),
    );
  }
}
