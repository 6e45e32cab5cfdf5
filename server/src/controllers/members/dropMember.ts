import { mayRemove, Refusal } from '@farhail/protocol';
import { removals } from '../../db/schema';
import { commit, type Change } from '../../domain/change';
import { roleOf } from '../../domain/groups/roles';
import { lockGroup, release } from '../../domain/groups/roster';
import type { Standing } from '../../domain/guard';
import { handler } from '../../middleware/handler';
import { isOneself, MemberParams } from './memberParams';

async function leave(change: Change, { conversation, membership }: Standing) {
  if (membership.role === 'owner')
    throw new Refusal(
      'owner_must_transfer',
      'Make someone else the owner before you leave, or delete the group.',
    );
  await release(change, conversation, membership.userId, 'left');
}

async function expel(change: Change, { conversation, membership }: Standing, userId: string) {
  if (!mayRemove(membership.role, await roleOf(change, conversation.id, userId)))
    throw new Refusal('forbidden', 'You cannot remove this member.');
  await change.db.insert(removals).values({ conversationId: conversation.id, userId });
  await release(change, conversation, userId, 'removed');
}

export const dropMember = handler(
  { params: MemberParams },
  ({ params: { id, userId }, caller }, services) =>
    commit(services, async (change) => {
      const standing = await lockGroup(change, id, caller.userId);
      await (isOneself(userId, caller) ? leave(change, standing) : expel(change, standing, userId));
    }),
);
