import { commit } from '../../domain/change';
import { requireMember } from '../../domain/guard';
import { endShares, isShare } from '../../domain/shares';
import { handler, IdParams } from '../../middleware/handler';

export const stopShare = handler({ params: IdParams }, ({ params, caller }, services) =>
  commit(services, async (change) => {
    const { membership } = await requireMember(change.db, params.id, caller.userId);
    await endShares(change, isShare(membership));
  }),
);
