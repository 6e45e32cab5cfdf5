import { foldForSearch, type GroupPatch } from '@farhail/protocol';
import { and, eq, ne } from 'drizzle-orm';
import { memberships, type ConversationRow } from '../../db/schema';
import type { Change } from '../change';
import { emitConversationViews } from '../conversationView';
import { searchKeyOf } from '../discovery/searchKey';
import { tagSetsOf } from '../discovery/tagSets';
import { endAllShares } from '../shares';
import { revise } from './roster';

/** The columns for these details, with those that search derives from them. */
export function columnsFor({ name, description, tags, isPublic }: GroupPatch) {
  return {
    name,
    searchName: name && foldForSearch(name),
    searchKey: name && searchKeyOf(name),
    description: description === '' ? null : description,
    tags,
    tagSets: tags && tagSetsOf(tags),
    isPublic,
  };
}

/** Edits a locked group. If that opens it to strangers, all from before stays among its members. */
export async function editDetails(change: Change, group: ConversationRow, patch: GroupPatch) {
  const { id, lastSeq } = group;
  const columns = columnsFor({ isPublic: group.isPublic, ...patch });
  if (group.isPublic || !patch.isPublic) return revise(change, id, columns);

  await endAllShares(change, id);
  await revise(change, id, { ...columns, publicFromSeq: lastSeq + 1 });
  const told = await change.db
    .update(memberships)
    .set({ notice: { kind: 'madePublic', at: new Date().toISOString() } })
    .where(and(eq(memberships.conversationId, id), ne(memberships.role, 'owner')))
    .returning({ userId: memberships.userId });
  await emitConversationViews(
    change,
    id,
    told.map(({ userId }) => userId),
  );
}
