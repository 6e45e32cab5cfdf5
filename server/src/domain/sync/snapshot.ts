import {
  computeConversationChecksum,
  decodeSyncCursors,
  getConversationKey,
  type Conversation,
  type SyncRequest,
  type SyncResponse,
} from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { messages } from '../../db/schema';
import { isAnyOf } from '../../db/sql';
import type { QueryContext } from '../../services';
import { listConversationViews } from '../conversationView';
import { toMessage } from '../messageView';
import { getBlockedIds } from '../relations';
import { listDeletions, type DeletionCursor } from './listDeletions';
import { selectMessages } from './selectMessages';
import { findMissedClips, type Backlog } from './missedClips';

async function listSentMessages(
  { db, urlSigner }: QueryContext,
  userId: string,
  clientIds: string[],
) {
  if (!clientIds.length) return [];
  const rows = await selectMessages(
    db,
    and(eq(messages.senderId, userId), isAnyOf(messages.clientId, clientIds)),
  );
  return rows.map(({ message, sender }) => toMessage(message, sender, urlSigner));
}

/** `context.db` must be a REPEATABLE READ transaction, so that all queries see the same commits. */
export async function buildSyncResponse(
  context: QueryContext,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const cursors = new Map(decodeSyncCursors(request.cursors).map((cursor) => [cursor.key, cursor]));
  const [views, blockedIds, sentMessages] = await Promise.all([
    listConversationViews(context, userId),
    getBlockedIds(context.db, userId),
    listSentMessages(context, userId, request.pendingClientIds),
  ]);
  const currentKeys = new Set(views.map(({ id }) => getConversationKey(id)));

  function hasChanged(view: Conversation) {
    const cursor = cursors.get(getConversationKey(view.id));
    return cursor?.seq !== view.lastSeq || cursor.checksum !== computeConversationChecksum(view);
  }

  function getBacklog({ id, joinedSeq, lastSeq, muted }: Conversation): Backlog[] {
    const cursorSeq = cursors.get(getConversationKey(id))?.seq ?? 0;
    const afterSeq = Math.max(cursorSeq, joinedSeq);
    if (request.isFirstSync || afterSeq >= lastSeq) return [];
    const isRequested = request.autoplay === 'all' || request.autoplay.includes(id);
    return [{ conversationId: id, afterSeq, shouldAutoplay: isRequested && !muted }];
  }

  function getOutdatedDeletionCursor({ id, deletionRevision }: Conversation): DeletionCursor[] {
    const cursor = cursors.get(getConversationKey(id));
    const afterRevision = cursor?.deletionRevision ?? 0;
    // A client without a cursor has no messages to delete.
    return cursor && afterRevision < deletionRevision
      ? [{ conversationId: id, afterRevision }]
      : [];
  }

  const [{ clips, missedClips }, deletions] = await Promise.all([
    findMissedClips(context, userId, views.flatMap(getBacklog)),
    listDeletions(context.db, views.flatMap(getOutdatedDeletionCursor)),
  ]);
  return {
    conversations: views.filter(hasChanged),
    goneKeys: [...cursors.keys()].filter((key) => !currentKeys.has(key)),
    blockedIds,
    clips,
    missedClips,
    deletions,
    sentMessages,
  };
}
