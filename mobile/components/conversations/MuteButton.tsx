import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { useClientSession } from '../../context/clientSession';
import { IconButton } from '../base';

/** Both the mute flag and the way to change it. */
export function MuteButton({ conversation }: { conversation: Conversation }) {
  const { memberships } = useClientSession();
  const { id, muted } = conversation;
  return (
    <IconButton
      icon={muted ? 'volume-off' : 'volume-up'}
      tone={muted ? 'foregroundError' : 'foregroundMuted'}
      label={`${muted ? 'Unmute' : 'Mute'} ${getConversationTitle(conversation)}`}
      onPress={() => memberships.setMuted(id, !muted)}
    />
  );
}
