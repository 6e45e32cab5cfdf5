import { POST_ROLL_MS } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { IconName, Tone } from '../components/base';
import { useClientSession } from '../context/clientSession';
import { isolateBidiText } from '../utils/textFormat';
import { useConversationTitle } from './useConversation';
import { usePushToTalkState, useIsOnCancel } from './usePushToTalk';
import { useOffline } from './useOffline';

type TalkPhase = 'idle' | 'opening' | 'recording' | 'cancelling' | 'closing' | 'sending' | 'sent';

interface Caption {
  text: string;
  tone: Tone;
  icon?: IconName;
  /** Whether the destination's title follows `text`. */
  hasDestination?: boolean;
}

interface TalkStatus {
  phase: TalkPhase;
  conversationId: string;
}

const CAPTIONS: Record<TalkPhase, Caption> = {
  idle: { text: 'Hold to talk to', tone: 'foreground', hasDestination: true },
  opening: { text: 'Wait for the buzz', tone: 'foregroundMuted' },
  recording: { text: 'Release to send to', tone: 'foregroundError', hasDestination: true },
  cancelling: { text: 'Nothing will be sent', tone: 'foregroundMuted' },
  // Whether there is a clip to send is known only once the microphone has closed.
  closing: { text: '', tone: 'foreground' },
  sending: { text: 'Sending to', tone: 'foregroundMuted', icon: 'schedule', hasDestination: true },
  sent: { text: 'Sent to', tone: 'foregroundSuccess', icon: 'check', hasDestination: true },
};

const DURATIONS_MS = { closing: 3 * POST_ROLL_MS, sent: 2 * SECOND };

function useTransientStatus(): TalkStatus | null {
  const { pushToTalk, sessionEvents, scheduler } = useClientSession();
  const [status, setStatus] = useState<TalkStatus | null>(null);

  useEffect(() => {
    const resetTimer = scheduler.createTimer(() => setStatus(null));
    const showStatus = (phase: keyof typeof DURATIONS_MS, conversationId: string) => {
      setStatus({ phase, conversationId });
      resetTimer.set(DURATIONS_MS[phase]);
    };
    const disposers = [
      pushToTalk.state.subscribe((current, previous) => {
        if (current.phase === 'idle' && previous.phase !== 'idle')
          showStatus('closing', previous.conversationId);
      }),
      sessionEvents.on('sent', ({ kind, conversationId }) => {
        if (kind === 'voice') showStatus('sent', conversationId);
      }),
      resetTimer.clear,
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [pushToTalk, sessionEvents, scheduler]);

  return status;
}

/** After a release, the result names the clip's conversation, which may not be `conversationId`. */
function useTalkStatus(conversationId: string): TalkStatus {
  const { outbox } = useClientSession();
  const pushToTalkState = usePushToTalkState();
  const isOnCancel = useIsOnCancel();
  const transientStatus = useTransientStatus();
  const isOffline = useOffline();
  const pendingClip = useStore(outbox.state, ({ items }) =>
    items.findLast(({ content, failure }) => content.kind === 'voice' && !failure),
  );
  if (pushToTalkState.phase === 'recording' && isOnCancel)
    return { phase: 'cancelling', conversationId };
  if (pushToTalkState.phase !== 'idle') return pushToTalkState;
  if (pendingClip && !isOffline)
    return { phase: 'sending', conversationId: pendingClip.conversationId };
  return transientStatus ?? { phase: 'idle', conversationId };
}

/** Returns the line under the talk button, such as "Sent to Fleet North". */
export function useTalkCaption(conversationId: string): Caption {
  const status = useTalkStatus(conversationId);
  const title = useConversationTitle(status.conversationId) ?? '';
  const caption = CAPTIONS[status.phase];
  return caption.hasDestination
    ? { ...caption, text: `${caption.text} ${isolateBidiText(title)}` }
    : caption;
}

/** Returns the line above the title of `conversationId` on the driving button. */
export function useDrivingCaption(conversationId: string): Caption {
  const status = useTalkStatus(conversationId);
  const isShown = status.conversationId === conversationId && status.phase !== 'closing';
  return CAPTIONS[isShown ? status.phase : 'idle'];
}

/** Constant during a hold, since a screen reader would speak a new label into the clip. */
export const useTalkButtonLabel = (conversationId: string): string =>
  `${CAPTIONS.idle.text} ${useConversationTitle(conversationId) ?? ''}`;
