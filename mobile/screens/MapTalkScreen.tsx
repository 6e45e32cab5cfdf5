import { FooterBar, Screen } from '../components/base';
import { ChatTitle } from '../components/chat';
import { UnavailableGroup } from '../components/groups';
import { MapArea, SharePanel, TalkBar } from '../components/map';
import { useConversation } from '../hooks/useConversation';
import type { StackProps } from '../navigation/routes';

const TITLE = 'Map talk';

export function MapTalkScreen({ route: { params } }: StackProps<'MapTalk'>) {
  const conversation = useConversation(params.conversationId);
  if (!conversation) return <UnavailableGroup title={TITLE} />;
  return (
    <Screen back title={TITLE} heading={<ChatTitle conversation={conversation} />}>
      <MapArea key={params.sentLocation?.id} {...params} />
      <FooterBar>
        {conversation.canSend && <SharePanel conversation={conversation} />}
        <TalkBar conversation={conversation} />
      </FooterBar>
    </Screen>
  );
}
