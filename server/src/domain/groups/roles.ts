import { canEditGroup, ApiError, type Role } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import { memberships, users, type ConversationRow } from '../../db/schema';
import { theRow } from '../../db/sql';
import type { Change } from '../change';
import { emitConversationViews } from '../conversationView';
import { isMembership } from '../guard';
import { revokeJoinCodeCreatedBy } from './joinCodes';
import { createOwnerNotice } from './ownerNotice';
import { emitMemberChanges, lockGroup, updateConversationRow } from './roster';

export async function lockOwnGroup(change: Change, groupId: string, userId: string) {
  const { conversation, membership } = await lockGroup(change, groupId, userId);
  if (!canEditGroup(membership.role))
    throw new ApiError('forbidden', 'Only the owner can change or delete this group.');
  return conversation;
}

export async function getMemberRole(
  { db }: Change,
  groupId: string,
  userId: string,
): Promise<Role> {
  const [member] = await db.select().from(memberships).where(isMembership(groupId, userId));
  if (!member) throw new ApiError('not_found', 'That person is no longer in this group.');
  return member.role;
}

/** Notifies the new owner, and clears the previous owner's notice, which may say that they own it. */
async function moveOwnerNotice(
  { db }: Change,
  groupId: string,
  previousOwnerId: string,
  newOwnerId: string,
) {
  const previousOwner = theRow(await db.select().from(users).where(eq(users.id, previousOwnerId)));
  await db.update(memberships).set({ notice: null }).where(isMembership(groupId, previousOwnerId));
  await db
    .update(memberships)
    .set({ notice: createOwnerNotice(previousOwner.displayName), invitedBy: previousOwnerId })
    .where(isMembership(groupId, newOwnerId));
}

/** Sets the `role` of `userId` in a locked group. A replaced owner becomes an admin. */
export async function assignRole(
  change: Change,
  { id, ownerId }: ConversationRow,
  userId: string,
  role: Role,
) {
  const newRoles = new Map([[userId, role]]);
  if (role === 'owner' && ownerId) {
    newRoles.set(ownerId, 'admin');
    await moveOwnerNotice(change, id, ownerId, userId);
  }
  for (const [memberId, newRole] of newRoles)
    await change.db.update(memberships).set({ role: newRole }).where(isMembership(id, memberId));
  if (role === 'member') await revokeJoinCodeCreatedBy(change.db, id, userId);
  await updateConversationRow(change, id, { ownerId: role === 'owner' ? userId : ownerId });
  await emitConversationViews(change, id, [...newRoles.keys()]);
  await emitMemberChanges(change, id, [...newRoles.keys()]);
}
