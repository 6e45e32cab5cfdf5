import { ApiError, SignInRequest, type Session } from '@farhail/protocol';
import { findOrRegister } from '../../domain/accounts';
import { toAccount } from '../../domain/people';
import { openSession } from '../../domain/sessions';
import { redeemCode } from '../../domain/signInCodes';
import { openHandler } from '../../middleware/handler';

export const signIn = openHandler(
  { body: SignInRequest, rate: 'signInsPerAddress' },
  async ({ email, code }, { transact, sign, links }): Promise<Session> => {
    const session = await transact(async (tx) => {
      // A wrong try is committed too, or it would not count.
      if (!(await redeemCode(tx, sign, email, code))) return null;
      const user = await findOrRegister(tx, email);
      return { token: await openSession(tx, user.id), user: toAccount(user, links) };
    });
    if (!session)
      throw new ApiError(
        'wrong_code',
        'That code is wrong or has expired. Check it, or ask for a new one.',
      );
    return session;
  },
);
