import type { Message, PublicProfile } from '@farhail/protocol';
import type { Connection } from './net/connection';

type SenderFields = Pick<Message, 'senderId' | 'senderName' | 'senderAvatarUrl'>;

/** Changes a message's sender fields, and keeps the rest. */
export type SenderTransform = <Item extends SenderFields>(message: Item) => Item;

function createRenameTransform({ id, displayName, avatarUrl }: PublicProfile): SenderTransform {
  return (message) =>
    message.senderId === id
      ? { ...message, senderName: displayName, senderAvatarUrl: avatarUrl }
      : message;
}

/** Applies each new name or avatar to the messages that the phone holds, through `messageMappers`. */
export function subscribeToProfileChanges(
  connection: Connection,
  messageMappers: ((transform: SenderTransform) => void)[],
) {
  connection.on('user.changed', (profile) => {
    for (const mapMessages of messageMappers) mapMessages(createRenameTransform(profile));
  });
}
