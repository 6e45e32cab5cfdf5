import { getAccount } from '../../domain/accounts';
import { getGroupPreview } from '../../domain/discovery/listings';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const previewGroup = createAuthenticatedHandler(
  { params: IdParams },
  async ({ params, principal }, services) =>
    getGroupPreview(services.db, await getAccount(services, principal), params.id),
);
