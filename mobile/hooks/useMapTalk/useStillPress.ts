import { useRef } from 'react';
import type { PressableProps } from 'react-native';

const SLACK = 10;

/** A pin travels with the pointer that pans the map, so the end of a pan can look like a press on it. */
export function useStillPress(onPress: () => void): PressableProps {
  const landedAt = useRef<{ pageX: number; pageY: number }>(null);
  return {
    onPointerDown: ({ nativeEvent }) => void (landedAt.current = nativeEvent),
    onPress({ nativeEvent: end }) {
      const start = landedAt.current ?? end;
      landedAt.current = null;
      const hasMoved = Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) > SLACK;
      if (!hasMoved) onPress();
    },
  };
}
