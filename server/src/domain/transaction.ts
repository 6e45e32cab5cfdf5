import { users } from '../db/schema';
import { isAnyOf } from '../db/sql';
import type { Services } from '../services';
import { createUnauthorizedError } from './sessions';

/** The services inside a transaction: `db` is that transaction, and events wait for its commit. */
export type TransactionContext = Services;

/** Runs `callback` in a transaction. Its events are computed under its locks and emitted after the commit. */
export async function runInTransaction<Result>(
  services: Services,
  callback: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const pendingEmits: (() => void)[] = [];
  const notify: TransactionContext['notify'] = (userIds, name, ...args) =>
    void pendingEmits.push(() => services.notify(userIds, name, ...args));
  const notifyMemberListSubscribers: TransactionContext['notifyMemberListSubscribers'] = (
    ...args
  ) => void pendingEmits.push(() => services.notifyMemberListSubscribers(...args));
  const pendingDisconnects: (() => void)[] = [];
  const disconnectSockets: TransactionContext['disconnectSockets'] = (target) =>
    void pendingDisconnects.push(() => services.disconnectSockets(target));
  try {
    const result = await services.transact((db) =>
      callback({ ...services, db, notify, notifyMemberListSubscribers, disconnectSockets }),
    );
    pendingEmits.forEach((emitEvent) => emitEvent());
    return result;
  } finally {
    // A COMMIT whose reply was lost may have succeeded. If it did not, the clients reconnect.
    pendingDisconnects.forEach((disconnect) => disconnect());
  }
}

/**
 * Locks the user rows and returns the ids that exist. Call it before locking any conversation, in every
 * transaction that creates or deletes a relation between users or deletes an account.
 */
export async function lockUsers(
  { db }: TransactionContext,
  callerId: string,
  otherIds: string[] = [],
) {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, [callerId, ...otherIds]))
    .orderBy(users.id)
    .for('no key update');
  const existingIds = new Set(rows.map(({ id }) => id));
  if (!existingIds.has(callerId)) throw createUnauthorizedError();
  return existingIds;
}
