import { useRoute } from '@react-navigation/native';
import { EmptyState, Button, Screen } from '../components/base';
import { NoConversations } from '../components/conversations';
import { MiniPlayer } from '../components/listening';
import { SharingBanner } from '../components/map';
import {
  Alerts,
  TalkView,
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
  const {
    conversation,
    hasConversations,
    layout,
    isSwitcherOpen,
    openSwitcher,
    closeSwitcher,
    selectConversation,
  } = talk;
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
          <Button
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
      <SharingBanner />
      {conversation && isDriving && <DrivingView conversation={conversation} />}
      {conversation && !isDriving && (
        <TalkView conversation={conversation} layout={layout} onStartDriving={startDriving} />
      )}
      {!conversation && <Alerts />}
      {!hasConversations && <NoConversations skeleton={<TalkSkeleton layout={layout} />} />}
      {hasConversations && !conversation && (
        <>
          <EmptyState
            icon="swap-horiz"
            title="Where do you want to talk?"
            message="You’re no longer in the conversation that was open here."
          >
            <Button label="Choose a conversation" onPress={openSwitcher} />
          </EmptyState>
          <MiniPlayer />
        </>
      )}
      <Switcher
        open={isSwitcherOpen}
        onClose={closeSwitcher}
        activeId={conversation?.id}
        onSelect={selectConversation}
      />
    </Screen>
  );
}
