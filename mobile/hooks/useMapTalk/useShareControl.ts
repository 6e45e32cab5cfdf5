import { findShare, type OwnShare } from '@farhail/core';
import { SHARING, type Conversation } from '@farhail/protocol';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { formatShareStatus } from '../../utils/mapLabels';
import { showFailure } from '../../utils/toasts';
import { useErrorLogger } from '../useErrorLogger';
import { useOffline } from '../useOffline';

/** The controls never wait for the server, so a later choice can always replace an earlier one. */
export function useShareControl({ id, isPublic }: Conversation) {
  const { sharing, locationTracker } = useClientSession();
  const sharingState = useStore(sharing.state);
  const isDenied = useStore(locationTracker.state, ({ permission }) => permission === 'denied');
  const logError = useErrorLogger();
  const isOffline = useOffline();
  const localShare = findShare([...sharingState.starting, ...sharingState.shares], id);
  const isRemote = !localShare && !!findShare(sharingState.remoteShares, id);
  const [selectedMinutes, setSelectedMinutes] = useState(localShare?.minutes ?? SHARING.minutes[0]);
  const [isWarningOpen, setWarningOpen] = useState(false);

  useEffect(() => sharing.refresh(), [sharing]);

  function startShare(minutes: OwnShare['minutes']) {
    sharing.start(id, minutes).catch((error: unknown) => {
      logError('Location sharing could not start', error);
      showFailure(error);
    });
  }

  return {
    isOn: !!localShare || isRemote,
    isRemote,
    isDenied,
    status: formatShareStatus(sharingState, id, { isOffline, isDenied }),
    minutes: localShare?.minutes ?? selectedMinutes,
    warning: {
      open: isWarningOpen,
      onClose: () => setWarningOpen(false),
      onConfirm: () => startShare(selectedMinutes),
    },

    setSharing(isOn: boolean) {
      if (!isOn) sharing.stop(id);
      else if (isPublic) setWarningOpen(true);
      else startShare(selectedMinutes);
    },

    /** During a share, the new duration runs from now. */
    selectDuration(minutes: OwnShare['minutes']) {
      setSelectedMinutes(minutes);
      if (localShare) startShare(minutes);
    },
  };
}
