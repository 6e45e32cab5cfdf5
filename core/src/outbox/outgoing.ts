import { Id, Levels, Position, Timestamp, type PublicProfile } from '@farhail/protocol';
import { z } from 'zod';
import type { FileStore } from '../device';
import type { LocalMessage } from '../localMessage';

const Pixels = { width: z.number(), height: z.number() };
const Attached = { path: z.string(), contentType: z.string(), ...Pixels };

const Content = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), body: z.string() }),
  z.object({ kind: z.literal('voice'), path: z.string(), durationMs: z.number(), levels: Levels }),
  z.object({ kind: z.literal('photo'), ...Attached }),
  z.object({
    kind: z.literal('video'),
    ...Attached,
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
  /** By the phone's clock: when it was made, or last retried by hand. */
  tryingSince: z.number(),
  /** Why it failed; null while it is still sending. */
  failure: z.string().nullable(),
});
export type Outgoing = z.infer<typeof Outgoing>;

/** A photo or video, already resized or compressed. A poster is a JPEG. */
export type Attachment = { uri: string; contentType: string; width: number; height: number } & (
  { kind: 'photo' } | { kind: 'video'; durationMs: number; posterUri?: string }
);

export const isBulky = ({ content }: Outgoing): boolean =>
  content.kind === 'photo' || content.kind === 'video';

/** The paths of its own file and of its poster, as far as it has them. */
export function filesOf(content: Content): string[] {
  if (!('path' in content)) return [];
  return content.kind === 'video' && content.posterPath
    ? [content.path, content.posterPath]
    : [content.path];
}

/** A crash between writing a file and listing it, or between the reverse steps, leaves it behind. */
export async function removeStrayFiles(documents: FileStore, folder: string, items: Outgoing[]) {
  const listed = new Set(items.flatMap(({ content }) => filesOf(content)));
  const paths = (await documents.list(folder)).map(({ name }) => `${folder}/${name}`);
  await Promise.allSettled(
    paths.filter((path) => !listed.has(path)).map((path) => documents.remove(path)),
  );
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

export function asLocalMessage(
  item: Outgoing,
  sender: PublicProfile,
  documents: FileStore,
): LocalMessage {
  const { clientId, conversationId, content, createdAt, failure } = item;
  const [fileUri, posterUri] = filesOf(content).map((path) => documents.uri(path));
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
