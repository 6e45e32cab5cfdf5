import { ApiError, Id, ReceiptsQuery, type ClipReceipts } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { messages } from '../../db/schema';
import { requireMember } from '../../domain/memberAccess';
import { listClipReceipts } from '../../domain/heard/clipReceipts';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const showReceipts = createAuthenticatedHandler(
  { params: IdParams.extend({ messageId: Id }), query: ReceiptsQuery },
  async ({ params, query, principal }, { db }): Promise<ClipReceipts> => {
    await requireMember(db, params.id, principal.userId);
    const isOwnMessage = and(
      eq(messages.id, params.messageId),
      eq(messages.conversationId, params.id),
      eq(messages.senderId, principal.userId),
    );
    const [clip] = await listClipReceipts(db, isOwnMessage, query.limit);
    if (!clip) throw new ApiError('not_found', 'You can see who heard only your own recent clips.');
    return clip.receipts;
  },
);
