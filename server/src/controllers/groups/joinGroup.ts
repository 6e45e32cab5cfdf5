import { ApiError } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { removals } from '../../db/schema';
import { commit, lockPeople } from '../../domain/change';
import { emitOwnConversationView } from '../../domain/conversationView';
import { insertMemberships } from '../../domain/groups/roster';
import { lockConversation, requireMember } from '../../domain/guard';
import { handler, IdParams } from '../../middleware/handler';

export const joinGroup = handler(
  { params: IdParams },
  ({ params: { id }, caller: { userId } }, services) =>
    commit(services, async (change) => {
      const { db } = change;
      await lockPeople(change, userId);
      const group = await lockConversation(db, id);
      if (!group.isPublic) await requireMember(db, id, userId);
      if (
        await db.$count(removals, and(eq(removals.conversationId, id), eq(removals.userId, userId)))
      )
        throw new ApiError(
          'removed',
          'You were removed from this group, and need an invitation to come back.',
        );
      await insertMemberships(change, group, [userId], { firstSeq: group.publicFromSeq });
      return emitOwnConversationView(change, id, userId);
    }),
);
