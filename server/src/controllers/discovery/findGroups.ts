import { GroupQuery } from '@farhail/protocol';
import { getAccount } from '../../domain/accounts';
import { findGroupPage } from '../../domain/discovery/groupSearch';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const findGroups = createAuthenticatedHandler(
  { query: GroupQuery, rate: 'searches' },
  async ({ query, principal }, services) =>
    findGroupPage(services.db, await getAccount(services, principal), query),
);
