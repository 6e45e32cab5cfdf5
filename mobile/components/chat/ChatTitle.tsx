import { titleOf } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useGoTo } from '../../hooks/useGoTo';
import { useMembers } from '../../hooks/useMembers';
import { useSpeakers } from '../../hooks/useSpeakers';
import { conversationByline, shortName } from '../../utils/conversationWords';
import { isolated, spoken } from '../../utils/words';
import { Icon, Text, Touch } from '../base';

/** A group's title leads to its members. */
export function ChatTitle({ conversation }: { conversation: Conversation }) {
  const { id, type } = conversation;
  const speakerIds = useSpeakers(id);
  const goTo = useGoTo();
  const isLive = speakerIds.length > 0;
  const lines = (
    <>
      <Text variant="title" tight numberOfLines={1} className="text-left">
        {titleOf(conversation)}
      </Text>
      <View className="flex-row items-center">
        <Text
          variant={isLive ? 'tag' : 'caption'}
          tone={isLive ? 'inkGreen' : 'inkSoft'}
          tight
          numberOfLines={1}
          className="shrink"
        >
          {isLive ? (
            <WhoIsTalking conversationId={id} speakerIds={speakerIds} />
          ) : (
            conversationByline(conversation)
          )}
        </Text>
        {type === 'group' && <Icon name="chevron-right" size={16} tone="inkSoft" />}
      </View>
    </>
  );
  if (type === 'direct') return lines;
  return (
    <Touch
      aria-label={spoken(titleOf(conversation), 'Members')}
      onPress={() => goTo.members(id)}
      className="justify-center"
    >
      {lines}
    </Touch>
  );
}

/** A component of its own, so that the member list is fetched only once someone talks. */
function WhoIsTalking({
  conversationId,
  speakerIds,
}: {
  conversationId: string;
  speakerIds: string[];
}) {
  const speaker = useMembers(conversationId).data?.find(({ userId }) => userId === speakerIds[0]);
  if (speakerIds.length > 1) return `${speakerIds.length} people are talking`;
  return `${speaker ? isolated(shortName(speaker.displayName)) : 'Someone'} is talking`;
}
