import { CLIP, SECOND } from '@farhail/protocol';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useClientSession } from '../../context/clientSession';
import { usePushToTalkState } from '../../hooks/usePushToTalk';
import { formatMinutesSeconds } from '../../utils/time';
import { Text } from '../base';

const INITIAL_LEVELS = Array.from({ length: 28 }, () => 0);
const BAR_HEIGHT = { min: 3, max: 26 };
const COUNTDOWN_MS = 10 * SECOND;
const TIMER_INTERVAL_MS = 200;

/** The input level and the elapsed time. Rendered only in the `recording` phase. */
export function RecordingMeter({ className = '' }: { className?: string }) {
  const state = usePushToTalkState();
  if (state.phase !== 'recording') return null;
  return (
    <View
      aria-hidden
      className={`flex-row items-center justify-between gap-3 rounded-3xl bg-fillError px-5 ${className}`}
    >
      <LevelBars />
      <Timer startedAt={state.startedAt} />
    </View>
  );
}

function LevelBars() {
  const { meter } = useClientSession().pushToTalk;
  const levels = useSharedValue(INITIAL_LEVELS);

  useEffect(() => {
    let recentLevels = INITIAL_LEVELS;
    return meter.subscribe(({ level }) => {
      recentLevels = [...recentLevels.slice(1), level];
      levels.set(recentLevels);
    });
  }, [meter, levels]);

  return (
    <View className="shrink flex-row items-center justify-end gap-[2.5px] overflow-hidden">
      {INITIAL_LEVELS.map((_, index) => (
        <LevelBar key={index} index={index} levels={levels} />
      ))}
    </View>
  );
}

function LevelBar({ index, levels }: { index: number; levels: SharedValue<number[]> }) {
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * (levels.get()[index] ?? 0)) / 100),
  }));
  return (
    <Animated.View style={heightStyle}>
      <View className="w-[3px] flex-1 rounded-full bg-white" />
    </Animated.View>
  );
}

function Timer({ startedAt }: { startedAt: number }) {
  const { scheduler } = useClientSession();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const updateSeconds = () => setSeconds(Math.floor((scheduler.now() - startedAt) / SECOND));
    const timer = setInterval(updateSeconds, TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scheduler, startedAt]);

  const remainingMs = Math.max(0, CLIP.maxMs - seconds * SECOND);
  return (
    <Text
      variant="rowTitle"
      tone="white"
      tight
      className="shrink-0"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {remainingMs > COUNTDOWN_MS
        ? formatMinutesSeconds(seconds * SECOND)
        : `${remainingMs / SECOND} s left`}
    </Text>
  );
}
