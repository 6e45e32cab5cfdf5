import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { Palette } from '../../constants/palette';
import { usePalette } from '../../hooks/usePalette';

const SPREAD = { duration: 1100, easing: Easing.out(Easing.quad) };
const SECOND_RING_AFTER_MS = 280;
const STILL_AT = 0.5;

interface Props {
  color: keyof Palette;
  /** How large the rings grow, as a multiple of the disc. */
  reach?: number;
}

/** Rings that spread from a disc. Put it before the disc, in a parent of the disc's size. */
export function PulseRings({ color, reach = 1.4 }: Props) {
  return [0, SECOND_RING_AFTER_MS].map((delayMs) => (
    <Ring key={delayMs} color={color} reach={reach} delayMs={delayMs} />
  ));
}

function Ring({ color, reach, delayMs }: Required<Props> & { delayMs: number }) {
  const backgroundColor = usePalette()[color];
  const isStill = useReducedMotion();
  const spread = useSharedValue(isStill ? STILL_AT : 0);

  useEffect(() => {
    if (!isStill) spread.set(withDelay(delayMs, withRepeat(withTiming(1, SPREAD), -1)));
  }, [isStill, spread, delayMs]);

  const motion = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - spread.get()),
    transform: [{ scale: 1 + (reach - 1) * spread.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor }, motion]} />
  );
}

const styles = StyleSheet.create({ ring: { borderRadius: 999, pointerEvents: 'none' } });
