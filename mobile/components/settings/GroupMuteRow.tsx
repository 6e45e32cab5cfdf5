import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { memo } from 'react';
import { useClientSession } from '../../context/clientSession';
import { formatConversationSubtitle } from '../../utils/conversationLabels';
import { Avatar, SwitchRow } from '../base';

export const GroupMuteRow = memo(function GroupMuteRow({ group }: { group: Conversation }) {
  const { memberships } = useClientSession();
  const title = getConversationTitle(group);
  return (
    <SwitchRow
      // A recycled row must not carry another group's switch position.
      key={group.id}
      aria-label={`Mute ${title}`}
      leading={<Avatar isGroup name={title} size={40} />}
      title={title}
      detail={formatConversationSubtitle(group)}
      value={group.muted}
      onChange={(muted) => memberships.setMuted(group.id, muted)}
    />
  );
});
