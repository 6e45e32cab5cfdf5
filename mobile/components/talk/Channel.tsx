import type { Conversation } from '@farhail/protocol';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useHold } from '../../hooks/useHold';
import type { Fit } from '../../hooks/useTalk';
import { HoldButton, HoldCaption, LevelPill } from '../hold';
import { Banner } from '../listening';
import { Alerts } from './Alerts';
import { MemberStrip } from './MemberStrip';

/** Talk with a conversation tuned in. All that comes and goes scrolls above a button that stays put. */
export function Channel({ conversation, fit }: { conversation: Conversation; fit: Fit }) {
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
        <MakesWayForHold when={fit.isCramped}>
          <Banner activeId={conversation.id} />
        </MakesWayForHold>
        <MakesWayForHold when>
          <Alerts />
        </MakesWayForHold>
      </ScrollView>
      <View className="items-center pt-1" style={{ paddingBottom: fit.foot }}>
        <HoldButton
          conversationId={conversation.id}
          size={fit.button}
          disabled={!conversation.canSend}
        />
        <LevelPill className="absolute -top-[68px] h-[50px] w-[204px]" />
        <View className="h-11 justify-center">
          <HoldCaption canSend={conversation.canSend} />
        </View>
      </View>
    </>
  );
}

function MakesWayForHold({ when, children }: { when: boolean; children: ReactNode }) {
  const isLive = useHold().phase === 'recording';
  return (
    <View className={when && isLive ? 'pointer-events-none opacity-0' : 'opacity-100'}>
      {children}
    </View>
  );
}
