import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { Avatar } from '../base';

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size?: number;
}) {
  return (
    <Avatar
      name={getConversationTitle(conversation)}
      url={conversation.peer?.avatarUrl}
      isGroup={conversation.type === 'group'}
      size={size}
    />
  );
}
