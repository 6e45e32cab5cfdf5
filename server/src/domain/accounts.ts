import { USER_CODE, type Account } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { sessions, users } from '../db/schema';
import type { QueryContext } from '../services';
import { generateCode } from './generateCode';
import { toAccount } from './profiles';
import { createUnauthorizedError, type Principal } from './sessions';

export async function findOrInsertUser(db: Database, email: string) {
  // Repeats only if the random code is already taken, or the account is being deleted.
  for (;;) {
    await db
      .insert(users)
      .values({ email, userCode: generateCode(USER_CODE.length) })
      .onConflictDoNothing();
    const [user] = await db.select().from(users).where(eq(users.email, email)).for('key share');
    if (user) return user;
  }
}

const selectSessionUser = prepareQuery((db, sessionId) =>
  db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId)),
);

/** Throws `unauthorized` if the session no longer exists. */
export async function getAccount(
  { db, urlSigner }: QueryContext,
  { sessionId }: Principal,
): Promise<Account> {
  const [row] = await selectSessionUser(db, sessionId);
  if (!row) throw createUnauthorizedError();
  return toAccount(row.user, urlSigner);
}
