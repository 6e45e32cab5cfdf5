import type { Conversation, Notice } from '@farhail/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useServerNow } from '../../hooks/useServerNow';
import { summarizeNotice } from '../../utils/conversationLabels';
import { formatDayLabel, formatClockTime } from '../../utils/time';
import { joinWithSeparator } from '../../utils/textFormat';
import { Icon, IconButton, Button, Text } from '../base';
import { LeaveSheet } from '../members';

export function NoticeBanner({
  conversation,
  notice,
}: {
  conversation: Conversation;
  notice: Notice;
}) {
  const { memberships } = useClientSession();
  const { icon, text } = summarizeNotice(notice);
  const timeLabel = joinWithSeparator(
    formatDayLabel(notice.at, useServerNow()),
    formatClockTime(notice.at),
  );
  return (
    <View className="border-b border-divider bg-surfaceRaised py-1 pl-4 pr-1.5">
      <View className="flex-row items-center gap-3">
        <Icon
          name={icon}
          tone={notice.kind === 'missedCall' ? 'foregroundError' : 'foregroundPrimary'}
        />
        <View className="flex-1 py-1">
          <Text variant="label" tight>
            {text}
          </Text>
          <Text variant="caption" tone="foregroundMuted" tight>
            {notice.kind === 'madePublic'
              ? 'Anyone can join and hear what is said from now on.'
              : timeLabel}
          </Text>
        </View>
        <IconButton
          icon="close"
          label="Dismiss notice"
          tone="foregroundMuted"
          onPress={() => memberships.dismissNotice(conversation.id)}
        />
      </View>
      {notice.kind === 'added' && !notice.asOwner && (
        <MuteOrLeaveActions conversation={conversation} />
      )}
    </View>
  );
}

function MuteOrLeaveActions({ conversation }: { conversation: Conversation }) {
  const { memberships } = useClientSession();
  const [isLeaving, setLeaving] = useState(false);
  const { id, muted } = conversation;
  return (
    <View className="flex-row gap-2 pb-0.5 pl-9">
      <Button
        label={muted ? 'Unmute' : 'Mute'}
        kind="second"
        size="row"
        onPress={() => memberships.setMuted(id, !muted)}
      />
      <Button label="Leave" kind="second" size="row" onPress={() => setLeaving(true)} />
      <LeaveSheet group={conversation} open={isLeaving} onClose={() => setLeaving(false)} />
    </View>
  );
}
