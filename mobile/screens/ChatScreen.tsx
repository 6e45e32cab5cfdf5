import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton, Screen } from '../components/base';
import {
  ChatTitle,
  Composer,
  UnavailableChat,
  NoticeBanner,
  Timeline,
  WelcomeCard,
} from '../components/chat';
import { MuteButton } from '../components/conversations';
import { MiniPlayer } from '../components/listening';
import { useChat } from '../hooks/useChat';
import type { StackProps } from '../navigation/routes';

export function ChatScreen({ route }: StackProps<'Chat'>) {
  const { conversation, timeline, welcome, navigateTo } = useChat(route.params);
  if (!conversation) return <UnavailableChat unsent={timeline.unsent} />;
  return (
    <Screen
      back
      title="Chat"
      heading={<ChatTitle conversation={conversation} />}
      actions={
        <>
          <MuteButton conversation={conversation} />
          <IconButton
            icon="record-voice-over"
            label="Open in Talk"
            tone="foregroundPrimary"
            onPress={() => navigateTo.talk(conversation.id)}
          />
        </>
      }
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        {conversation.notice && (
          <NoticeBanner conversation={conversation} notice={conversation.notice} />
        )}
        <View className="flex-1">
          <Timeline
            conversation={conversation}
            timeline={timeline}
            footer={welcome && <WelcomeCard group={conversation} {...welcome} />}
          />
          <MiniPlayer openConversationId={conversation.id} className="absolute inset-x-0 top-0" />
        </View>
        <Composer conversation={conversation} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
