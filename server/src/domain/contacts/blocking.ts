import { ApiError } from '@farhail/protocol';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { blocks, contacts, memberships, messages, shares } from '../../db/schema';
import { lockPeople, type Change } from '../change';
import { blockedIdsOf, isContactRowOf } from '../relations';
import { sharesSeenBy } from '../shares';
import { isListedFor } from './contactList';
import { cutTie } from './ties';

const isBlock = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

export const isBlocking = async (db: Database, blockerId: string, blockedId: string) =>
  (await db.$count(blocks, isBlock(blockerId, blockedId))) > 0;

/** The pins that each of two people sees of the other. */
async function pinsBetween(change: Change, one: string, other: string) {
  // A fix that is on its way goes out first, or it would bring a hidden pin back.
  await change.db
    .select()
    .from(shares)
    .where(inArray(shares.userId, [one, other]))
    .for('share');
  const seenBy = async (viewerId: string, sharerId: string) =>
    (await sharesSeenBy(change, viewerId, eq(shares.userId, sharerId))).map((share) => ({
      viewerId,
      share,
    }));
  return [...(await seenBy(one, other)), ...(await seenBy(other, one))];
}

async function announceBlocks({ db, notify }: Change, blockerId: string) {
  notify([blockerId], 'blocks.changed', { blockedIds: await blockedIdsOf(db, blockerId) });
}

/** To the blocked person this looks like a removed contact, a declined request or a stopped share. */
export async function imposeBlock(change: Change, blockerId: string, blockedId: string) {
  const { db, notify } = change;
  if (blockedId === blockerId) throw new ApiError('invalid', 'You cannot block yourself.');
  const existing = await lockPeople(change, blockerId, [blockedId]);
  if (!existing.has(blockedId)) throw new ApiError('not_found', 'This account no longer exists.');

  const [tie] = await db
    .select()
    .from(contacts)
    .where(and(isContactRowOf(blockerId, blockedId), isListedFor(blockerId)));
  if (tie) await cutTie(change, tie);
  for (const { viewerId, share } of await pinsBetween(change, blockerId, blockedId))
    notify([viewerId], 'location.ended', {
      conversationId: share.conversationId,
      userId: share.userId,
    });
  await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
  await announceBlocks(change, blockerId);
}

/** Adds the messages that were sent during `block` to the blocker's `blockedSeqs`. */
async function excludeFromUnread({ db }: Change, block: typeof blocks.$inferSelect) {
  const sent = db
    .select({
      conversationId: messages.conversationId,
      seqs: sql`array_agg(${messages.seq})`.as('seqs'),
    })
    .from(messages)
    .where(and(eq(messages.senderId, block.blockedId), gte(messages.createdAt, block.createdAt)))
    .groupBy(messages.conversationId)
    .as('sent');
  const { blockedSeqs, readSeq, userId, conversationId } = memberships;
  await db
    .update(memberships)
    .set({
      blockedSeqs: sql`array(select seq from unnest(${blockedSeqs} || ${sent.seqs}) seq where seq > ${readSeq})`,
    })
    .from(sent)
    .where(and(eq(userId, block.blockerId), eq(conversationId, sent.conversationId)));
}

export async function liftBlock(change: Change, blockerId: string, blockedId: string) {
  const existingIds = await lockPeople(change, blockerId, [blockedId]);
  // A block against a deleted account is permanent.
  if (!existingIds.has(blockedId)) return;
  const [block] = await change.db.delete(blocks).where(isBlock(blockerId, blockedId)).returning();
  if (!block) return;
  await excludeFromUnread(change, block);
  await announceBlocks(change, blockerId);
  for (const { viewerId, share } of await pinsBetween(change, blockerId, blockedId))
    change.notify([viewerId], 'location', share);
}
