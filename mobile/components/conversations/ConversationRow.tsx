import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useSpeakers } from '../../hooks/useSpeakers';
import {
  formatConversationLabel,
  summarizeLatestActivity,
  type Summary,
} from '../../utils/conversationLabels';
import { formatTimeOrDay } from '../../utils/time';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import { Icon, Text, BasePressable, type Tone } from '../base';
import { ConversationAvatar } from './ConversationAvatar';
import { MuteButton } from './MuteButton';
import { UnreadBadge } from './UnreadBadge';

interface Props {
  conversation: Conversation;
  now: number;
  onOpen: (conversationId: string) => void;
}

function useActivitySummary(
  conversation: Conversation,
): Summary & { timestamp: string; tone: Tone } {
  const { outbox, userId } = useClientSession();
  const isLive = useSpeakers(conversation.id).length > 0;
  const hasFailed = useStore(outbox.state, ({ items }) =>
    items.some((item) => item.failure && item.conversationId === conversation.id),
  );
  const latest = summarizeLatestActivity(conversation, userId);
  if (isLive) return { ...latest, icon: 'graphic-eq', text: 'Talking…', tone: 'foregroundSuccess' };
  if (hasFailed)
    return { ...latest, icon: 'error-outline', text: 'Not sent', tone: 'foregroundError' };
  return { ...latest, tone: latest.isNotice ? 'foregroundPrimary' : 'foregroundMuted' };
}

export const ConversationRow = memo(function ConversationRow({ conversation, now, onOpen }: Props) {
  const title = getConversationTitle(conversation);
  const { icon, text, tone, timestamp } = useActivitySummary(conversation);
  const when = formatTimeOrDay(timestamp, now);
  // Large text leaves room for only a few letters beside the time.
  const titleLines = useWindowDimensions().fontScale > 1.2 ? 2 : 1;
  return (
    <View className="flex-row items-center pr-1.5">
      <BasePressable
        aria-label={joinAccessibilityLabel(formatConversationLabel(conversation), text, when)}
        onPress={() => onOpen(conversation.id)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-1"
      >
        <ConversationAvatar conversation={conversation} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text
              variant="rowTitle"
              numberOfLines={titleLines}
              // Android supports `middle` only on a single line.
              ellipsizeMode={titleLines === 1 ? 'middle' : 'tail'}
              className="flex-1 text-left"
            >
              {title}
            </Text>
            <Text variant="caption" tone="foregroundMuted" tight>
              {when}
            </Text>
          </View>
          <View className="flex-row items-center gap-1">
            {icon && <Icon name={icon} size={16} tone={tone} />}
            <Text variant="second" tone={tone} numberOfLines={1} className="flex-1 text-left">
              {text}
            </Text>
            <UnreadBadge conversation={conversation} />
          </View>
        </View>
      </BasePressable>
      <MuteButton conversation={conversation} />
    </View>
  );
});
