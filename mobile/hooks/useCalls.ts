import { getConversationTitle } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import { showToast } from '../utils/toasts';
import { isolateBidiText } from '../utils/textFormat';
import { useAppNavigation } from './useAppNavigation';

const HAPTIC_INTERVAL_MS = SECOND;

/** Mounted once. It vibrates while a call rings, and opens Talk when one is answered. */
export function useCalls() {
  const { calls, pushToTalk, conversationStore, userId } = useClientSession();
  const { system } = useServices();
  const navigateTo = useAppNavigation();
  const { incoming, outgoing } = useStore(calls.state);
  // A sheet would take the touch from a finger that is holding the talk button.
  const ringing = useStore(pushToTalk.state, ({ phase }) =>
    phase === 'idle' ? incoming[0] : undefined,
  );

  useEffect(() => {
    if (!ringing) return;
    Keyboard.dismiss();
    const triggerHaptic = () => void system.triggerHaptic('incomingCall');
    triggerHaptic();
    const timer = setInterval(triggerHaptic, HAPTIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [ringing, system]);

  useEffect(
    () =>
      calls.onConnected(({ caller, conversationId }) => {
        const conversation = conversationStore.find(conversationId);
        navigateTo.talk();
        if (conversation && caller.id === userId)
          showToast(
            `${isolateBidiText(getConversationTitle(conversation))} answered. Hold to talk.`,
          );
      }),
    [calls, conversationStore, navigateTo, userId],
  );

  return { incoming: ringing, outgoing: ringing ? null : outgoing };
}
