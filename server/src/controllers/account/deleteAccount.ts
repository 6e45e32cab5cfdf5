import { eraseAccount } from '../../domain/accountDeletion';
import { commit } from '../../domain/change';
import { swapAvatar } from '../../domain/media/avatars';
import { eraseSlots } from '../../domain/media/slots';
import { handler } from '../../middleware/handler';

export const deleteAccount = handler({}, async ({ caller: { userId } }, services) => {
  const avatarSlots = await commit(services, async (change) => {
    const unused = await swapAvatar(change.db, userId, null);
    await eraseAccount(change, userId);
    return unused;
  });
  services.disconnectSockets({ userId });
  services.tasks.run(eraseSlots(services, avatarSlots));
});
