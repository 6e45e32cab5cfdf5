import { UploadChunk, Receipt, SlotDiscard } from '@farhail/protocol';
import { discardSlot } from '../../domain/media/slots';
import { resetPushThrottle } from '../../push/pushAlerts';
import { listener, type Topic } from '../topic';

export const clipTopic: Topic = {
  events: {
    piece: listener({ schema: UploadChunk, rate: null }, (piece, { pieces }) => pieces.add(piece)),

    discard: listener({ schema: SlotDiscard }, ({ mediaKey }, { pieces, caller }, services) => {
      pieces.drop(mediaKey);
      return discardSlot(services, mediaKey, caller.userId);
    }),

    received: listener(
      { schema: Receipt, rate: null },
      ({ messageId }, { receipts, caller }, services) =>
        receipts.confirm(messageId, performance.now()) &&
        resetPushThrottle(services, caller.sessionId),
    ),
  },

  afterDisconnect: async ({ pieces }) => pieces.dropAll(),
};
