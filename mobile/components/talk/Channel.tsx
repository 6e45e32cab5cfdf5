import type { Conversation } from '@farhail/protocol';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { Fit } from '../../hooks/useTalk';
import { BasePressable, Icon, Text } from '../base';
import { HoldButton, HoldCaption, LevelPill } from '../hold';
import { Banner } from '../listening';
import { Alerts } from './Alerts';
import { HiddenWhileRecording } from './HiddenWhileRecording';
import { AudienceLine } from './AudienceLine';
import { MemberStrip } from './MemberStrip';

interface Props {
  conversation: Conversation;
  fit: Fit;
  onStartDriving: () => void;
}

/** Talk with a conversation tuned in. All that comes and goes scrolls above a button that stays put. */
export function Channel({ conversation, fit, onStartDriving }: Props) {
  const upper = useRef<ScrollView>(null);
  // Where not everything fits, the faces give way, and never the word that a clip was not sent.
  const showAlerts = () => upper.current?.scrollToEnd({ animated: false });

  return (
    <>
      <ScrollView
        ref={upper}
        onLayout={showAlerts}
        onContentSizeChange={showAlerts}
        alwaysBounceVertical={false}
        contentContainerStyle={{ paddingTop: fit.foot / 3 }}
      >
        <MemberStrip key={conversation.id} conversation={conversation} size={fit.face} />
        <AudienceLine conversation={conversation} />
        <HiddenWhileRecording isEnabled={fit.isCramped}>
          <Banner activeId={conversation.id} />
        </HiddenWhileRecording>
        <HiddenWhileRecording>
          <Alerts />
        </HiddenWhileRecording>
      </ScrollView>
      <View className="items-center pt-1" style={{ paddingBottom: fit.foot }}>
        <HoldButton
          conversationId={conversation.id}
          size={fit.button}
          disabled={!conversation.canSend}
        />
        <LevelPill className="absolute -top-[68px] h-[50px] w-[204px]" />
        <View className="h-11 max-w-full justify-center px-3">
          <HoldCaption conversation={conversation} />
        </View>
        <View className="absolute right-2 top-1 justify-center" style={{ height: fit.button }}>
          <HiddenWhileRecording>
            <BasePressable
              aria-label="Driving mode"
              onPress={onStartDriving}
              className="items-center rounded-2xl p-2"
            >
              <Icon name="directions-car" tone="inkSoft" />
              <Text variant="tag" tone="inkSoft" tight>
                Driving
              </Text>
            </BasePressable>
          </HiddenWhileRecording>
        </View>
      </View>
    </>
  );
}
