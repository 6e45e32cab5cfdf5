import { UploadChunk, Receipt, SlotDiscard } from '@farhail/protocol';
import { discardSlot } from '../../domain/media/slots';
import { resetPushThrottle } from '../../push/pushAlerts';
import { createEventHandler, type Topic } from '../topic';

export const clipTopic: Topic = {
  events: {
    piece: createEventHandler({ schema: UploadChunk, rate: null }, (chunk, { chunkAssembler }) =>
      chunkAssembler.add(chunk),
    ),

    discard: createEventHandler(
      { schema: SlotDiscard },
      ({ mediaKey }, { chunkAssembler, principal }, services) => {
        chunkAssembler.drop(mediaKey);
        return discardSlot(services, mediaKey, principal.userId);
      },
    ),

    received: createEventHandler(
      { schema: Receipt, rate: null },
      ({ messageId }, { receipts, principal }, services) =>
        receipts.confirm(messageId, performance.now()) &&
        resetPushThrottle(services, principal.sessionId),
    ),
  },

  afterDisconnect: async ({ chunkAssembler }) => chunkAssembler.dropAll(),
};
