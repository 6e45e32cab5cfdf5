import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { useClientSession } from '../../context/clientSession';
import { useGoTo } from '../../hooks/useGoTo';
import { IconButton } from '../base';

export function TalkActions({ conversation }: { conversation: Conversation }) {
  const { calls } = useClientSession();
  const goTo = useGoTo();
  const { id, type, canSend } = conversation;
  return (
    <>
      {type === 'direct' && canSend && (
        <IconButton
          icon="call"
          label={`Call ${getConversationTitle(conversation)}`}
          tone="inkBlue"
          onPress={() => calls.ring(id)}
        />
      )}
      <IconButton icon="map" label="Open map" onPress={() => goTo.map(id)} />
      <IconButton icon="chat-bubble-outline" label="Open chat" onPress={() => goTo.chat(id)} />
    </>
  );
}
