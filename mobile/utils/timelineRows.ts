import { findGap, type LocalMessage, type SeqRanges } from '@farhail/core';
import { MINUTE } from '@farhail/protocol';
import { isSameDay } from 'date-fns/isSameDay';

const RUN_GAP_MS = 5 * MINUTE;

/** A run is one person's messages in quick succession: named once, with one time under it. */
export interface TimelineRow {
  key: string;
  message: LocalMessage;
  /** The first seq that is missing between the previous row and this one. */
  gapSeq?: number;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

/** Unlike the id, this is the same before and after the server has the message. */
export const getRowKey = ({ senderId, clientId }: LocalMessage): string =>
  `${senderId} ${clientId}`;

const isSameRun = (earlier?: LocalMessage, later?: LocalMessage) =>
  !!earlier &&
  !!later &&
  earlier.senderId === later.senderId &&
  earlier.status === later.status &&
  isSameDay(earlier.createdAt, later.createdAt) &&
  Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < RUN_GAP_MS;

/** False if `timestamp` is the earlier one, as for a failed message, which stays at the end. */
export const startsNewDay = (previousTimestamp: string, timestamp: string): boolean =>
  timestamp > previousTimestamp && !isSameDay(previousTimestamp, timestamp);

/** The history, then what is still in the outbox. `hasOldest` says that nothing older exists. */
export function buildTimelineRows(
  history: LocalMessage[],
  unsent: LocalMessage[],
  hasOldest: boolean,
  loadedRanges: SeqRanges = [],
): TimelineRow[] {
  const sentKeys = new Set(history.map(getRowKey));
  const messages = [...history, ...unsent.filter((message) => !sentKeys.has(getRowKey(message)))];
  const gapSeqs = history.map(({ seq }, index) =>
    findGap(loadedRanges, history[index - 1]?.seq ?? seq, seq),
  );
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      key: getRowKey(message),
      message,
      gapSeq: gapSeqs[index],
      startsDay: previous ? startsNewDay(previous.createdAt, message.createdAt) : hasOldest,
      startsRun: gapSeqs[index] !== undefined || !isSameRun(previous, message),
      endsRun: gapSeqs[index + 1] !== undefined || !isSameRun(message, messages[index + 1]),
    };
  });
}
