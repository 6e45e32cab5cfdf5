import { getAccount } from '../../domain/accounts';
import { previewOf } from '../../domain/discovery/listings';
import { handler, IdParams } from '../../middleware/handler';

export const previewGroup = handler({ params: IdParams }, async ({ params, caller }, services) =>
  previewOf(services.db, await getAccount(services, caller), params.id),
);
