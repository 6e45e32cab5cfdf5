import type { Conversation } from '@farhail/protocol';
import { useMembers } from '../../hooks/useMembers';
import { useSpeakers } from '../../hooks/useSpeakers';
import { formatConversationSubtitle, getShortName } from '../../utils/conversationLabels';
import { isolateBidiText } from '../../utils/textFormat';
import { Text } from '../base';

/** The line under a conversation's name in a header: who is talking, or else what it is. */
export function ConversationSubtitle({ conversation }: { conversation: Conversation }) {
  const speakerIds = useSpeakers(conversation.id);
  const isLive = speakerIds.length > 0;
  return (
    <Text
      variant={isLive ? 'tag' : 'caption'}
      tone={isLive ? 'foregroundSuccess' : 'foregroundMuted'}
      tight
      numberOfLines={1}
      className="shrink text-left"
    >
      {isLive ? (
        <SpeakerLabel conversationId={conversation.id} speakerIds={speakerIds} />
      ) : (
        formatConversationSubtitle(conversation)
      )}
    </Text>
  );
}

/** A component of its own, so that the member list is fetched only once someone talks. */
function SpeakerLabel({
  conversationId,
  speakerIds,
}: {
  conversationId: string;
  speakerIds: string[];
}) {
  const speaker = useMembers(conversationId).data?.find(({ userId }) => userId === speakerIds[0]);
  if (speakerIds.length > 1) return `${speakerIds.length} people are talking`;
  return `${speaker ? isolateBidiText(getShortName(speaker.displayName)) : 'Someone'} is talking`;
}
