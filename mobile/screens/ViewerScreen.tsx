import type { LocalMessage } from '@farhail/core';
import { EmptyState, Screen, Text } from '../components/base';
import { MiniPlayer } from '../components/listening';
import { FullSize } from '../components/media';
import { useTimeline } from '../hooks/useChat/useTimeline';
import { useConversation } from '../hooks/useConversation';
import { useServerNow } from '../hooks/useServerNow';
import type { StackProps } from '../navigation/routes';
import { formatDayLabel, formatClockTime } from '../utils/time';

export function ViewerScreen({ route }: StackProps<'Viewer'>) {
  const { conversationId, rowKey } = route.params;
  const conversation = useConversation(conversationId);
  // The Chat underneath keeps the timeline current.
  const { rows } = useTimeline({ conversationId }, false);
  const message = conversation && rows.find(({ key }) => key === rowKey)?.message;
  if (!message) {
    return (
      <Screen back title="Photo or video">
        <EmptyState
          icon="hide-image"
          title="It’s no longer here"
          message="The message is gone, or you’re no longer in its conversation."
        />
      </Screen>
    );
  }
  return (
    <Screen
      back
      title={message.kind === 'video' ? 'Video' : 'Photo'}
      heading={<SenderHeading {...message} />}
    >
      <FullSize message={message} />
      <MiniPlayer className="absolute inset-x-0 top-0" />
    </Screen>
  );
}

function SenderHeading({ senderName, createdAt }: LocalMessage) {
  return (
    <>
      <Text role="heading" variant="rowTitle" tight numberOfLines={1} className="text-left">
        {senderName}
      </Text>
      <Text variant="caption" tone="foregroundMuted" tight>
        {formatDayLabel(createdAt, useServerNow())}, {formatClockTime(createdAt)}
      </Text>
    </>
  );
}
