import { Id, Message, Seq } from '@farhail/protocol';
import { z } from 'zod';
import { hasSeq } from './seqRanges';

/** This phone's progress in one conversation. */
const CursorState = z.object({
  /** Every seq up to this one has been processed. */
  cursor: Seq,
  /** Covers the clips of others that have not played to their end, and no other clips. */
  unheard: z.array(z.tuple([Seq, Seq])),
  /** The number of clips skipped by the queue's limit that Chat has not shown yet. */
  overflowed: z.int(),
  /** The lowest seq among those clips. */
  firstSkippedSeq: Seq.optional(),
});
export type CursorState = z.infer<typeof CursorState>;

export interface QueueState {
  /** False until the first sync, which starts every cursor at `lastSeq`. */
  hasSynced: boolean;
  /** By conversation id. */
  cursorStates: Record<string, CursorState>;
  /** The clip that has started and not ended. No other clip plays before it. */
  startedClip: Message | null;
  /** In play order. */
  waiting: Message[];
}

export const QueueRecord = z.discriminatedUnion('type', [
  z.object({ type: z.literal('synced') }),
  CursorState.extend({ type: z.literal('mark'), conversationId: Id }),
  z.object({ type: z.literal('clip'), state: z.enum(['playing', 'queued']), message: Message }),
]);
type QueueRecord = z.infer<typeof QueueRecord>;

export function toRecords({
  hasSynced,
  cursorStates,
  startedClip,
  waiting,
}: QueueState): QueueRecord[] {
  const records: QueueRecord[] = hasSynced ? [{ type: 'synced' }] : [];
  for (const [conversationId, cursorState] of Object.entries(cursorStates))
    records.push({ type: 'mark', conversationId, ...cursorState });
  if (startedClip) records.push({ type: 'clip', state: 'playing', message: startedClip });
  for (const message of waiting) records.push({ type: 'clip', state: 'queued', message });
  return records;
}

export function fromRecords(records: QueueRecord[]): QueueState {
  const state: QueueState = {
    hasSynced: records.length > 0,
    cursorStates: {},
    startedClip: null,
    waiting: [],
  };
  for (const record of records) {
    if (record.type === 'mark')
      state.cursorStates[record.conversationId] = CursorState.parse(record);
    if (record.type !== 'clip') continue;
    if (record.state === 'playing') state.startedClip = record.message;
    else state.waiting.push(record.message);
  }
  return state;
}

/** Returns every queued clip in play order. */
export const listQueuedClips = ({ startedClip, waiting }: QueueState): Message[] =>
  startedClip ? [startedClip, ...waiting] : waiting;

export function isUnheard(
  { cursorStates }: QueueState,
  { conversationId, seq }: Pick<Message, 'conversationId' | 'seq'>,
): boolean {
  return hasSeq(cursorStates[conversationId]?.unheard ?? [], seq);
}
