import { HistoryQuery } from '@farhail/protocol';
import { requireMember } from '../../domain/guard';
import { getHistoryPage } from '../../domain/history';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const showHistory = createAuthenticatedHandler(
  { params: IdParams, query: HistoryQuery },
  async ({ params, query, caller }, services) =>
    getHistoryPage(services, await requireMember(services.db, params.id, caller.userId), query),
);
