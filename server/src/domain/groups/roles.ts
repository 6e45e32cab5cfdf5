import { canEditGroup, ApiError, type Role } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import { memberships, users, type ConversationRow } from '../../db/schema';
import { getOnlyRow } from '../../db/sql';
import type { TransactionContext } from '../transaction';
import { emitConversationViews } from '../conversationView';
import { isMembership } from '../memberAccess';
import { revokeJoinCodeCreatedBy } from './joinCodes';
import { createOwnerNotice } from './ownerNotice';
import { lockGroup, updateConversationRow } from './conversationRows';
import { emitMemberChanges } from './memberList';

export async function lockOwnGroup(
  transaction: TransactionContext,
  groupId: string,
  userId: string,
) {
  const { conversation, membership } = await lockGroup(transaction, groupId, userId);
  if (!canEditGroup(membership.role))
    throw new ApiError('forbidden', 'Only the owner can change or delete this group.');
  return conversation;
}

export async function getMemberRole(
  { db }: TransactionContext,
  groupId: string,
  userId: string,
): Promise<Role> {
  const [member] = await db.select().from(memberships).where(isMembership(groupId, userId));
  if (!member) throw new ApiError('not_found', 'That person is no longer in this group.');
  return member.role;
}

/** Notifies the new owner, and clears the previous owner's notice, which may say that they own it. */
async function moveOwnerNotice(
  { db }: TransactionContext,
  groupId: string,
  previousOwnerId: string,
  newOwnerId: string,
) {
  const previousOwner = getOnlyRow(
    await db.select().from(users).where(eq(users.id, previousOwnerId)),
  );
  await db.update(memberships).set({ notice: null }).where(isMembership(groupId, previousOwnerId));
  await db
    .update(memberships)
    .set({ notice: createOwnerNotice(previousOwner.displayName), invitedBy: previousOwnerId })
    .where(isMembership(groupId, newOwnerId));
}

/** Sets the `role` of `userId` in a locked group. A replaced owner becomes an admin. */
export async function assignRole(
  transaction: TransactionContext,
  { id, ownerId }: ConversationRow,
  userId: string,
  role: Role,
) {
  const newRoles = new Map([[userId, role]]);
  if (role === 'owner' && ownerId) {
    newRoles.set(ownerId, 'admin');
    await moveOwnerNotice(transaction, id, ownerId, userId);
  }
  for (const [memberId, newRole] of newRoles)
    await transaction.db
      .update(memberships)
      .set({ role: newRole })
      .where(isMembership(id, memberId));
  if (role === 'member') await revokeJoinCodeCreatedBy(transaction.db, id, userId);
  await updateConversationRow(transaction, id, { ownerId: role === 'owner' ? userId : ownerId });
  await emitConversationViews(transaction, id, [...newRoles.keys()]);
  await emitMemberChanges(transaction, id, [...newRoles.keys()]);
}
