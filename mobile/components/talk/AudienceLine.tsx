import type { Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useOnlineCount, usePresenceSubscription } from '../../hooks/usePresence';
import { Text } from '../base';
import { HeardBy } from '../receipts';

/** Who is online, and who heard the user's last clip. Its height is fixed, so nothing below it moves. */
export function AudienceLine({ conversation }: { conversation: Conversation }) {
  const { lastOwnClips, outbox } = useClientSession();
  const lastClip = useStore(lastOwnClips.state, ({ clips }) =>
    clips.find(({ conversationId }) => conversationId === conversation.id),
  );
  // An earlier clip's receipts would be mistaken for those of the unsent one.
  const hasUnsentClip = useStore(outbox.state, ({ items }) =>
    items.some((item) => item.conversationId === conversation.id && item.content.kind === 'voice'),
  );
  return (
    <View className="h-11 flex-row items-center justify-center gap-3 px-3">
      <OnlineCount conversation={conversation} />
      {lastClip && !hasUnsentClip && <HeardBy clip={lastClip} />}
    </View>
  );
}

/** `onlineCount` includes the user. */
function formatOnlineCount(onlineCount: number, type: Conversation['type']): string {
  if (type === 'direct') return onlineCount > 1 ? 'Online' : 'Not online';
  return onlineCount > 1 ? `${onlineCount} online` : 'Only you online';
}

function OnlineCount({ conversation: { id, type } }: { conversation: Conversation }) {
  usePresenceSubscription(id);
  const onlineCount = useOnlineCount(id);
  if (!onlineCount) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      {onlineCount > 1 && <View className="h-2 w-2 rounded-full bg-fillSuccess" />}
      <Text variant="strip" tone="foregroundMuted" tight>
        {formatOnlineCount(onlineCount, type)}
      </Text>
    </View>
  );
}
