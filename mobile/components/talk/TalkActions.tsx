import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { useClientSession } from '../../context/clientSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../base';

export function TalkActions({ conversation }: { conversation: Conversation }) {
  const { calls } = useClientSession();
  const navigateTo = useAppNavigation();
  const { id, type, canSend } = conversation;
  return (
    <>
      {type === 'direct' && canSend && (
        <IconButton
          icon="call"
          label={`Call ${getConversationTitle(conversation)}`}
          tone="foregroundPrimary"
          onPress={() => calls.placeCall(id)}
        />
      )}
      <IconButton icon="map" label="Open map" onPress={() => navigateTo.map(id)} />
      <IconButton
        icon="chat-bubble-outline"
        label="Open chat"
        onPress={() => navigateTo.chat(id)}
      />
    </>
  );
}
