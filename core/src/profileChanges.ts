import type { Message, PublicProfile, SyncResponse } from '@farhail/protocol';
import type { SessionEventEmitter } from './sessionEvents';

export type SenderFields = Pick<Message, 'senderId' | 'senderName' | 'senderAvatarUrl'>;

/** Changes a message's sender fields, and keeps the rest. */
export type SenderTransform = <Item extends SenderFields>(message: Item) => Item;

export const toSenderFields = ({ id, displayName, avatarUrl }: PublicProfile): SenderFields => ({
  senderId: id,
  senderName: displayName,
  senderAvatarUrl: avatarUrl,
});

function createSenderTransform(senders: SenderFields[]): SenderTransform {
  const sendersById = new Map(senders.map((sender) => [sender.senderId, sender]));
  return (message) => {
    const { senderName, senderAvatarUrl } = sendersById.get(message.senderId) ?? message;
    const isCurrent =
      senderName === message.senderName && senderAvatarUrl === message.senderAvatarUrl;
    return isCurrent ? message : { ...message, senderName, senderAvatarUrl };
  };
}

export function listSenders({ conversations, clips }: SyncResponse): SenderFields[] {
  const lastMessages = conversations.flatMap(({ lastMessage }) => lastMessage ?? []);
  const peers = conversations.flatMap(({ peer }) => peer ?? []);
  return [...clips, ...lastMessages, ...peers.map(toSenderFields)];
}

/** Applies each new name or avatar to the cached messages, through `messageMappers`. */
export function subscribeToProfileChanges(
  sessionEvents: SessionEventEmitter,
  messageMappers: ((transform: SenderTransform) => void)[],
) {
  sessionEvents.on('senders', (senders) => {
    if (!senders.length) return;
    const transform = createSenderTransform(senders);
    for (const mapMessages of messageMappers) mapMessages(transform);
  });
}
