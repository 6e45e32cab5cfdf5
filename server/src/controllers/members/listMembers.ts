import type { Member, Page } from '@farhail/protocol';
import { listConversationMembers } from '../../domain/groups/memberList';
import { requireMember } from '../../domain/memberAccess';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const listMembers = createAuthenticatedHandler(
  { params: IdParams },
  async ({ params, principal }, services): Promise<Page<Member>> => {
    await requireMember(services.db, params.id, principal.userId);
    // Before the query, so that a change is either in the reply or sent as an event.
    services.subscribeToMemberList(principal, params.id);
    return { items: await listConversationMembers(services, params.id), next: null };
  },
);
