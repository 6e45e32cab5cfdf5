import { AccountPatch } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema';
import { getAccount } from '../../domain/accounts';
import { runInTransaction, lockUsers } from '../../domain/transaction';
import { emitProfileToContacts } from '../../domain/contacts/contactList';
import { createAvatarImage, replaceAvatar } from '../../domain/media/avatars';
import { deleteSlots } from '../../domain/media/slots';
import { emitProfileChange } from '../../domain/profileChanges';
import { assignPushToken } from '../../domain/sessions';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const patchAccount = createAuthenticatedHandler(
  { body: AccountPatch },
  async ({ body, principal }, services) => {
    const { avatarKey, pushToken, hasAcceptedRules, ...profile } = body;
    const { userId, sessionId } = principal;
    const avatar = avatarKey ? await createAvatarImage(services, userId, avatarKey) : null;

    const unusedSlots = await runInTransaction(services, async (transaction) => {
      const { db } = transaction;
      await lockUsers(transaction, userId);
      if (Object.keys(profile).length)
        await db.update(users).set(profile).where(eq(users.id, userId));
      if (hasAcceptedRules)
        await db.update(users).set({ hasAcceptedRules }).where(eq(users.id, userId));
      if (pushToken !== undefined) await assignPushToken(db, sessionId, pushToken);
      return avatarKey === undefined ? [] : replaceAvatar(db, userId, avatar);
    });
    services.tasks.run(deleteSlots(services, unusedSlots));

    const account = await getAccount(services, principal);
    services.notify([userId], 'account', account);
    if (Object.keys(profile).length || avatarKey !== undefined) {
      await emitProfileChange(services, account);
      await emitProfileToContacts(services, userId);
    }
    return account;
  },
);
