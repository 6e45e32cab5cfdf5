import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRadio } from '../../context/radio';

/** Who is on the map. Both the pins and the phone's own position are followed only while it shows. */
export function useMapTalk(conversationId: string) {
  const { pinsOf, whereabouts, userId } = useRadio();
  const board = useMemo(() => pinsOf(conversationId), [pinsOf, conversationId]);
  const { pins, status } = useStore(board.state);
  const { fix, permission } = useStore(whereabouts.state);

  useFocusEffect(board.follow);
  useFocusEffect(
    useCallback(
      () => (permission === 'granted' ? whereabouts.watch() : undefined),
      [whereabouts, permission],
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
