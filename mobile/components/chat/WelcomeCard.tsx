import type { Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { IconButton } from '../base';
import { GroupWelcome } from '../groups/GroupWelcome';

export function WelcomeCard({
  conversation,
  onDismiss,
}: {
  conversation: Conversation;
  onDismiss: () => void;
}) {
  return (
    <View className="mx-3 mb-3 overflow-hidden rounded-[20px] border border-line bg-panel">
      <GroupWelcome conversation={conversation} />
      <View className="absolute right-0.5 top-0.5">
        <IconButton icon="close" label="Dismiss welcome" tone="inkSoft" onPress={onDismiss} />
      </View>
    </View>
  );
}
