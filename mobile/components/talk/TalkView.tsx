import type { Conversation } from '@farhail/protocol';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { TalkLayout } from '../../hooks/useTalk';
import { BasePressable, Icon, Text } from '../base';
import { HoldButton, HoldCaption, RecordingMeter } from '../hold';
import { Banner } from '../listening';
import { Alerts } from './Alerts';
import { HiddenWhileRecording } from './HiddenWhileRecording';
import { AudienceLine } from './AudienceLine';
import { MemberStrip } from './MemberStrip';

interface Props {
  conversation: Conversation;
  layout: TalkLayout;
  onStartDriving: () => void;
}

/** Talk outside driving mode. Variable-height content scrolls above a button with a fixed position. */
export function TalkView({ conversation, layout, onStartDriving }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  // On overflow the avatars scroll out of view, so that the alerts stay visible.
  const scrollToAlerts = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToAlerts}
        onContentSizeChange={scrollToAlerts}
        alwaysBounceVertical={false}
        contentContainerStyle={{ paddingTop: layout.bottomPadding / 3 }}
      >
        <MemberStrip key={conversation.id} conversation={conversation} size={layout.avatarSize} />
        <AudienceLine conversation={conversation} />
        <HiddenWhileRecording isEnabled={layout.isCompact}>
          <Banner activeId={conversation.id} />
        </HiddenWhileRecording>
        <HiddenWhileRecording>
          <Alerts />
        </HiddenWhileRecording>
      </ScrollView>
      <View className="items-center pt-1" style={{ paddingBottom: layout.bottomPadding }}>
        <HoldButton
          conversationId={conversation.id}
          size={layout.buttonSize}
          disabled={!conversation.canSend}
        />
        <RecordingMeter className="absolute -top-[68px] h-[50px] w-[204px]" />
        <View className="h-11 max-w-full justify-center px-3">
          <HoldCaption conversation={conversation} />
        </View>
        <View
          className="absolute right-2 top-1 justify-center"
          style={{ height: layout.buttonSize }}
        >
          <HiddenWhileRecording>
            <BasePressable
              aria-label="Driving mode"
              onPress={onStartDriving}
              className="items-center rounded-2xl p-2"
            >
              <Icon name="directions-car" tone="foregroundMuted" />
              <Text variant="tag" tone="foregroundMuted" tight>
                Driving
              </Text>
            </BasePressable>
          </HiddenWhileRecording>
        </View>
      </View>
    </>
  );
}
