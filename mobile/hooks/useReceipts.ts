import type { OwnClip } from '@farhail/core';
import { MINUTE, RECEIPTS, type ClipReceipts } from '@farhail/protocol';
import { useQuery } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { RECEIPT_KEYS } from '../utils/receiptQueries';
import { useServerNow } from './useServerNow';

// Events carry new listeners, so only a change of members makes a preview stale.
const PREVIEW_STALE_MS = 5 * MINUTE;

/** The counts and the first listeners. Undefined until loaded, and once the receipts have expired. */
export function useReceiptPreview({
  id,
  conversationId,
  createdAt,
}: OwnClip): ClipReceipts | undefined {
  const { api } = useClientSession();
  const hasExpired = useServerNow() - Date.parse(createdAt) >= RECEIPTS.ttlMs;
  const { data } = useQuery({
    queryKey: RECEIPT_KEYS.preview(id),
    queryFn: () => api.getReceipts(conversationId, id, RECEIPTS.previewItemCount),
    staleTime: PREVIEW_STALE_MS,
    enabled: !hasExpired,
  });
  return hasExpired ? undefined : data;
}

/** The query for all recipients of a clip. */
export function useReceiptList({ id, conversationId }: OwnClip) {
  const { api } = useClientSession();
  return useQuery({
    queryKey: RECEIPT_KEYS.list(id),
    queryFn: () => api.getReceipts(conversationId, id),
  });
}
