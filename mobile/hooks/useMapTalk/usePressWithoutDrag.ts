import { useRef } from 'react';
import type { PressableProps } from 'react-native';

const MAX_PRESS_DISTANCE = 10;

/**
 * Ignores a press that ends a pan: the pin moves with the finger, so the touch never leaves it.
 * It uses `onTouchStart`, because React Native dispatches no pointer events by default.
 */
export function usePressWithoutDrag(onPress: () => void): PressableProps {
  const touchStart = useRef<{ pageX: number; pageY: number }>(null);
  return {
    onTouchStart: ({ nativeEvent }) => void (touchStart.current = nativeEvent),
    onPress({ nativeEvent: end }) {
      const start = touchStart.current ?? end;
      touchStart.current = null;
      const distance = Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY);
      const isDrag = distance > MAX_PRESS_DISTANCE;
      if (!isDrag) onPress();
    },
  };
}
