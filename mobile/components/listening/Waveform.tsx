import type { LocalMessage } from '@farhail/core';
import { CLIP, SECOND } from '@farhail/protocol';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { usePalette } from '../../hooks/usePalette';
import { formatMinutesSeconds } from '../../utils/time';
import { NATURAL_WAVE_WIDTH, WAVE, waveformPath } from '../../utils/waveformPath';
import { Text } from '../base';

const PROGRESS_ANIMATION = { duration: 150, easing: Easing.linear };

interface Props {
  clip: Pick<LocalMessage, 'levels' | 'durationMs'>;
  /** Whether this is the current clip. Only that one subscribes to the progress. */
  isCurrent: boolean;
}

export function Waveform({
  clip,
  isCurrent,
  width = NATURAL_WAVE_WIDTH,
}: Props & { width?: number }) {
  const { foregroundPrimary } = usePalette();
  const bars = (
    <Svg width={width} height={WAVE.height}>
      <Path
        d={waveformPath(clip.levels, width)}
        stroke={foregroundPrimary}
        strokeWidth={WAVE.barWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
  return (
    <View aria-hidden>
      <View className={isCurrent ? 'opacity-30' : 'opacity-100'}>{bars}</View>
      {isCurrent && (
        <PlayedPart pointsPerMs={width / (clip.durationMs || CLIP.maxMs)}>{bars}</PlayedPart>
      )}
    </View>
  );
}

function PlayedPart({ pointsPerMs, children }: { pointsPerMs: number; children: ReactNode }) {
  const { progress } = useClientSession().playback;
  const playedMs = useSharedValue(progress.getState().positionMs);
  useEffect(
    () =>
      progress.subscribe(({ positionMs }, before) =>
        playedMs.set(
          positionMs > before.positionMs ? withTiming(positionMs, PROGRESS_ANIMATION) : positionMs,
        ),
      ),
    [progress, playedMs],
  );
  const widthStyle = useAnimatedStyle(() => ({ width: playedMs.get() * pointsPerMs }));
  return (
    <Animated.View style={[{ position: 'absolute', overflow: 'hidden' }, widthStyle]}>
      {children}
    </Animated.View>
  );
}

/** The duration of `clip`, preceded by the playback position while `isCurrent`. */
export function ClipTime({ clip, isCurrent }: Props) {
  const length = formatMinutesSeconds(clip.durationMs ?? 0);
  const played = useStore(useClientSession().playback.progress, ({ positionMs }) =>
    isCurrent ? formatMinutesSeconds(positionMs - (positionMs % SECOND)) : null,
  );
  return (
    <Text variant="tag" tone="foregroundMuted" tight style={{ fontVariant: ['tabular-nums'] }}>
      {played ? `${played} / ${length}` : length}
    </Text>
  );
}
