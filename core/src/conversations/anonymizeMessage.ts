import { DELETED_USER_NAME, type Message } from '@farhail/protocol';

type SenderFields = Pick<Message, 'senderId' | 'senderName'>;

/** Removes the sender from `message` if it is `deletedUserId`; otherwise returns the same object. */
export function anonymizeMessage<Item extends SenderFields>(
  message: Item,
  deletedUserId: string,
): Item {
  if (message.senderId !== deletedUserId) return message;
  return { ...message, senderId: null, senderName: DELETED_USER_NAME, senderAvatarUrl: null };
}

/** For a page that was requested before a deletion, and so still has the sender's name. */
export function anonymizeIfDeleted(message: Message, deletedUserIds: ReadonlySet<string>) {
  const { senderId } = message;
  return senderId && deletedUserIds.has(senderId) ? anonymizeMessage(message, senderId) : message;
}
