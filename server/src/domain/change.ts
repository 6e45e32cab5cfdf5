import { users } from '../db/schema';
import { isAnyOf } from '../db/sql';
import type { Services } from '../services';
import { createUnauthorizedError } from './sessions';

/** The services inside a transaction: `db` is that transaction, and events wait for its commit. */
export type Change = Services;

/** Events are worked out under the change's locks and leave at its commit, so they keep its order. */
export async function commit<Result>(
  services: Services,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const pendingEmits: (() => void)[] = [];
  const notify: Change['notify'] = (userIds, name, ...args) =>
    void pendingEmits.push(() => services.notify(userIds, name, ...args));
  const notifyMemberListSubscribers: Change['notifyMemberListSubscribers'] = (...args) =>
    void pendingEmits.push(() => services.notifyMemberListSubscribers(...args));
  const result = await services.transact((db) =>
    work({ ...services, db, notify, notifyMemberListSubscribers }),
  );
  pendingEmits.forEach((emitEvent) => emitEvent());
  return result;
}

/**
 * Whatever gives people a new tie, or ends one between them, locks them first, before any
 * conversation. Deleting an account does too, and so misses nothing. Returns those who exist.
 */
export async function lockPeople({ db }: Change, callerId: string, otherIds: string[] = []) {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, [callerId, ...otherIds]))
    .orderBy(users.id)
    .for('no key update');
  const found = new Set(rows.map(({ id }) => id));
  if (!found.has(callerId)) throw createUnauthorizedError();
  return found;
}
