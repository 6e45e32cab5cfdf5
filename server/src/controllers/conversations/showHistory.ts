import { HistoryQuery } from '@farhail/protocol';
import { requireMember } from '../../domain/guard';
import { historyPage } from '../../domain/history';
import { handler, IdParams } from '../../middleware/handler';

export const showHistory = handler(
  { params: IdParams, query: HistoryQuery },
  async ({ params, query, caller }, services) =>
    historyPage(services, await requireMember(services.db, params.id, caller.userId), query),
);
