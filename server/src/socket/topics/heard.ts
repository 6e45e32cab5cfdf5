import { HeardRequest, RECEIPTS } from '@farhail/protocol';
import { messages } from '../../db/schema';
import { isAnyOf } from '../../db/sql';
import { listClipReceipts } from '../../domain/heard/clipReceipts';
import { storeHeardClips, type HeardReport } from '../../domain/heard/heardClips';
import type { Services } from '../../services';
import { createHeardBatcher, type HeardBatcher } from '../heardBatcher';
import { createEventHandler, type Topic } from '../topic';

const batchers = new WeakMap<Services, HeardBatcher>();

async function storeAndEmitReceipts({ db, notify }: Services, reports: HeardReport[]) {
  const { messageIds, multiSessionClips } = await storeHeardClips(db, reports);
  if (!messageIds.length) return;
  for (const { userId, ...clips } of multiSessionClips) notify([userId], 'heard', clips);

  const isChanged = isAnyOf(messages.id, messageIds);
  const changedClips = await listClipReceipts(db, isChanged, RECEIPTS.previewItemCount);
  for (const { messageId, senderId, receipts } of changedClips)
    if (senderId) notify([senderId], 'receipts', { messageId, ...receipts });
}

function getBatcher(services: Services): HeardBatcher {
  const batcher =
    batchers.get(services) ??
    createHeardBatcher((reports) => storeAndEmitReceipts(services, reports));
  batchers.set(services, batcher);
  return batcher;
}

export const heardTopic: Topic = {
  events: {
    heard: createEventHandler(
      { schema: HeardRequest },
      ({ messageIds }, { principal }, services) => {
        const addToBatch = getBatcher(services);
        return addToBatch({ userId: principal.userId, messageIds });
      },
    ),
  },
};
