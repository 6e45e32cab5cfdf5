import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from '@farhail/protocol';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { signInCodes } from '../db/schema';
import type { Sign } from './urlSigner';

/** A code's remaining tries are reserved for the address that requested it. */
const MAX_TRIES_FROM_OTHER_ADDRESS = 3;

interface CodeInput {
  email: string;
  code: string;
  clientAddress: string;
}

export type CodeRejection = 'wrongOrExpired' | 'tooManyTries';

export const generateSignInCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');

const computeHashes = (sign: Sign, { email, code, clientAddress }: CodeInput) => ({
  codeHash: sign('code', email, code),
  requesterHash: sign('requester', email, clientAddress),
});

/** Earlier codes for the same `email` stay valid. */
export async function storeSignInCode(db: Database, sign: Sign, input: CodeInput) {
  const row = {
    email: input.email,
    ...computeHashes(sign, input),
    tries: 0,
    expiresAt: new Date(Date.now() + SIGN_IN_CODE.ttlMs),
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: [signInCodes.email, signInCodes.codeHash], set: row });
}

/**
 * Deletes the live code that matches `input.code`. A wrong try counts against every code that it was
 * compared with, so no code faces more than `maxTries` guesses, however many are live.
 */
export async function redeemSignInCode(
  tx: Database,
  sign: Sign,
  input: CodeInput,
): Promise<'accepted' | CodeRejection> {
  const { codeHash, requesterHash } = computeHashes(sign, input);
  const matchesEmail = eq(signInCodes.email, input.email);
  // The row locks serialize concurrent tries.
  const liveCodes = await tx
    .select()
    .from(signInCodes)
    .where(and(matchesEmail, gt(signInCodes.expiresAt, new Date())))
    .orderBy(signInCodes.codeHash)
    .for('update');
  if (!liveCodes.length) return 'wrongOrExpired';

  const candidateHashes = liveCodes
    .filter((row) => {
      const isRequester = row.requesterHash === requesterHash;
      return row.tries < (isRequester ? SIGN_IN_CODE.maxTries : MAX_TRIES_FROM_OTHER_ADDRESS);
    })
    .map((row) => row.codeHash);
  if (!candidateHashes.length) return 'tooManyTries';

  if (candidateHashes.includes(codeHash)) {
    await tx.delete(signInCodes).where(and(matchesEmail, eq(signInCodes.codeHash, codeHash)));
    return 'accepted';
  }
  await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(matchesEmail, inArray(signInCodes.codeHash, candidateHashes)));
  return 'wrongOrExpired';
}
