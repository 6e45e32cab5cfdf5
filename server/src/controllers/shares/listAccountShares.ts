import type { AccountShare, Page } from '@farhail/protocol';
import { getAccountShares } from '../../domain/shares';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const listAccountShares = createAuthenticatedHandler(
  {},
  async ({ principal }, { db }): Promise<Page<AccountShare>> => ({
    items: await getAccountShares(db, principal),
    next: null,
  }),
);
