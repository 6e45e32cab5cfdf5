import { useRoute } from '@react-navigation/native';
import { EmptyState, Pill, Screen } from '../components/base';
import { NoConversations } from '../components/conversations';
import { NowPlayingLine } from '../components/listening';
import { SharingLine } from '../components/map';
import {
  Alerts,
  Channel,
  DrivingView,
  Switcher,
  SwitcherTitle,
  TalkActions,
  TalkSkeleton,
} from '../components/talk';
import { useKeepScreenAwake } from '../hooks/useKeepScreenAwake';
import { useTalk } from '../hooks/useTalk';

export function TalkScreen() {
  const talk = useTalk();
  const { conversation, hasAny, fit, isSwitching, openSwitcher, closeSwitcher, switchTo } = talk;
  const { isDriving, startDriving, stopDriving } = talk;
  useKeepScreenAwake(isDriving);
  const isOverForm = useRoute().name === 'TalkOverForm';
  return (
    <Screen
      back={isOverForm}
      title="Talk"
      heading={conversation && <SwitcherTitle conversation={conversation} onPress={openSwitcher} />}
      actions={
        isDriving ? (
          <Pill
            label="Exit"
            aria-label="Exit driving mode"
            icon="directions-car"
            kind="second"
            size="row"
            className="mx-2"
            onPress={stopDriving}
          />
        ) : (
          conversation && !isOverForm && <TalkActions conversation={conversation} />
        )
      }
    >
      <SharingLine />
      {conversation && isDriving && <DrivingView conversation={conversation} />}
      {conversation && !isDriving && (
        <Channel conversation={conversation} fit={fit} onStartDriving={startDriving} />
      )}
      {!conversation && <Alerts />}
      {!hasAny && <NoConversations skeleton={<TalkSkeleton fit={fit} />} />}
      {hasAny && !conversation && (
        <>
          <EmptyState
            icon="swap-horiz"
            title="Where do you want to talk?"
            message="You’re no longer in the conversation that was open here."
          >
            <Pill label="Choose a conversation" onPress={openSwitcher} />
          </EmptyState>
          <NowPlayingLine />
        </>
      )}
      <Switcher
        open={isSwitching}
        onClose={closeSwitcher}
        activeId={conversation?.id}
        onChoose={switchTo}
      />
    </Screen>
  );
}
