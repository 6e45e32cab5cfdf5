import { SECOND } from '@farhail/protocol';
import { gt, max } from 'drizzle-orm';
import { prepareQuery } from '../db/prepareQuery';
import { operatorActions } from '../db/schema';
import { getOnlyRow } from '../db/sql';
import { getMemberIds } from '../domain/recipients';
import type { Services } from '../services';
import { disconnectEndedSessions } from './disconnectEndedSessions';

const POLL_INTERVAL_MS = SECOND;

const selectActionsAfter = prepareQuery((db, actionId) =>
  db
    .select()
    .from(operatorActions)
    .where(gt(operatorActions.id, actionId))
    .orderBy(operatorActions.id),
);

async function applyAction(services: Services, action: typeof operatorActions.$inferSelect) {
  services.revokedMediaKeys.addKeys(action.revokedMediaKeys);
  await disconnectEndedSessions(services);
  if (!action.conversationId) return;
  const memberIds = await getMemberIds(services.db, action.conversationId);
  for (const { socket } of memberIds.flatMap(services.connections.getByUser)) socket.emit('resync');
}

/** Applies each later operator action to this server's sockets. It needs no Redis. */
export async function pollOperatorActions(services: Services) {
  const { db, tasks } = services;
  const { newestId } = getOnlyRow(
    await db.select({ newestId: max(operatorActions.id) }).from(operatorActions),
  );
  let lastAppliedId = newestId ?? 0;

  tasks.repeat(POLL_INTERVAL_MS, async () => {
    for (const action of await selectActionsAfter(db, lastAppliedId)) {
      await applyAction(services, action);
      lastAppliedId = action.id;
    }
  });
}
