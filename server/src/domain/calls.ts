import { randomUUID } from 'node:crypto';
import {
  CALL_RING_MS,
  ApiError,
  type CallReply,
  type Notice,
  type QuickCall,
} from '@farhail/protocol';
import { and, eq, gt, isNotNull, lte, or, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { calls, memberships, users, type CallRow } from '../db/schema';
import { theRow } from '../db/sql';
import type { QueryContext, Services } from '../services';
import { getMemberIds } from './recipients';
import { commit, type Change } from './change';
import { emitOwnConversationView } from './conversationView';
import { isMembership, lockConversation, requireSender } from './guard';
import type { Links } from './links';
import { personColumns, toPerson } from './people';

const OUTCOMES = { answer: 'answered', decline: 'declined', cancel: 'missed' } as const;
type Outcome = (typeof OUTCOMES)[CallReply['action']];

const isRinging = eq(calls.state, 'ringing');
const isCallIn = (conversationId: string) => eq(calls.conversationId, conversationId);
const hasRungOut = () => and(isRinging, lte(calls.expiresAt, new Date()));
export const isCallWith = (userId: string | SQLWrapper) =>
  or(eq(calls.callerId, userId), eq(calls.calleeId, userId));

function selectCalls(db: Database, which: SQL | undefined) {
  const { id, conversationId, state, expiresAt } = calls;
  return db
    .select({ id, conversationId, state, expiresAt, caller: personColumns })
    .from(calls)
    .innerJoin(users, eq(users.id, calls.callerId))
    .where(which);
}

const toCall = (row: Awaited<ReturnType<typeof selectCalls>>[number], links: Links): QuickCall => ({
  ...row,
  caller: toPerson(row.caller, links),
  expiresAt: row.expiresAt.toISOString(),
});

const selectRinging = prepared((db, userId, now) =>
  selectCalls(db, and(isCallWith(userId), isRinging, gt(calls.expiresAt, now))),
);

export const ringingCallsOf = async ({ db, links }: QueryContext, userId: string) =>
  (await selectRinging(db, userId, new Date())).map((row) => toCall(row, links));

const callIn = async ({ db, links }: QueryContext, conversationId: string) =>
  toCall(theRow(await selectCalls(db, isCallIn(conversationId))), links);

async function announceCall(change: Change, { conversationId, callerId, calleeId }: CallRow) {
  const call = await callIn(change, conversationId);
  change.notify([callerId, calleeId], 'call', call);
  return call;
}

async function setNotice(
  change: Change,
  conversationId: string,
  userId: string,
  notice: Notice | null,
) {
  const isNews = notice ? undefined : isNotNull(memberships.notice);
  const { rowCount } = await change.db
    .update(memberships)
    .set({ notice })
    .where(and(isMembership(conversationId, userId), isNews));
  if (rowCount) await emitOwnConversationView(change, conversationId, userId);
}

/** Sets `state` on the ringing calls that match `condition`, emits it, and returns those calls. */
async function stopRinging(change: Change, condition: SQL | undefined, state: Outcome) {
  const endedCalls = await change.db
    .update(calls)
    .set({ state })
    .where(and(condition, isRinging))
    .returning();
  for (const call of endedCalls) await announceCall(change, call);
  return endedCalls;
}

/** Ends the ringing calls that match `condition`. Their conversations must be locked. */
export async function endCalls(
  change: Change,
  condition: SQL | undefined,
  state: Outcome = 'missed',
) {
  // Answering or declining clears an earlier missed call, as calling back does.
  const notice: Notice | null =
    state === 'missed' ? { kind: 'missedCall', at: new Date().toISOString() } : null;
  for (const call of await stopRinging(change, condition, state))
    await setNotice(change, call.conversationId, call.calleeId, notice);
}

/** Ends the call of a locked direct conversation and clears its missed calls. Emits no views. */
export async function clearCalls(change: Change, conversationId: string) {
  await stopRinging(change, isCallIn(conversationId), 'missed');
  await change.db
    .update(memberships)
    .set({ notice: null })
    .where(eq(memberships.conversationId, conversationId));
}

/** Locks a direct conversation, and gives its latest call as it stands now. */
async function lockLine(change: Change, conversationId: string, userId: string) {
  const { db } = change;
  const { type } = await lockConversation(db, conversationId);
  await requireSender(db, conversationId, userId);
  if (type !== 'direct') throw new ApiError('forbidden', 'Calls are between two contacts.');
  await endCalls(change, and(isCallIn(conversationId), hasRungOut()));
  const [latest] = await db.select().from(calls).where(isCallIn(conversationId));
  return latest;
}

/** Calling someone who is calling you answers them. Calling again while it rings changes nothing. */
export async function placeCall(change: Change, conversationId: string, callerId: string) {
  const { db } = change;
  const latest = await lockLine(change, conversationId, callerId);
  if (latest?.state === 'ringing') {
    if (latest.calleeId === callerId) await endCalls(change, isCallIn(conversationId), 'answered');
    return { call: await callIn(change, conversationId) };
  }

  const calleeId = theRow((await getMemberIds(db, conversationId)).filter((id) => id !== callerId));
  const expiresAt = new Date(Date.now() + CALL_RING_MS);
  const row: CallRow = {
    id: randomUUID(),
    conversationId,
    callerId,
    calleeId,
    state: 'ringing',
    expiresAt,
  };
  await db.insert(calls).values(row).onConflictDoUpdate({ target: calls.conversationId, set: row });
  await setNotice(change, conversationId, callerId, null);
  return { call: await announceCall(change, row), rungId: calleeId };
}

/** A reply that comes too late is harmless, except that a call that is over cannot be answered. */
export async function settleCall(
  change: Change,
  conversationId: string,
  userId: string,
  { action }: CallReply,
) {
  const latest = await lockLine(change, conversationId, userId);
  if (!latest) throw new ApiError('not_found', 'Nobody is calling.');
  if (userId !== (action === 'cancel' ? latest.callerId : latest.calleeId))
    throw new ApiError('forbidden', `Only the other person can ${action} this call.`);
  await endCalls(change, isCallIn(conversationId), OUTCOMES[action]);
  const call = await callIn(change, conversationId);
  if (action === 'answer' && call.state !== 'answered')
    throw new ApiError('conflict', 'This call has ended.');
  return call;
}

/** The deadline is in the database, so a call rings out whichever server placed it. */
export async function endRungOutCalls(services: Services) {
  for (const { conversationId } of await services.db.select().from(calls).where(hasRungOut()))
    await commit(services, async (change) => {
      await lockConversation(change.db, conversationId);
      await endCalls(change, and(isCallIn(conversationId), hasRungOut()));
    });
}
