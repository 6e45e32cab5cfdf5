import type { OwnShare } from '@farhail/core';
import { SHARING, type Conversation } from '@farhail/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';

export function useShareControl({ id, isPublic }: Conversation) {
  const { sharing, locationTracker } = useClientSession();
  const share = useStore(sharing.state, ({ shares }) =>
    shares.find(({ conversationId }) => conversationId === id),
  );
  const [chosen, setChosen] = useState(share?.minutes ?? SHARING.minutes[0]);
  const [isWarning, setWarning] = useState(false);
  const start = () => sharing.start(id, chosen);

  return {
    share,
    minutes: share?.minutes ?? chosen,
    isDenied: useStore(locationTracker.state, ({ permission }) => permission === 'denied'),
    warning: { open: isWarning, onClose: () => setWarning(false), onConfirm: start },

    toggle(isOn: boolean) {
      if (!isOn) return sharing.stop(id);
      return isPublic ? setWarning(true) : start();
    },

    /** During a share, the new duration runs from now. */
    async choose(minutes: OwnShare['minutes']) {
      if (share) await sharing.start(id, minutes);
      setChosen(minutes);
    },
  };
}
