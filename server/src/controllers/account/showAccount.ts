import { getAccount } from '../../domain/accounts';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const showAccount = createAuthenticatedHandler({}, ({ principal }, services) =>
  getAccount(services, principal),
);
