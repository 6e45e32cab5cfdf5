import { createHash, randomBytes } from 'node:crypto';
import { ApiError, SECOND, SESSION_IDLE_TIMEOUT_MS } from '@farhail/protocol';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { deletedAccountTokens, sessions } from '../db/schema';
import { isAnyOf } from '../db/sql';

/** The authenticated user and session of a request. */
export interface Principal {
  userId: string;
  sessionId: string;
}

export const createUnauthorizedError = () => new ApiError('unauthorized', 'Sign in to continue.');

const createAccountDeletedError = () =>
  ApiError.from({
    code: 'unauthorized',
    message: 'This account was deleted.',
    accountDeleted: true,
  });

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export const parseBearerToken = (header: string | undefined) =>
  /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];

export async function openSession(
  db: Database,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ userId, deviceName, tokenHash: hashToken(token) });
  return token;
}

const isLastUseOlderThan = (interval: string) =>
  lt(sessions.lastUsedAt, sql`now() - ${interval}::interval`);

/** Requires both `now` and the database clock to agree, so that one wrong clock ends no session. */
export const isSessionExpired = (now: number) =>
  and(
    lt(sessions.lastUsedAt, new Date(now - SESSION_IDLE_TIMEOUT_MS)),
    isLastUseOlderThan(`${SESSION_IDLE_TIMEOUT_MS / SECOND} seconds`),
  );

/**
 * Updates `lastUsedAt` at most twice an hour. The cleanup calls it for connected sessions, so their
 * requests never wait for this write.
 */
export async function recordSessionUse(db: Database, sessionIds: string[]) {
  const outdatedIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isAnyOf(sessions.id, sessionIds), isLastUseOlderThan('30 minutes')))
    .for('no key update', { skipLocked: true });
  await db
    .update(sessions)
    .set({ lastUsedAt: sql`now()` })
    .where(inArray(sessions.id, outdatedIds));
}

const selectPrincipal = prepareQuery((db, tokenHash) =>
  db
    .select({
      principal: { userId: sessions.userId, sessionId: sessions.id },
      isLastUseOutdated: isLastUseOlderThan('1 hour'),
    })
    .from(sessions)
    .where(eq(sessions.tokenHash, tokenHash)),
);

export async function requirePrincipal(db: Database, token: unknown): Promise<Principal> {
  if (typeof token !== 'string') throw createUnauthorizedError();
  const tokenHash = hashToken(token);
  const [session] = await selectPrincipal(db, tokenHash);
  if (session?.isLastUseOutdated) await recordSessionUse(db, [session.principal.sessionId]);
  if (session) return session.principal;
  const matchCount = await db.$count(
    deletedAccountTokens,
    eq(deletedAccountTokens.tokenHash, tokenHash),
  );
  throw matchCount > 0 ? createAccountDeletedError() : createUnauthorizedError();
}

/** Makes `requirePrincipal` report the deletion for each token of `userId` once its sessions are gone. */
export async function recordDeletedAccountTokens(tx: Database, userId: string) {
  const tokenHashes = tx
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  await tx.insert(deletedAccountTokens).select(tokenHashes);
}

export async function findExistingSessionIds(
  db: Database,
  sessionIds: string[],
): Promise<Set<string>> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(isAnyOf(sessions.id, sessionIds));
  return new Set(rows.map(({ id }) => id));
}

/** A push token identifies one device, so `pushToken` is removed from any other session. */
export async function assignPushToken(tx: Database, sessionId: string, pushToken: string | null) {
  if (pushToken)
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
  await tx.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
}
