import { CodeRequest, ApiError } from '@farhail/protocol';
import { keepCode, randomCode } from '../../domain/signInCodes';
import { Outage } from '../../faults';
import { signInMail } from '../../mail/signInMail';
import { openHandler } from '../../middleware/handler';

const RATES = ['codesPerEmail', 'dailyCodesPerEmail'] as const;

export const mailCode = openHandler(
  { body: CodeRequest, rate: 'codesPerAddress' },
  async ({ email }, { db, sign, limiter, mailer }) => {
    for (const rate of RATES) await limiter.spend(rate, email);
    const code = randomCode();
    await mailer.send(signInMail(email, code)).catch(async (error: unknown) => {
      // A code that was never sent neither counts nor replaces the last one.
      for (const rate of RATES) await limiter.refund(rate, email);
      throw error instanceof ApiError ? error : new Outage('mail server', error);
    });
    await keepCode(db, sign, email, code);
  },
);
