import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from '@farhail/protocol';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { signInCodes } from '../db/schema';
import type { Sign } from './links';

export const randomCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');

/** The code takes the place of any earlier one for this address. */
export async function keepCode(db: Database, sign: Sign, email: string, code: string) {
  const fresh = {
    codeHash: sign('code', email, code),
    tries: 0,
    expiresAt: new Date(Date.now() + SIGN_IN_CODE.ttlMs),
  };
  await db.delete(signInCodes).where(eq(signInCodes.email, email));
  await db.insert(signInCodes).values({ email, ...fresh });
}

/** Counts a try, and uses the code up if it is right. The row's lock makes parallel tries take turns. */
export async function redeemCode(
  tx: Database,
  sign: Sign,
  email: string,
  code: string,
): Promise<boolean> {
  const isTheirs = eq(signInCodes.email, email);
  const [issued] = await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        isTheirs,
        lt(signInCodes.tries, SIGN_IN_CODE.maxTries),
        gt(signInCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  if (issued?.codeHash !== sign('code', email, code)) return false;
  await tx.delete(signInCodes).where(isTheirs);
  return true;
}
