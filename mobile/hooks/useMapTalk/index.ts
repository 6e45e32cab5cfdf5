import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';

/** Who is on the map. Both the pins and the phone's own position are followed only while it shows. */
export function useMapTalk(conversationId: string) {
  const { createPinStore, locationTracker, userId } = useClientSession();
  const board = useMemo(() => createPinStore(conversationId), [createPinStore, conversationId]);
  const { pins, status } = useStore(board.state);
  const { fix, permission } = useStore(locationTracker.state);

  useFocusEffect(board.subscribe);
  useFocusEffect(
    useCallback(
      () => (permission === 'granted' ? locationTracker.watch() : undefined),
      [locationTracker, permission],
    ),
  );

  return {
    // The user is a dot, and needs no pin.
    pins: useMemo(() => pins.filter((pin) => pin.userId !== userId), [pins, userId]),
    own: fix,
    isSharing: pins.some((pin) => pin.userId === userId),
    status,
    reload: board.reload,
  };
}
