import { ApiError, DELETED_USER_NAME, type Message } from '@farhail/protocol';
import type { StoredMessage } from '../db/schema';
import type { UrlSigner } from './urlSigner';
import { splitFileName } from './media/formats';
import type { ProfileRow } from './profiles';

/** Throws `message_deleted` for a deleted message, which is the answer to a repeat of its `send`. */
export function toMessage(
  { mediaFile, posterFile, createdAt, spokenAt, deletionRevision, ...stored }: StoredMessage,
  sender: Pick<ProfileRow, 'displayName' | 'avatarFile'> | null,
  urlSigner: UrlSigner,
): Message {
  if (deletionRevision !== null) throw new ApiError('message_deleted', 'This message was deleted.');
  return {
    ...stored,
    senderId: sender && stored.senderId,
    senderName: sender?.displayName ?? DELETED_USER_NAME,
    senderAvatarUrl: urlSigner.download(sender?.avatarFile ?? null),
    mediaKey: mediaFile && splitFileName(mediaFile).key,
    mediaUrl: urlSigner.download(mediaFile),
    posterUrl: urlSigner.download(posterFile),
    status: 'sent',
    createdAt: createdAt.toISOString(),
    spokenAt: spokenAt?.toISOString(),
  };
}
