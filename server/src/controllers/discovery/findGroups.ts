import { GroupQuery } from '@farhail/protocol';
import { z } from 'zod';
import { accountOf } from '../../domain/accounts';
import { pageOfGroups } from '../../domain/discovery/finding';
import { handler } from '../../middleware/handler';

export const findGroups = handler(
  { query: GroupQuery.extend({ cursor: z.string().max(600).optional() }), rate: 'searches' },
  async ({ query, caller }, services) =>
    pageOfGroups(services.db, await accountOf(services, caller), query),
);
