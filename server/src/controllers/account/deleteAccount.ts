import { deleteAccountData } from '../../domain/accountDeletion';
import { runInTransaction } from '../../domain/transaction';
import { replaceAvatar } from '../../domain/media/avatars';
import { deleteSlots } from '../../domain/media/slots';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const deleteAccount = createAuthenticatedHandler(
  {},
  async ({ principal: { userId } }, services) => {
    const avatarSlots = await runInTransaction(services, async (transaction) => {
      const unusedSlots = await replaceAvatar(transaction.db, userId, null);
      await deleteAccountData(transaction, userId);
      transaction.disconnectSockets({ userId });
      return unusedSlots;
    });
    services.tasks.run(deleteSlots(services, avatarSlots));
  },
);
