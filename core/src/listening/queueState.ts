import { Id, Message, Seq, Timestamp, type Conversation } from '@farhail/protocol';
import { z } from 'zod';
import { hasSeq, removeSeqsAbove } from './seqRanges';

/** How far this phone has got in one conversation. */
const Mark = z.object({
  /** Every seq up to here is accounted for. */
  cursor: Seq,
  /** Others' clips that have not played to the end. */
  unheard: z.array(z.tuple([Seq, Seq])),
  /** Clips that the queue's limit pushed out since Chat was last open. */
  overflowed: z.int(),
  /** The latest restore that `cursor` accounts for. Undefined unless the server has sent `restores`. */
  restoredAt: Timestamp.nullish(),
});
export type Mark = z.infer<typeof Mark>;

/** Rewinds `mark` for each of `restores` that is later than `mark.restoredAt`. */
export function applyRestores(mark: Mark, restores: Conversation['restores']): Mark {
  // A server without `restores` can move the cursor past a restore that another has recorded.
  if (!restores) return { ...mark, restoredAt: undefined };
  const { restoredAt } = mark;
  const latestRestoreAt = restores.at(-1)?.at ?? null;
  if (restoredAt === undefined) return { ...mark, restoredAt: latestRestoreAt };

  const newRestores = restores.filter(({ at }) => restoredAt === null || at > restoredAt);
  if (!newRestores.length) return mark;
  const cursor = Math.min(mark.cursor, ...newRestores.map(({ lastSeq }) => lastSeq));
  const unheard = removeSeqsAbove(mark.unheard, cursor);
  return { ...mark, cursor, unheard, restoredAt: latestRestoreAt };
}

export interface QueueState {
  /** False on a new phone, whose cursors start at the present. */
  hasSynced: boolean;
  marks: Record<string, Mark>;
  /** The clip that has begun and not ended. Nothing goes ahead of it. */
  begun: Message | null;
  /** In play order. */
  waiting: Message[];
}

export const QueueRecord = z.discriminatedUnion('type', [
  z.object({ type: z.literal('synced') }),
  Mark.extend({ type: z.literal('mark'), conversationId: Id }),
  z.object({ type: z.literal('clip'), state: z.enum(['playing', 'queued']), message: Message }),
]);
type QueueRecord = z.infer<typeof QueueRecord>;

export function toRecords({ hasSynced, marks, begun, waiting }: QueueState): QueueRecord[] {
  const records: QueueRecord[] = hasSynced ? [{ type: 'synced' }] : [];
  for (const [conversationId, mark] of Object.entries(marks))
    records.push({ type: 'mark', conversationId, ...mark });
  if (begun) records.push({ type: 'clip', state: 'playing', message: begun });
  for (const message of waiting) records.push({ type: 'clip', state: 'queued', message });
  return records;
}

export function fromRecords(records: QueueRecord[]): QueueState {
  const state: QueueState = { hasSynced: records.length > 0, marks: {}, begun: null, waiting: [] };
  for (const record of records) {
    if (record.type === 'mark') state.marks[record.conversationId] = Mark.parse(record);
    if (record.type !== 'clip') continue;
    if (record.state === 'playing') state.begun = record.message;
    else state.waiting.push(record.message);
  }
  return state;
}

export function isUnheard(
  { marks }: QueueState,
  { conversationId, seq }: Pick<Message, 'conversationId' | 'seq'>,
): boolean {
  return hasSeq(marks[conversationId]?.unheard ?? [], seq);
}
