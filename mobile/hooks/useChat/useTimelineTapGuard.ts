import { SECOND } from '@farhail/protocol';
import { useDebounce } from 'use-debounce';
import { isJoinRow, type ChatRow } from '../../utils/chatRows';
import { useTapGuard } from '../useTapGuard';

/** Messages that arrive at most this far apart form one burst. */
export const BURST_GAP_MS = 3 * SECOND;

const getRowStatus = (row: ChatRow) => (isJoinRow(row) ? 'sent' : row.message.status);

/**
 * Returns whether `rows` have just appeared or moved. Only the first message of a burst counts, so
 * that a busy chat stays tappable. A change among the failed messages always counts, because Retry
 * sends without a confirmation.
 */
export function useTimelineTapGuard(rows: ChatRow[], isScrolledBack: boolean): boolean {
  const newestSentKey = rows.findLast((row) => getRowStatus(row) === 'sent')?.key;
  const [keyBeforeBurst] = useDebounce(newestSentKey, BURST_GAP_MS);
  const isInBurst = newestSentKey !== keyBeforeBurst;
  const hasBurstJustStarted = useTapGuard(isInBurst) && isInBurst;

  const failedCount = rows.filter((row) => getRowStatus(row) === 'failed').length;
  const hasFailedCountJustChanged = useTapGuard(failedCount, { onMount: true });

  return hasFailedCountJustChanged || (hasBurstJustStarted && !isScrolledBack);
}
