import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { FlatList, View } from 'react-native';
import { useSpeakers } from '../../hooks/useSpeakers';
import { useSwitcherList } from '../../hooks/useSwitcherList';
import { useUnreadTotal } from '../../hooks/useUnreadTotal';
import {
  formatConversationSubtitle,
  formatConversationLabel,
} from '../../utils/conversationLabels';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import { Badge, DropDown, Icon, Row, SearchField, Text, BasePressable } from '../base';
import { ConversationSubtitle, ConversationAvatar, UnreadBadge } from '../conversations';
import { NoMatch } from '../lists';

const LABEL = 'Switch conversation';
// In list heights. FlatList's default of 21 would render some 200 rows on opening.
const RENDER_WINDOW_SIZE = 3;

/** Talk's title. Its badge is the unread count of the other conversations. */
export function SwitcherTitle({
  conversation,
  onPress,
}: {
  conversation: Conversation;
  onPress: () => void;
}) {
  const title = getConversationTitle(conversation);
  const otherUnreadCount = useUnreadTotal(conversation.id);
  return (
    <BasePressable
      aria-label={joinAccessibilityLabel(
        title,
        LABEL,
        otherUnreadCount > 0 && `${otherUnreadCount} unread in others`,
      )}
      onPress={onPress}
      className="flex-row items-center gap-3 py-1 pr-1"
    >
      <ConversationAvatar conversation={conversation} size={40} />
      <View className="flex-1">
        <View className="flex-row items-center">
          <Text
            role="heading"
            variant="title"
            tight
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink text-left"
          >
            {title}
          </Text>
          <Icon name="expand-more" />
          <Badge value={otherUnreadCount} />
        </View>
        <ConversationSubtitle conversation={conversation} />
      </View>
    </BasePressable>
  );
}

interface Props {
  activeId?: string;
  onSelect: (conversationId: string) => void;
}

export function Switcher({
  open,
  onClose,
  ...listProps
}: Props & { open: boolean; onClose: () => void }) {
  return (
    <DropDown label={LABEL} open={open} onClose={onClose}>
      <SwitcherList {...listProps} />
    </DropDown>
  );
}

function SwitcherList(props: Props) {
  const { conversations, isSearchable, query, setQuery } = useSwitcherList();
  return (
    <>
      {isSearchable && (
        <SearchField
          label="Search conversations"
          value={query}
          onChangeText={setQuery}
          className="m-3 mb-1"
        />
      )}
      <FlatList
        data={conversations}
        windowSize={RENDER_WINDOW_SIZE}
        renderItem={({ item }) => <SwitcherRow conversation={item} {...props} />}
        ListEmptyComponent={<NoMatch what="conversation" />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

function SwitcherRow({ conversation, activeId, onSelect }: Props & { conversation: Conversation }) {
  const { id, muted } = conversation;
  const isActive = id === activeId;
  const hasSpeakers = useSpeakers(id).length > 0;
  return (
    <View className={isActive ? 'bg-primaryContainer' : ''}>
      <Row
        aria-label={joinAccessibilityLabel(
          formatConversationLabel(conversation),
          isActive && 'active',
        )}
        leading={<ConversationAvatar conversation={conversation} />}
        title={getConversationTitle(conversation)}
        detail={hasSpeakers ? 'Talking…' : formatConversationSubtitle(conversation)}
        onPress={() => onSelect(id)}
        trailing={
          <View className="flex-row items-center gap-2">
            {muted && <Icon name="volume-off" size={20} tone="foregroundMuted" />}
            <UnreadBadge conversation={conversation} />
            {isActive && <Icon name="check" tone="foregroundPrimary" />}
          </View>
        }
      />
    </View>
  );
}
