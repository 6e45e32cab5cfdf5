import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRadio } from '../../context/radio';
import { useOwnShare } from './useShareControl';

/** Who is on the map. Both the pins and the phone's own position are followed only while it shows. */
export function useMapTalk(conversationId: string) {
  const { pinsOf, whereabouts, userId } = useRadio();
  const board = useMemo(() => pinsOf(conversationId), [pinsOf, conversationId]);
  const { pins, status } = useStore(board.state);
  const { fix, permission } = useStore(whereabouts.state);
  const isSharing = !!useOwnShare(conversationId);

  useFocusEffect(board.follow);
  useFocusEffect(
    useCallback(
      () => (permission === 'granted' ? whereabouts.watch() : undefined),
      [whereabouts, permission],
    ),
  );

  return {
    // The dot stands for this phone. The user gets a pin only when another of their phones shares.
    pins: useMemo(
      () => pins.filter((pin) => !isSharing || pin.userId !== userId),
      [pins, isSharing, userId],
    ),
    own: fix,
    isSharing,
    status,
    reload: board.reload,
  };
}
