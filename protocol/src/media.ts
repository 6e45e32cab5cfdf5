import { z } from 'zod';
import { Id } from './basics';
import { CLIP, KIB, MIB, PHOTO, SECOND, SOCKET, VIDEO } from './limits';

export const MediaKind = z.enum(['voice', 'photo', 'video']);
export type MediaKind = z.infer<typeof MediaKind>;

/** Each kind's size limit, and the message with which the app and the server reject a larger file. */
export const MEDIA_LIMITS = {
  voice: {
    maxBytes: CLIP.maxBytes,
    errorMessage: `Clips can be up to ${CLIP.maxMs / SECOND} seconds and ${CLIP.maxBytes / MIB} MB.`,
  },
  photo: {
    maxBytes: PHOTO.maxBytes,
    errorMessage: `Photos can be up to ${PHOTO.maxBytes / MIB} MB.`,
  },
  video: {
    maxBytes: VIDEO.maxBytes,
    errorMessage: `Videos can be up to ${VIDEO.maxMs / SECOND} seconds and ${VIDEO.maxBytes / MIB} MB.`,
  },
} as const satisfies Record<MediaKind, { maxBytes: number; errorMessage: string }>;

export const SlotRequest = z.object({
  kind: MediaKind,
  /** A hint only: the server detects the type from the content. */
  contentType: z.string().regex(/^[\x20-\x7e]{1,100}$/),
  size: z.int().positive().optional(),
});
export type SlotRequest = z.infer<typeof SlotRequest>;

export interface UploadSlot {
  mediaKey: string;
  /** Signed, so the `PUT` needs no token. */
  uploadUrl: string;
}

/** The minimum size of each part of an upload, except the last. */
export const MIN_UPLOAD_PART_BYTES = 32 * KIB;

/** Appended to `uploadUrl` to send a file in consecutive parts. */
export const UploadPartQuery = z.object({
  offset: z.coerce.number().pipe(z.int32().nonnegative()).default(0),
  hasMore: z.stringbool().default(false),
});

/** Part of a clip that is still being recorded. A later chunk overwrites what it overlaps. */
export const UploadChunk = z.object({
  mediaKey: Id,
  offset: z.int().nonnegative(),
  bytes: z.custom<Uint8Array>(
    (value) =>
      value instanceof Uint8Array && value.length > 0 && value.length <= SOCKET.maxChunkBytes,
    `A chunk must have 1 to ${SOCKET.maxChunkBytes} bytes.`,
  ),
});
export type UploadChunk = z.infer<typeof UploadChunk>;

export const SlotDiscard = z.object({ mediaKey: Id });
export type SlotDiscard = z.infer<typeof SlotDiscard>;
