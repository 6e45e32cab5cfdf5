import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useSpeakers } from '../../hooks/useSpeakers';
import { conversationLabel, latestIn, type Summary } from '../../utils/conversationWords';
import { formatTimeOrDay } from '../../utils/time';
import { spoken } from '../../utils/words';
import { Icon, Text, BasePressable, type Tone } from '../base';
import { ConversationAvatar } from './ConversationAvatar';
import { MuteButton } from './MuteButton';
import { UnreadBadge } from './UnreadBadge';

interface Props {
  conversation: Conversation;
  now: number;
  onOpen: (conversationId: string) => void;
}

function useSecondLine(conversation: Conversation): Summary & { at: string; tone: Tone } {
  const { outbox, userId } = useClientSession();
  const isLive = useSpeakers(conversation.id).length > 0;
  const hasFailed = useStore(outbox.state, ({ items }) =>
    items.some((item) => item.failure && item.conversationId === conversation.id),
  );
  const latest = latestIn(conversation, userId);
  if (isLive) return { ...latest, icon: 'graphic-eq', text: 'Talking…', tone: 'inkGreen' };
  if (hasFailed) return { ...latest, icon: 'error-outline', text: 'Not sent', tone: 'inkRed' };
  return { ...latest, tone: latest.isNotice ? 'inkBlue' : 'inkSoft' };
}

export const ConversationRow = memo(function ConversationRow({ conversation, now, onOpen }: Props) {
  const title = getConversationTitle(conversation);
  const { icon, text, tone, at } = useSecondLine(conversation);
  const when = formatTimeOrDay(at, now);
  // Large text leaves room for only a few letters beside the time.
  const titleLines = useWindowDimensions().fontScale > 1.2 ? 2 : 1;
  return (
    <View className="flex-row items-center pr-1.5">
      <BasePressable
        aria-label={spoken(conversationLabel(conversation), text, when)}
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
            <Text variant="caption" tone="inkSoft" tight>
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
