import type { ClientSession } from '@farhail/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { PressableProps } from 'react-native';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import { showToast } from '../utils/toasts';

/** A rectangle, measured from the button's top left corner. */
export interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

const ANY_DRIFT = 10_000;
const AIM_SLACK = 12;

const isOn = ({ left, top, width, height }: Area, { x, y }: { x: number; y: number }) =>
  Math.abs(x - left - width / 2) <= width / 2 + AIM_SLACK &&
  Math.abs(y - top - height / 2) <= height / 2 + AIM_SLACK;

/** The very first press only opens the system's prompt, and the talker must learn that nobody heard it. */
function press(pushToTalk: ClientSession['pushToTalk'], conversationId: string) {
  if (pushToTalk.access.getState().permission === 'undetermined') {
    const unsubscribe = pushToTalk.access.subscribe(({ permission }) => {
      unsubscribe();
      if (permission === 'granted') showToast('The microphone is ready. Hold again to talk.');
    });
  }
  pushToTalk.press(conversationId);
}

function createControl(
  pushToTalk: ClientSession['pushToTalk'],
  conversationId: string,
  cancelArea: Area,
) {
  // An object, because the worklets compiler gives gesture callbacks copies of plain variables.
  const finger = { isDown: false };
  const follow = ({ changedTouches }: GestureTouchEvent) =>
    pushToTalk.cancelTargetState.setState({
      isOnCancel: changedTouches.some((touch) => isOn(cancelArea, touch)),
    });

  // In a browser the gesture also follows a held Space or Enter.
  const gesture = Gesture.LongPress()
    .withTestId('talk')
    .minDuration(0)
    .maxDistance(ANY_DRIFT)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onBegin(() => {
      finger.isDown = true;
      press(pushToTalk, conversationId);
    })
    .onTouchesMove(follow)
    .onTouchesUp(follow)
    .onFinalize((_event, wasLifted) => {
      if (wasLifted) pushToTalk.release();
      else void pushToTalk.interruptRecording();
      // A lifted Space key is followed at once by a click, which must start nothing.
      setTimeout(() => (finger.isDown = false));
    });

  function toggle() {
    if (pushToTalk.state.getState().phase === 'idle') press(pushToTalk, conversationId);
    else pushToTalk.release();
  }

  // VoiceOver sends a tap, TalkBack an action, and a browser's screen reader a click of no pointer.
  const screenReader: PressableProps = {
    accessibilityHint: 'Activate to start, talk after the buzz, and activate again to send.',
    accessibilityActions: [
      { name: 'activate', label: 'Start or send a clip' },
      { name: 'cancel', label: 'Cancel the clip' },
    ],
    onAccessibilityTap: toggle,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'activate' ? toggle() : pushToTalk.cancel(),
    onPress({ nativeEvent }) {
      if (!finger.isDown && 'detail' in nativeEvent && nativeEvent.detail === 0) toggle();
    },
  };

  return { gesture, screenReader };
}

/** Ties a talk button to the radio's hold, for fingers, keys and screen readers. */
export function useHoldControl(conversationId: string, cancelArea: Area) {
  const { pushToTalk } = useClientSession();
  const { system } = useServices();

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = pushToTalk.state.subscribe(({ phase }) => {
        if (phase === 'recording') system.buzz();
      });
      // A button that is covered or gone will never see the finger lift.
      return () => {
        unsubscribe();
        if (pushToTalk.state.getState().phase !== 'idle') void pushToTalk.interruptRecording();
      };
    }, [pushToTalk, system]),
  );

  return useMemo(
    () => createControl(pushToTalk, conversationId, cancelArea),
    [pushToTalk, conversationId, cancelArea],
  );
}
