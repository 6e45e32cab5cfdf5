import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import { Icon, Text, BasePressable } from '../base';
import { ConversationSubtitle } from '../conversations';

/** A group's title leads to its members. */
export function ChatTitle({ conversation }: { conversation: Conversation }) {
  const navigateTo = useAppNavigation();
  const title = getConversationTitle(conversation);
  const isGroup = conversation.type === 'group';
  const lines = (
    <>
      <Text
        role="heading"
        variant="title"
        tight
        numberOfLines={1}
        ellipsizeMode="middle"
        className="text-left"
      >
        {title}
      </Text>
      <View className="flex-row items-center">
        <ConversationSubtitle conversation={conversation} />
        {isGroup && <Icon name="chevron-right" size={16} tone="foregroundMuted" />}
      </View>
    </>
  );
  if (!isGroup) return lines;
  return (
    <BasePressable
      aria-label={joinAccessibilityLabel(title, 'Members')}
      onPress={() => navigateTo.members(conversation.id)}
      className="justify-center"
    >
      {lines}
    </BasePressable>
  );
}
