import { eraseAccount } from '../../domain/accountDeletion';
import { runInTransaction } from '../../domain/transaction';
import { swapAvatar } from '../../domain/media/avatars';
import { eraseSlots } from '../../domain/media/slots';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const deleteAccount = createAuthenticatedHandler(
  {},
  async ({ principal: { userId } }, services) => {
    const avatarSlots = await runInTransaction(services, async (transaction) => {
      const unused = await swapAvatar(transaction.db, userId, null);
      await eraseAccount(transaction, userId);
      transaction.disconnectSockets({ userId });
      return unused;
    });
    services.tasks.run(eraseSlots(services, avatarSlots));
  },
);
