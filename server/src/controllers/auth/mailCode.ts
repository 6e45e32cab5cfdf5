import { ApiError, CodeRequest } from '@farhail/protocol';
import { generateSignInCode, storeSignInCode } from '../../domain/signInCodes';
import { isDependencyError, DependencyError } from '../../errors';
import type { Rate } from '../../limits';
import { createSignInMail } from '../../mail/signInMail';
import { createPublicHandler } from '../../middleware/handler';

interface Quota {
  rate: Rate;
  key: string;
}

/** One network address can use only part of a mailbox's quota, so it cannot lock the owner out. */
const listMailboxQuotas = (email: string, clientAddress: string): Quota[] => [
  { rate: 'dailyCodesPerEmailAndAddress', key: `${email} ${clientAddress}` },
  { rate: 'codesPerEmailAndAddress', key: `${email} ${clientAddress}` },
  { rate: 'dailyCodesPerEmail', key: email },
  { rate: 'codesPerEmail', key: email },
];

export const mailCode = createPublicHandler(
  { body: CodeRequest, rate: 'codesPerAddress' },
  async ({ body: { email }, clientAddress }, { db, sign, limiter, mailer }) => {
    const countedQuotas: Quota[] = [];
    try {
      for (const quota of listMailboxQuotas(email, clientAddress)) {
        // The limiter also counts a use that it rejects.
        countedQuotas.push(quota);
        await limiter.consumeQuota(quota.rate, quota.key);
      }
      const code = generateSignInCode();
      await mailer.send(createSignInMail(email, code)).catch((error: unknown) => {
        throw error instanceof ApiError ? error : new DependencyError('mail server', error);
      });
      await storeSignInCode(db, sign, { email, code, clientAddress });
    } catch (error) {
      // Only a usable code counts against the mailbox, and an outage counts against nobody.
      if (isDependencyError(error))
        countedQuotas.push({ rate: 'codesPerAddress', key: clientAddress });
      for (const { rate, key } of countedQuotas) await limiter.refund(rate, key);
      throw error;
    }
  },
);
