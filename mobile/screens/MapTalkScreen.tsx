import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../components/base';
import { ChatTitle } from '../components/chat';
import { GroupGone } from '../components/groups';
import { MapArea, SharePanel, TalkBar } from '../components/map';
import { useConversation } from '../hooks/useConversation';
import type { StackProps } from '../navigation/routes';

const TITLE = 'Map talk';

export function MapTalkScreen({ route: { params } }: StackProps<'MapTalk'>) {
  const conversation = useConversation(params.conversationId);
  const { bottom } = useSafeAreaInsets();
  if (!conversation) return <GroupGone title={TITLE} />;
  return (
    <Screen back title={TITLE} heading={<ChatTitle conversation={conversation} />}>
      <MapArea key={params.place?.id} {...params} />
      <View
        className="border-t border-line bg-panel"
        style={{ marginBottom: -bottom, paddingBottom: bottom }}
      >
        {conversation.canSend && <SharePanel conversation={conversation} />}
        <TalkBar conversation={conversation} />
      </View>
    </Screen>
  );
}
