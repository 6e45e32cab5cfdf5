import { POST_ROLL_MS } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { IconName, Tone } from '../components/base';
import { useClientSession } from '../context/clientSession';
import { useHold, useOnCancel } from './useHold';
import { useOffline } from './useOffline';

interface Caption {
  text: string;
  tone: Tone;
  icon?: IconName;
}

const CAPTIONS = {
  idle: { text: 'Hold to talk', tone: 'ink' },
  opening: { text: 'Wait for the buzz', tone: 'inkSoft' },
  recording: { text: 'Release to send', tone: 'inkRed' },
  cancelling: { text: 'Nothing will be sent', tone: 'inkSoft' },
  // Whether there is a clip to send is known only once the microphone has closed.
  closing: { text: '', tone: 'ink' },
  sending: { text: 'Sending', tone: 'inkSoft', icon: 'schedule' },
  sent: { text: 'Sent', tone: 'inkGreen', icon: 'check' },
} satisfies Record<string, Caption>;

const SHOWN_FOR_MS = { closing: 3 * POST_ROLL_MS, sent: 2 * SECOND };

function usePassingMoment() {
  const { pushToTalk, sessionEvents, scheduler } = useClientSession();
  const [moment, setMoment] = useState<keyof typeof SHOWN_FOR_MS | null>(null);

  useEffect(() => {
    const end = scheduler.createTimer(() => setMoment(null));
    const begin = (next: keyof typeof SHOWN_FOR_MS) => {
      setMoment(next);
      end.set(SHOWN_FOR_MS[next]);
    };
    const undo = [
      pushToTalk.state.subscribe(({ phase }) => phase === 'idle' && begin('closing')),
      sessionEvents.on('sent', ({ kind }) => kind === 'voice' && begin('sent')),
      end.clear,
    ];
    return () => undo.forEach((cancel) => cancel());
  }, [pushToTalk, sessionEvents, scheduler]);

  return moment;
}

/** The words under the talk button, from the press until the server has the clip. */
export function useTalkCaption(): Caption {
  const { outbox } = useClientSession();
  const { phase } = useHold();
  const isOnCancel = useOnCancel();
  const moment = usePassingMoment();
  const isOffline = useOffline();
  const hasClipUnderway = useStore(outbox.state, ({ items }) =>
    items.some(({ content, failure }) => content.kind === 'voice' && !failure),
  );
  if (phase === 'recording' && isOnCancel) return CAPTIONS.cancelling;
  if (phase !== 'idle') return CAPTIONS[phase];
  return CAPTIONS[hasClipUnderway && !isOffline ? 'sending' : (moment ?? 'idle')];
}
