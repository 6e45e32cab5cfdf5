import type { ClientSession } from '@farhail/core';
import { isVisible, type ClipReceipts, type Message } from '@farhail/protocol';
import type { QueryClient } from '@tanstack/react-query';

export const RECEIPT_KEYS = {
  preview: (messageId: string) => ['receipts', messageId, 'preview'],
  list: (messageId: string) => ['receipts', messageId, 'list'],
};

/** Events from two servers can arrive out of order. */
const isOutdated = (received: ClipReceipts, cached: ClipReceipts) =>
  received.recipientCount === cached.recipientCount && received.heardCount < cached.heardCount;

/** Keeps cached receipts current until the returned function is called. */
export function subscribeToReceipts(
  queryClient: QueryClient,
  { userId, connection, conversationStore }: ClientSession,
) {
  /** Nobody has heard a clip that was just delivered, so its preview needs no request. */
  function seedPreview({ id, conversationId }: Message) {
    const conversation = conversationStore.find(conversationId);
    if (!conversation) return;
    const initial = { heardCount: 0, recipientCount: conversation.memberCount - 1, items: [] };
    queryClient.setQueryData<ClipReceipts>(RECEIPT_KEYS.preview(id), (cached) => cached ?? initial);
  }

  async function applyReceipts(messageId: string, receipts: ClipReceipts) {
    // A response that is still in flight may predate the event.
    await queryClient.cancelQueries({ queryKey: ['receipts', messageId] });
    queryClient.setQueryData<ClipReceipts>(RECEIPT_KEYS.preview(messageId), (cached) =>
      cached && isOutdated(receipts, cached) ? cached : receipts,
    );
    await queryClient.invalidateQueries({ queryKey: RECEIPT_KEYS.list(messageId) });
  }

  const subscriptions = [
    connection.on('message', (entry) => {
      if (isVisible(entry) && entry.kind === 'voice' && entry.senderId === userId)
        seedPreview(entry);
    }),
    connection.on(
      'receipts',
      ({ messageId, ...receipts }) => void applyReceipts(messageId, receipts),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
