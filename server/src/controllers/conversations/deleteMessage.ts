import { ApiError, canRemoveGroupMember, Id } from '@farhail/protocol';
import { and, eq, gte } from 'drizzle-orm';
import { memberships, messages } from '../../db/schema';
import { isMembership, requireMember } from '../../domain/memberAccess';
import { deleteMessagesWhere } from '../../domain/messageDeletion';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const deleteMessage = createAuthenticatedHandler(
  { params: IdParams.extend({ messageId: Id }) },
  async ({ params: { id, messageId }, principal }, services) => {
    const { membership, firstSeq } = await requireMember(services.db, id, principal.userId);
    const isTarget = eq(messages.id, messageId);
    const [message] = await services.db
      .select({ senderId: messages.senderId, senderRole: memberships.role })
      .from(messages)
      .leftJoin(memberships, isMembership(id, messages.senderId))
      .where(and(isTarget, eq(messages.conversationId, id), gte(messages.seq, firstSeq)));
    if (!message) throw new ApiError('not_found', 'This message is no longer available.');

    const isOwn = message.senderId === principal.userId;
    if (!isOwn && !canRemoveGroupMember(membership.role, message.senderRole ?? undefined))
      throw new ApiError('forbidden', 'You cannot delete this message.');
    await deleteMessagesWhere(services, id, isTarget);
  },
);
