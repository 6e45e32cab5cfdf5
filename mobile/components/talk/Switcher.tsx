import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { FlatList, View } from 'react-native';
import { useSpeakers } from '../../hooks/useSpeakers';
import { useSwitcherList } from '../../hooks/useSwitcherList';
import { useUnreadTotal } from '../../hooks/useUnreadTotal';
import { conversationByline, conversationLabel } from '../../utils/conversationWords';
import { spoken } from '../../utils/words';
import { Badge, DropDown, Icon, Row, SearchField, Text, BasePressable } from '../base';
import { Byline, ConversationAvatar, UnreadBadge } from '../conversations';
import { NoMatch } from '../lists';

const LABEL = 'Switch conversation';

/** Talk's title. Its count is what is unread in the other conversations. */
export function SwitcherTitle({
  conversation,
  onPress,
}: {
  conversation: Conversation;
  onPress: () => void;
}) {
  const title = getConversationTitle(conversation);
  const elsewhere = useUnreadTotal(conversation.id);
  return (
    <BasePressable
      aria-label={spoken(title, LABEL, elsewhere > 0 && `${elsewhere} unread in others`)}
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
          <Badge value={elsewhere} />
        </View>
        <Byline conversation={conversation} />
      </View>
    </BasePressable>
  );
}

interface Props {
  activeId?: string;
  onChoose: (conversationId: string) => void;
}

export function Switcher({
  open,
  onClose,
  ...choices
}: Props & { open: boolean; onClose: () => void }) {
  return (
    <DropDown label={LABEL} open={open} onClose={onClose}>
      <Choices {...choices} />
    </DropDown>
  );
}

function Choices(props: Props) {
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
        renderItem={({ item }) => <Choice conversation={item} {...props} />}
        ListEmptyComponent={<NoMatch what="conversation" />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

function Choice({ conversation, activeId, onChoose }: Props & { conversation: Conversation }) {
  const { id, muted } = conversation;
  const isActive = id === activeId;
  const isLive = useSpeakers(id).length > 0;
  return (
    <View className={isActive ? 'bg-mine' : ''}>
      <Row
        aria-label={spoken(conversationLabel(conversation), isActive && 'active')}
        leading={<ConversationAvatar conversation={conversation} />}
        title={getConversationTitle(conversation)}
        detail={isLive ? 'Talking…' : conversationByline(conversation)}
        onPress={() => onChoose(id)}
        trailing={
          <View className="flex-row items-center gap-2">
            {muted && <Icon name="volume-off" size={20} tone="inkSoft" />}
            <UnreadBadge conversation={conversation} />
            {isActive && <Icon name="check" tone="inkBlue" />}
          </View>
        }
      />
    </View>
  );
}
