import { ApiError, SignInRequest, type Session } from '@farhail/protocol';
import { findOrInsertUser } from '../../domain/accounts';
import { toAccount } from '../../domain/profiles';
import { openSession } from '../../domain/sessions';
import { redeemSignInCode, type CodeRejection } from '../../domain/signInCodes';
import { createPublicHandler } from '../../middleware/handler';

const REJECTION_MESSAGES: Record<CodeRejection, string> = {
  wrongOrExpired: 'That code is wrong or has expired. Check it, or ask for a new one.',
  tooManyTries: 'Too many wrong codes. Ask for a new one.',
};

export const signIn = createPublicHandler(
  { body: SignInRequest, rate: 'signInsPerAddress' },
  async ({ body: { email, code, deviceName }, clientAddress }, services): Promise<Session> => {
    const { transact, sign, urlSigner, supportEmail } = services;
    const result = await transact(async (tx): Promise<Session | { rejection: CodeRejection }> => {
      const status = await redeemSignInCode(tx, sign, { email, code, clientAddress });
      // Throwing here would roll back the count of wrong tries.
      if (status !== 'accepted') return { rejection: status };
      const user = await findOrInsertUser(tx, email);
      if (user.suspensionReason)
        throw new ApiError(
          'forbidden',
          `This account is suspended.\n${user.suspensionReason}\nTo appeal, write to ${supportEmail}.`,
        );
      return {
        token: await openSession(tx, user.id, deviceName),
        user: toAccount(user, urlSigner),
      };
    });
    if ('rejection' in result)
      throw new ApiError('wrong_code', REJECTION_MESSAGES[result.rejection]);
    return result;
  },
);
