import { getAccount } from '../../domain/accounts';
import { getGroupPreview } from '../../domain/discovery/listings';
import { handler, IdParams } from '../../middleware/handler';

export const previewGroup = handler({ params: IdParams }, async ({ params, caller }, services) =>
  getGroupPreview(services.db, await getAccount(services, caller), params.id),
);
