import {
  Id,
  Levels,
  OptionalLoudness,
  Position,
  Timestamp,
  type PublicProfile,
} from '@farhail/protocol';
import { z } from 'zod';
import type { Device, FileStore } from '../device';
import type { LocalMessage } from '../localMessage';

const Dimensions = { width: z.number(), height: z.number() };
const AttachmentFields = { path: z.string(), contentType: z.string(), ...Dimensions };

const Content = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), body: z.string() }),
  z.object({
    kind: z.literal('voice'),
    path: z.string(),
    durationMs: z.number(),
    levels: Levels,
    loudness: OptionalLoudness,
  }),
  z.object({ kind: z.literal('photo'), ...AttachmentFields }),
  z.object({
    kind: z.literal('video'),
    ...AttachmentFields,
    durationMs: z.number(),
    posterPath: z.string().optional(),
  }),
  z.object({ kind: z.literal('location'), ...Position.shape }),
]);
export type Content = z.infer<typeof Content>;

/** A message that the server has not confirmed, as the phone stores it. */
export const Outgoing = z.object({
  clientId: Id,
  conversationId: Id,
  content: Content,
  createdAt: Timestamp,
  /** `createdAt` by the phone's clock, whose offset from the server may not be known offline. */
  queuedAt: z.number().optional(),
  /** The time of creation or of the last manual retry, by the phone's clock. */
  tryingSince: z.number(),
  /** The failure reason, or null while the message is pending. */
  failure: z.string().nullable(),
});
export type Outgoing = z.infer<typeof Outgoing>;

/** A photo or video, already resized or compressed. A poster is a JPEG. */
export type Attachment = { uri: string; contentType: string; width: number; height: number } & (
  { kind: 'photo' } | { kind: 'video'; durationMs: number; posterUri?: string }
);

export const isPhotoOrVideo = ({ content }: Outgoing): boolean =>
  content.kind === 'photo' || content.kind === 'video';

/** Returns the paths of the media file and the poster of `content`, if any. */
export function getFilePaths(content: Content): string[] {
  if (!('path' in content)) return [];
  return content.kind === 'video' && content.posterPath
    ? [content.path, content.posterPath]
    : [content.path];
}

/** Returns the paths in `directory` that none of `items` refers to, as left by a crash. */
export async function findOrphanedFiles(
  documents: FileStore,
  directory: string,
  items: Outgoing[],
) {
  const referencedPaths = new Set(items.flatMap(({ content }) => getFilePaths(content)));
  const paths = (await documents.list(directory)).map(({ name }) => `${directory}/${name}`);
  return paths.filter((path) => !referencedPaths.has(path));
}

/** Never rejects: a file that stays is found as orphaned at the next launch. */
export async function deleteFiles({ documents, logger }: Device, paths: string[]) {
  try {
    await Promise.all(paths.map((path) => documents.remove(path)));
  } catch (error) {
    logger.error('Outbox file could not be deleted', { error });
  }
}

const NO_CONTENT = {
  body: null,
  mediaKey: null,
  mediaUrl: null,
  posterUrl: null,
  width: null,
  height: null,
  durationMs: null,
  levels: null,
  lat: null,
  lng: null,
};

export function toLocalMessage(
  item: Outgoing,
  sender: PublicProfile,
  documents: FileStore,
): LocalMessage {
  const { clientId, conversationId, content, createdAt, failure } = item;
  const [fileUri, posterUri] = getFilePaths(content).map((path) => documents.uri(path));
  return {
    ...NO_CONTENT,
    ...content,
    id: clientId,
    clientId,
    conversationId,
    seq: 0,
    senderId: sender.id,
    senderName: sender.displayName,
    senderAvatarUrl: sender.avatarUrl,
    status: failure ? 'failed' : 'sending',
    failure: failure ?? undefined,
    createdAt,
    fileUri,
    posterUri,
  };
}
