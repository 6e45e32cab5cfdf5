import { GroupQuery } from '@farhail/protocol';
import { getAccount } from '../../domain/accounts';
import { pageOfGroups } from '../../domain/discovery/finding';
import { handler } from '../../middleware/handler';

export const findGroups = handler(
  { query: GroupQuery, rate: 'searches' },
  async ({ query, caller }, services) =>
    pageOfGroups(services.db, await getAccount(services, caller), query),
);
