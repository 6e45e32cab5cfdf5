import type { AccountShare, Page } from '@farhail/protocol';
import { getAccountShares } from '../../domain/shares';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const listAccountShares = createAuthenticatedHandler(
  {},
  async ({ caller }, { db }): Promise<Page<AccountShare>> => ({
    items: await getAccountShares(db, caller),
    next: null,
  }),
);
