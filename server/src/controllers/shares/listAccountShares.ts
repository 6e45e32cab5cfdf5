import type { AccountShare, Page } from '@farhail/protocol';
import { getAccountShares } from '../../domain/shares';
import { handler } from '../../middleware/handler';

export const listAccountShares = handler(
  {},
  async ({ caller }, { db }): Promise<Page<AccountShare>> => ({
    items: await getAccountShares(db, caller),
    next: null,
  }),
);
