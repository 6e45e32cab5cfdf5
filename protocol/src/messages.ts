import { z } from 'zod';
import { Id, Seq, Timestamp } from './basics';
import type { ApiErrorBody } from './errors';
import { CLIP, HISTORY_RETENTION_MS, PAGE_SIZE, TEXT_LIMITS } from './limits';
import { Position } from './location';
import { normalizeMultilineText, createTextSchema } from './text';

export const MessageKind = z.enum(['voice', 'text', 'photo', 'video', 'location']);
export type MessageKind = z.infer<typeof MessageKind>;

/** A clip's waveform: its loudness from start to end, 0 to 100. */
export const Levels = z
  .array(z.number().min(0).max(100).overwrite(Math.round))
  .length(CLIP.waveformBars);

/** A clip's speech level and sample peak in dBFS, as the sender estimated them. */
export const Loudness = z
  .object({ speechDb: z.number(), peakDb: z.number().max(0) })
  .refine(({ speechDb, peakDb }) => speechDb <= peakDb);
export type Loudness = z.infer<typeof Loudness>;

/** An invalid value parses as undefined, so that the clip is still accepted. */
export const OptionalLoudness = Loudness.optional().catch(undefined);

/** `&speechDb=&peakDb=`, appended to the `uploadUrl` of a clip. An invalid value parses as undefined. */
export const LoudnessQuery = z
  .object({ speechDb: z.string().transform(parseFloat), peakDb: z.string().transform(parseFloat) })
  .pipe(Loudness)
  .optional()
  .catch(undefined);

export const MessageText = createTextSchema(
  'The message',
  TEXT_LIMITS.message,
  normalizeMultilineText,
);

export const Message = z.object({
  id: Id,
  conversationId: Id,
  seq: Seq,
  /** Null once the sender has deleted their account. */
  senderId: Id.nullable(),
  senderName: z.string(),
  senderAvatarUrl: z.string().nullable(),
  kind: MessageKind,
  body: z.string().nullable(),
  mediaKey: Id.nullable(),
  mediaUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
  /** Pixels of a photo, or of a video's poster. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationMs: z.int().nullable(),
  levels: Levels.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  clientId: Id,
  /** `sending` and `failed` exist only in a phone's outbox. */
  status: z.literal('sent'),
  createdAt: Timestamp,
  /** When a clip was released, if its `send` had `ageMs`. It does not affect the order. */
  spokenAt: Timestamp.optional(),
});
export type Message = z.infer<typeof Message>;

export const getSpokenAt = (message: Pick<Message, 'createdAt' | 'spokenAt'>): string =>
  message.spokenAt ?? message.createdAt;

/** Replaces a deleted message or one from a blocked sender, so that the seqs have no gap. */
export interface HiddenMessage {
  conversationId: string;
  seq: number;
  hidden: true;
}

export type HistoryEntry = Message | HiddenMessage;

export const isVisible = <Entry extends HistoryEntry>(
  entry: Entry,
): entry is Exclude<Entry, HiddenMessage> => !('hidden' in entry);

const SendRequestBase = z.object({ clientId: Id, conversationId: Id });
const DurationMs = z.number().nonnegative().optional();

export const SendRequest = z.discriminatedUnion('kind', [
  SendRequestBase.extend({ kind: z.literal('text'), body: MessageText }),
  SendRequestBase.extend({
    kind: z.literal('voice'),
    mediaKey: Id,
    durationMs: DurationMs,
    levels: Levels.optional(),
    loudness: OptionalLoudness,
    /** The time since the release. An invalid value parses as undefined. */
    ageMs: z.number().nonnegative().max(HISTORY_RETENTION_MS).optional().catch(undefined),
    /** For a chunked upload: the size and hash of the assembled file. */
    size: z.int().positive().optional(),
    sha256: z.hash('sha256').toLowerCase().optional(),
  }),
  SendRequestBase.extend({ kind: z.literal('photo'), mediaKey: Id }),
  SendRequestBase.extend({
    kind: z.literal('video'),
    mediaKey: Id,
    posterKey: Id.optional(),
    durationMs: DurationMs,
  }),
  SendRequestBase.extend({ kind: z.literal('location'), ...Position.shape }),
]);
export type SendRequest = z.infer<typeof SendRequest>;

export type Ack =
  { clientId: string; message: Message } | { clientId: string; error: ApiErrorBody };

const Digits = z.string().regex(/^\d+$/, 'Expected a whole number.').transform(Number);
const SeqBound = z
  .preprocess((value) => (value === '' ? undefined : value), Digits.pipe(Seq).optional())
  .optional();

/**
 * A page is always oldest first. With `after` it holds what follows that seq; otherwise what
 * precedes `before`, or the newest. `next` continues in the same direction.
 */
export const HistoryQuery = z
  .object({
    before: SeqBound,
    after: SeqBound,
    limit: Digits.pipe(z.int().min(1).max(PAGE_SIZE.maxMessages)).default(PAGE_SIZE.messages),
  })
  .refine(
    ({ before, after }) => before === undefined || after === undefined,
    'Give before or after, not both.',
  );
export type HistoryQuery = z.infer<typeof HistoryQuery>;
