import { canChangeRole, MemberPatch, ApiError, type Role } from '@farhail/protocol';
import { memberships } from '../../db/schema';
import { runInTransaction, type TransactionContext } from '../../domain/transaction';
import { emitOwnConversationView } from '../../domain/conversationView';
import { assignRole, getMemberRole } from '../../domain/groups/roles';
import {
  isMembership,
  lockConversation,
  requireMember,
  type MemberAccess,
} from '../../domain/memberAccess';
import { createAuthenticatedHandler } from '../../middleware/handler';
import { isOwnUserId, MemberParams } from './memberParams';

async function changeRole(
  transaction: TransactionContext,
  { conversation, membership }: MemberAccess,
  userId: string,
  role: Role,
) {
  const currentRole = await getMemberRole(transaction, conversation.id, userId);
  if (!canChangeRole(membership.role, currentRole, role))
    throw new ApiError(
      'forbidden',
      currentRole === role ? 'They already have that role.' : 'You cannot give them that role.',
    );
  await assignRole(transaction, conversation, userId, role);
}

export const patchMember = createAuthenticatedHandler(
  { params: MemberParams, body: MemberPatch },
  ({ params: { id, userId }, body: { role, ...ownFields }, principal }, services) =>
    runInTransaction(services, async (transaction) => {
      const { db } = transaction;
      await lockConversation(db, id);
      const memberAccess = await requireMember(db, id, principal.userId);
      const isOwn = isOwnUserId(userId, principal);
      if (Object.keys(ownFields).length) {
        if (!isOwn) throw new ApiError('forbidden', 'You can change this only for yourself.');
        await db.update(memberships).set(ownFields).where(isMembership(id, principal.userId));
      }
      if (role)
        await changeRole(transaction, memberAccess, isOwn ? principal.userId : userId, role);
      return emitOwnConversationView(transaction, id, principal.userId);
    }),
);
