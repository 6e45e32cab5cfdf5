import { findShare } from '@farhail/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';

/** Subscribes to the pins and to the phone's own position while the map screen has the focus. */
export function useMapTalk(conversationId: string) {
  const { createPinStore, locationTracker, sharing, userId } = useClientSession();
  const pinStore = useMemo(() => createPinStore(conversationId), [createPinStore, conversationId]);
  const { pins, status } = useStore(pinStore.state);
  const { fix, permission } = useStore(locationTracker.state);
  const hasRemoteShare = useStore(
    sharing.state,
    ({ remoteShares }) => !!findShare(remoteShares, conversationId),
  );
  const otherPins = useMemo(() => pins.filter((pin) => pin.userId !== userId), [pins, userId]);

  useFocusEffect(pinStore.subscribe);
  useFocusEffect(
    useCallback(
      () => (permission === 'granted' ? locationTracker.watch() : undefined),
      [locationTracker, permission],
    ),
  );

  return {
    // This phone is drawn as a dot, so the user's pin shows only if another phone reports it.
    pins: hasRemoteShare ? pins : otherPins,
    otherCount: otherPins.length,
    ownFix: fix,
    isSharing: pins.some((pin) => pin.userId === userId),
    status,
    reload: pinStore.reload,
  };
}
