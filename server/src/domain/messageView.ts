import { DELETED_USER_NAME, type Message } from '@farhail/protocol';
import type { StoredMessage } from '../db/schema';
import type { Links } from './links';
import { splitFileName } from './media/formats';
import type { PersonRow } from './people';

export function toMessage(
  { mediaFile, posterFile, createdAt, spokenAt, ...stored }: StoredMessage,
  sender: Pick<PersonRow, 'displayName' | 'avatarFile'> | null,
  links: Links,
): Message {
  return {
    ...stored,
    senderId: sender && stored.senderId,
    senderName: sender?.displayName ?? DELETED_USER_NAME,
    senderAvatarUrl: links.download(sender?.avatarFile ?? null),
    mediaKey: mediaFile && splitFileName(mediaFile).key,
    mediaUrl: links.download(mediaFile),
    posterUrl: links.download(posterFile),
    status: 'sent',
    createdAt: createdAt.toISOString(),
    spokenAt: spokenAt?.toISOString(),
  };
}
