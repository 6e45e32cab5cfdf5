import { getAccount } from '../../domain/accounts';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const showAccount = createAuthenticatedHandler({}, ({ caller }, services) =>
  getAccount(services, caller),
);
