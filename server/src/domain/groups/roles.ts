import { canEditGroup, ApiError, type Role } from '@farhail/protocol';
import { memberships, type ConversationRow } from '../../db/schema';
import type { Change } from '../change';
import { emitConversationViews } from '../conversationView';
import { isMembership } from '../guard';
import { lockGroup, revise } from './roster';

export async function lockOwnGroup(change: Change, groupId: string, userId: string) {
  const { conversation, membership } = await lockGroup(change, groupId, userId);
  if (!canEditGroup(membership.role))
    throw new ApiError('forbidden', 'Only the owner can change or delete this group.');
  return conversation;
}

export async function roleOf({ db }: Change, groupId: string, userId: string): Promise<Role> {
  const [member] = await db.select().from(memberships).where(isMembership(groupId, userId));
  if (!member) throw new ApiError('not_found', 'That person is no longer in this group.');
  return member.role;
}

/** Gives a member of a locked group a role. An owner who hands the group over stays as an admin. */
export async function appoint(
  change: Change,
  { id, ownerId }: ConversationRow,
  userId: string,
  role: Role,
) {
  const roles = new Map([[userId, role]]);
  if (role === 'owner' && ownerId) roles.set(ownerId, 'admin');
  for (const [memberId, given] of roles)
    await change.db.update(memberships).set({ role: given }).where(isMembership(id, memberId));
  await revise(change, id, { ownerId: role === 'owner' ? userId : ownerId });
  await emitConversationViews(change, id, [...roles.keys()]);
}
