import { LocationUpdate, SECOND } from '@farhail/protocol';
import { endExpiredShares, getAccountShares, recordFix } from '../../domain/shares';
import { listener, type Topic } from '../topic';

export const locationTopic: Topic = {
  events: {
    // Fixes that arrive together keep their order, in the lane that holds up no clip.
    'location.update': listener(
      { schema: LocationUpdate, lane: 'speaking' },
      (update, { caller }, services) => recordFix(services, caller, update),
    ),
  },

  afterStart: (services) => services.tasks.repeat(SECOND, () => endExpiredShares(services)),

  async afterWelcome({ caller, socket }, { db }) {
    for (const { conversationId, isCurrentSession } of await getAccountShares(db, caller))
      if (!isCurrentSession) socket.emit('location.started', { conversationId });
  },
};
