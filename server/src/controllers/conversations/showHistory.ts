import { HistoryQuery } from '@farhail/protocol';
import { requireMember } from '../../domain/memberAccess';
import { getHistoryPage } from '../../domain/history';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const showHistory = createAuthenticatedHandler(
  { params: IdParams, query: HistoryQuery },
  async ({ params, query, principal }, services) =>
    getHistoryPage(services, await requireMember(services.db, params.id, principal.userId), query),
);
