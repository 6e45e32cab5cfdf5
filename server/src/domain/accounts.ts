import { USER_CODE, type Account } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { sessions, users } from '../db/schema';
import type { QueryContext } from '../services';
import { generateCode } from './generateCode';
import { toAccount } from './people';
import { createUnauthorizedError, type Principal } from './sessions';

export async function findOrRegister(db: Database, email: string) {
  // A second round is needed only if the random code is someone else's, or the account is just going.
  for (;;) {
    await db
      .insert(users)
      .values({ email, userCode: generateCode(USER_CODE.length) })
      .onConflictDoNothing();
    const [user] = await db.select().from(users).where(eq(users.email, email)).for('key share');
    if (user) return user;
  }
}

const selectSignedIn = prepareQuery((db, sessionId) =>
  db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId)),
);

/** Refuses if the caller has signed out in the meantime. */
export async function getAccount(
  { db, urlSigner }: QueryContext,
  { sessionId }: Principal,
): Promise<Account> {
  const [row] = await selectSignedIn(db, sessionId);
  if (!row) throw createUnauthorizedError();
  return toAccount(row.user, urlSigner);
}
