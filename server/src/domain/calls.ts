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
import { prepareQuery } from '../db/prepareQuery';
import { calls, memberships, users, type CallRow } from '../db/schema';
import { getOnlyRow } from '../db/sql';
import type { QueryContext, Services } from '../services';
import { getMemberIds } from './recipients';
import { runInTransaction, type TransactionContext } from './transaction';
import { emitOwnConversationView } from './conversationView';
import { isMembership, lockConversation, requireSender } from './memberAccess';
import type { UrlSigner } from './urlSigner';
import { profileColumns, toPublicProfile } from './profiles';

const OUTCOMES = { answer: 'answered', decline: 'declined', cancel: 'missed' } as const;
type Outcome = (typeof OUTCOMES)[CallReply['action']];

const isRinging = eq(calls.state, 'ringing');
const isCallInConversation = (conversationId: string) => eq(calls.conversationId, conversationId);
const isExpiredCall = (now: Date | SQLWrapper = new Date()) =>
  and(isRinging, lte(calls.expiresAt, now));
export const isCallWith = (userId: string | SQLWrapper) =>
  or(eq(calls.callerId, userId), eq(calls.calleeId, userId));

function selectCalls(db: Database, condition: SQL | undefined) {
  const { id, conversationId, state, expiresAt } = calls;
  return db
    .select({ id, conversationId, state, expiresAt, caller: profileColumns })
    .from(calls)
    .innerJoin(users, eq(users.id, calls.callerId))
    .where(condition);
}

const toCall = (
  row: Awaited<ReturnType<typeof selectCalls>>[number],
  urlSigner: UrlSigner,
): QuickCall => ({
  ...row,
  caller: toPublicProfile(row.caller, urlSigner),
  expiresAt: row.expiresAt.toISOString(),
});

const selectRingingCalls = prepareQuery((db, userId, now) =>
  selectCalls(db, and(isCallWith(userId), isRinging, gt(calls.expiresAt, now))),
);

export const listRingingCalls = async ({ db, urlSigner }: QueryContext, userId: string) =>
  (await selectRingingCalls(db, userId, new Date())).map((row) => toCall(row, urlSigner));

const getLatestCall = async ({ db, urlSigner }: QueryContext, conversationId: string) =>
  toCall(getOnlyRow(await selectCalls(db, isCallInConversation(conversationId))), urlSigner);

async function emitCall(
  transaction: TransactionContext,
  { conversationId, callerId, calleeId }: CallRow,
) {
  const call = await getLatestCall(transaction, conversationId);
  transaction.notify([callerId, calleeId], 'call', call);
  return call;
}

async function setNotice(
  transaction: TransactionContext,
  conversationId: string,
  userId: string,
  notice: Notice | null,
) {
  const needsUpdate = notice ? undefined : isNotNull(memberships.notice);
  const { rowCount } = await transaction.db
    .update(memberships)
    .set({ notice })
    .where(and(isMembership(conversationId, userId), needsUpdate));
  if (rowCount) await emitOwnConversationView(transaction, conversationId, userId);
}

/** Sets `state` on the ringing calls that match `condition`, emits it, and returns those calls. */
async function stopRinging(
  transaction: TransactionContext,
  condition: SQL | undefined,
  state: Outcome,
) {
  const endedCalls = await transaction.db
    .update(calls)
    .set({ state })
    .where(and(condition, isRinging))
    .returning();
  for (const call of endedCalls) await emitCall(transaction, call);
  return endedCalls;
}

/** Ends the ringing calls that match `condition`. Their conversations must be locked. */
export async function endCalls(
  transaction: TransactionContext,
  condition: SQL | undefined,
  state: Outcome = 'missed',
) {
  // Answering or declining clears an earlier missed call, as calling back does.
  const notice: Notice | null =
    state === 'missed' ? { kind: 'missedCall', at: new Date().toISOString() } : null;
  for (const call of await stopRinging(transaction, condition, state))
    await setNotice(transaction, call.conversationId, call.calleeId, notice);
}

/** Ends the call of a locked direct conversation and clears its missed calls. Emits no views. */
export async function clearCalls(transaction: TransactionContext, conversationId: string) {
  await stopRinging(transaction, isCallInConversation(conversationId), 'missed');
  await transaction.db
    .update(memberships)
    .set({ notice: null })
    .where(eq(memberships.conversationId, conversationId));
}

/** Locks a direct conversation, ends its call if that has expired, and returns its latest call. */
async function lockLatestCall(
  transaction: TransactionContext,
  conversationId: string,
  userId: string,
) {
  const { db } = transaction;
  const { type } = await lockConversation(db, conversationId);
  await requireSender(db, conversationId, userId);
  if (type !== 'direct') throw new ApiError('forbidden', 'Calls are between two contacts.');
  await endCalls(transaction, and(isCallInConversation(conversationId), isExpiredCall()));
  const [latestCall] = await db.select().from(calls).where(isCallInConversation(conversationId));
  return latestCall;
}

/** Answers a ringing call to `callerId`, if there is one. Idempotent while their own call rings. */
export async function placeCall(
  transaction: TransactionContext,
  conversationId: string,
  callerId: string,
) {
  const { db } = transaction;
  const latestCall = await lockLatestCall(transaction, conversationId, callerId);
  if (latestCall?.state === 'ringing') {
    if (latestCall.calleeId === callerId)
      await endCalls(transaction, isCallInConversation(conversationId), 'answered');
    return { call: await getLatestCall(transaction, conversationId) };
  }

  const calleeId = getOnlyRow(
    (await getMemberIds(db, conversationId)).filter((id) => id !== callerId),
  );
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
  await setNotice(transaction, conversationId, callerId, null);
  return { call: await emitCall(transaction, row), newCalleeId: calleeId };
}

/** For a call that has ended unanswered, `answer` throws `conflict` and other actions do nothing. */
export async function applyCallReply(
  transaction: TransactionContext,
  conversationId: string,
  userId: string,
  { action }: CallReply,
) {
  const latestCall = await lockLatestCall(transaction, conversationId, userId);
  if (!latestCall) throw new ApiError('not_found', 'Nobody is calling.');
  if (userId !== (action === 'cancel' ? latestCall.callerId : latestCall.calleeId))
    throw new ApiError('forbidden', `Only the other person can ${action} this call.`);
  await endCalls(transaction, isCallInConversation(conversationId), OUTCOMES[action]);
  const call = await getLatestCall(transaction, conversationId);
  if (action === 'answer' && call.state !== 'answered')
    throw new ApiError('conflict', 'This call has ended.');
  return call;
}

const selectExpiredCalls = prepareQuery((db, now) =>
  db.select({ conversationId: calls.conversationId }).from(calls).where(isExpiredCall(now)),
);

/** `expiresAt` is stored in the database, so any server can end any expired call. */
export async function endExpiredCalls(services: Services) {
  for (const { conversationId } of await selectExpiredCalls(services.db, new Date()))
    await runInTransaction(services, async (transaction) => {
      await lockConversation(transaction.db, conversationId);
      await endCalls(transaction, and(isCallInConversation(conversationId), isExpiredCall()));
    });
}
