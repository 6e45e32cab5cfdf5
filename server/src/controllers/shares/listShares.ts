import type { LocationShare, Page } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import { shares } from '../../db/schema';
import { requireMember } from '../../domain/memberAccess';
import { getVisibleShares } from '../../domain/shares';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const listShares = createAuthenticatedHandler(
  { params: IdParams },
  async ({ params: { id }, principal: { userId } }, services): Promise<Page<LocationShare>> => {
    await requireMember(services.db, id, userId);
    return {
      items: await getVisibleShares(services, userId, eq(shares.conversationId, id)),
      next: null,
    };
  },
);
