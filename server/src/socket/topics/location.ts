import { LocationUpdate, SECOND } from '@farhail/protocol';
import { endExpiredShares, getAccountShares, recordFix } from '../../domain/shares';
import { createEventHandler, type Topic } from '../topic';

export const locationTopic: Topic = {
  events: {
    // One serial queue keeps the fixes in order. Clips use the other queue.
    'location.update': createEventHandler(
      { schema: LocationUpdate, queue: 'speaking' },
      (update, { principal }, services) => recordFix(services, principal, update),
    ),
  },

  afterStart: (services) => services.tasks.repeat(SECOND, () => endExpiredShares(services)),

  async afterWelcome({ principal, socket }, { db }) {
    for (const { conversationId, isCurrentSession } of await getAccountShares(db, principal))
      if (!isCurrentSession) socket.emit('location.started', { conversationId });
  },
};
