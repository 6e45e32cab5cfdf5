import type { ClientSession } from '@farhail/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { PressableProps } from 'react-native';
import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import { showToast } from '../utils/toasts';

type PushToTalk = ClientSession['pushToTalk'];

/** The first press only opens the permission prompt, so a toast says that nothing was recorded. */
function startPress(pushToTalk: PushToTalk, conversationId: string) {
  if (pushToTalk.access.getState().permission === 'undetermined') {
    const unsubscribe = pushToTalk.access.subscribe(({ permission }) => {
      unsubscribe();
      if (permission === 'granted') showToast('The microphone is ready. Hold again to talk.');
    });
  }
  pushToTalk.press(conversationId);
}

/**
 * A hold lasts from the first pointer down to the last pointer up. The gesture is manual, because
 * `Gesture.LongPress` fails on a second pointer. Its state can be set only from a worklet, and Babel
 * makes worklets of the callbacks only while they are chained to `Gesture.Manual()`. On iOS a
 * cancelled touch does not finalize the gesture without `fail`.
 */
function createHoldGesture(pushToTalk: PushToTalk, conversationId: string, cancelZoneY: number) {
  const isInCancelZone = ({ y }: TouchData) => y <= cancelZoneY;

  const handleBegin = () => startPress(pushToTalk, conversationId);
  const handleMove = (touches: TouchData[]) =>
    pushToTalk.cancelTargetState.setState({ isOnCancel: touches.some(isInCancelZone) });
  const handlePointerUp = (liftedTouches: TouchData[], remainingCount: number) => {
    if (liftedTouches.some(isInCancelZone)) pushToTalk.cancel();
    else if (remainingCount === 0) handleMove(liftedTouches);
  };
  const handleFinalize = (wasReleased: boolean) => {
    if (wasReleased) pushToTalk.release();
    else void pushToTalk.interruptRecording();
  };

  return Gesture.Manual()
    .withTestId('talk')
    .onBegin(() => scheduleOnRN(handleBegin))
    .onTouchesDown((_event, stateManager) => stateManager.activate())
    .onTouchesMove(({ allTouches }) => scheduleOnRN(handleMove, allTouches))
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      scheduleOnRN(handlePointerUp, changedTouches, numberOfTouches);
      if (numberOfTouches === 0) stateManager.end();
    })
    .onTouchesCancelled((_event, stateManager) => stateManager.fail())
    .onFinalize((_event, wasReleased) => scheduleOnRN(handleFinalize, wasReleased));
}

/**
 * Connects a talk button to `pushToTalk`, for touch and for screen readers. A pointer at or above
 * `cancelZoneY`, measured from the button's top edge, cancels the clip when it lifts.
 */
export function useHoldControl(conversationId: string, cancelZoneY: number) {
  const { pushToTalk } = useClientSession();
  const { hostProps } = useServices();

  useFocusEffect(
    useCallback(
      // A covered or unmounted button receives no pointer-up event.
      () => () => {
        if (pushToTalk.state.getState().phase !== 'idle') void pushToTalk.interruptRecording();
      },
      [pushToTalk],
    ),
  );

  const gesture = useMemo(
    () => createHoldGesture(pushToTalk, conversationId, cancelZoneY),
    [pushToTalk, conversationId, cancelZoneY],
  );

  function toggleRecording() {
    if (pushToTalk.state.getState().phase === 'idle') startPress(pushToTalk, conversationId);
    else pushToTalk.release();
  }

  // VoiceOver sends a tap, and TalkBack an action.
  const buttonProps: PressableProps = {
    accessibilityHint: 'Activate to start, talk after the buzz, and activate again to send.',
    accessibilityActions: [
      { name: 'activate', label: 'Start or send a clip' },
      { name: 'cancel', label: 'Cancel the clip' },
    ],
    onAccessibilityTap: toggleRecording,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'activate' ? toggleRecording() : pushToTalk.cancel(),
    ...hostProps?.getTalkButtonProps(toggleRecording),
  };

  return { gesture, buttonProps };
}
