import { ApiError, type GroupPatch } from '@farhail/protocol';
import { and, eq, ne } from 'drizzle-orm';
import { memberships, type ConversationRow } from '../../db/schema';
import type { TransactionContext } from '../transaction';
import { emitConversationViews } from '../conversationView';
import { updateSearchColumns } from '../discovery/searchColumns';
import { endAllShares } from '../shares';
import { updateConversationRow } from './conversationRows';

/** Returns the column values for `details`. Empty optional text is stored as null. */
export function toDetailColumns({ description, area, ...details }: GroupPatch) {
  return {
    ...details,
    description: description === '' ? null : description,
    area: area === '' ? null : area,
  };
}

/** Edits a locked group. If it turns public, earlier messages stay visible only to its members. */
export async function updateGroupDetails(
  transaction: TransactionContext,
  group: ConversationRow,
  patch: GroupPatch,
) {
  const { id, lastSeq } = group;
  if (patch.isPublic && group.isForcedPrivate)
    throw new ApiError(
      'forbidden',
      `Support has made this group private. To make it public, write to ${transaction.supportEmail}.`,
    );
  await updateSearchColumns(transaction.db, [{ ...group, ...patch }]);
  const columns = toDetailColumns({ isPublic: group.isPublic, ...patch });
  if (group.isPublic || !patch.isPublic) return updateConversationRow(transaction, id, columns);

  await endAllShares(transaction, id);
  await updateConversationRow(transaction, id, { ...columns, publicFromSeq: lastSeq + 1 });
  const notifiedMembers = await transaction.db
    .update(memberships)
    .set({ notice: { kind: 'madePublic', at: new Date().toISOString() } })
    .where(and(eq(memberships.conversationId, id), ne(memberships.role, 'owner')))
    .returning({ userId: memberships.userId });
  await emitConversationViews(
    transaction,
    id,
    notifiedMembers.map(({ userId }) => userId),
  );
}
