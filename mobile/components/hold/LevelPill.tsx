import { CLIP, SECOND } from '@farhail/protocol';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useClientSession } from '../../context/clientSession';
import { useHold } from '../../hooks/useHold';
import { formatMinutesSeconds } from '../../utils/time';
import { Text } from '../base';

const SILENCE = Array.from({ length: 28 }, () => 0);
const BAR = { lowest: 3, highest: 26 };
const COUNTDOWN_MS = 10 * SECOND;
const TICK_MS = 200;

/** Live loudness and time, shown only while the microphone is really capturing. */
export function LevelPill({ className = '' }: { className?: string }) {
  const state = useHold();
  if (state.phase !== 'recording') return null;
  return (
    <View
      aria-hidden
      className={`flex-row items-center justify-between gap-3 rounded-3xl bg-fillRed px-5 ${className}`}
    >
      <LiveBars />
      <Timer startedAt={state.startedAt} />
    </View>
  );
}

function LiveBars() {
  const { meter } = useClientSession().pushToTalk;
  const levels = useSharedValue(SILENCE);

  useEffect(() => {
    let recent = SILENCE;
    return meter.subscribe(({ level }) => {
      recent = [...recent.slice(1), level];
      levels.set(recent);
    });
  }, [meter, levels]);

  return (
    <View className="shrink flex-row items-center justify-end gap-[2.5px] overflow-hidden">
      {SILENCE.map((_, index) => (
        <LiveBar key={index} index={index} levels={levels} />
      ))}
    </View>
  );
}

function LiveBar({ index, levels }: { index: number; levels: SharedValue<number[]> }) {
  const loudness = useAnimatedStyle(() => ({
    height: Math.max(BAR.lowest, (BAR.highest * (levels.get()[index] ?? 0)) / 100),
  }));
  return (
    <Animated.View style={loudness}>
      <View className="w-[3px] flex-1 rounded-full bg-white" />
    </Animated.View>
  );
}

function Timer({ startedAt }: { startedAt: number }) {
  const { scheduler } = useClientSession();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const tick = () => setSeconds(Math.floor((scheduler.now() - startedAt) / SECOND));
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [scheduler, startedAt]);

  const leftMs = Math.max(0, CLIP.maxMs - seconds * SECOND);
  return (
    <Text
      variant="rowTitle"
      tone="white"
      tight
      className="shrink-0"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {leftMs > COUNTDOWN_MS ? formatMinutesSeconds(seconds * SECOND) : `${leftMs / SECOND} s left`}
    </Text>
  );
}
