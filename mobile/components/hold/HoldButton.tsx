import { useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useHold, useMicrophoneDenied, useOnCancel } from '../../hooks/useHold';
import { useHoldControl, type Area } from '../../hooks/useHoldControl';
import { Icon, PulseRings, Text } from '../base';

// The name never changes, since a screen reader would say the new one into the clip.
const NAME = 'Hold to talk';
// Far enough that a drifting thumb does not get there.
const CANCEL = { gap: 84, width: 204, height: 48 };
const PRESSED_SCALE = 0.94;
const RING_WIDTH = 14;

const DISCS = {
  ready: { ground: 'bg-fillBlue', icon: 'mic', tone: 'white' },
  live: { ground: 'bg-fillRed', icon: 'mic', tone: 'white' },
  off: { ground: 'bg-quiet', icon: 'mic-off', tone: 'inkSoft' },
} as const;

interface Props {
  conversationId: string;
  size: number;
  /** For a button at the screen's right edge, where a centred Cancel target would not fit. */
  atEdge?: boolean;
  disabled?: boolean;
}

/** The talk button, at any size. Its Cancel target appears above it, outside its own box. */
export function HoldButton(props: Props) {
  const isDenied = useMicrophoneDenied();
  if (!isDenied && !props.disabled) return <WorkingButton {...props} />;
  return (
    <Pressable role="button" aria-label={NAME} disabled>
      <Disc look="off" size={props.size} />
    </Pressable>
  );
}

function WorkingButton({ conversationId, size, atEdge }: Props) {
  const { phase } = useHold();
  const cancelArea = useMemo((): Area => {
    const { gap, width, height } = CANCEL;
    return { width, height, top: -gap - height, left: (size - width) / (atEdge ? 1 : 2) };
  }, [size, atEdge]);
  const { gesture, screenReader } = useHoldControl(conversationId, cancelArea);
  const sink = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(phase === 'idle' ? 1 : PRESSED_SCALE, { duration: 90 }) }],
  }));
  const isLive = phase === 'recording';

  return (
    <View>
      {isLive && <PulseRings colour="fillRed" reach={1 + (2 * RING_WIDTH) / size} />}
      {/* Without a layer of its own, Chromium paints the disc's square into the rings. */}
      <GestureDetector gesture={gesture}>
        <Pressable
          role="button"
          aria-label={NAME}
          className="rounded-full web:will-change-transform"
          {...screenReader}
        >
          <Animated.View style={sink}>
            <Disc look={isLive ? 'live' : 'ready'} size={size} />
          </Animated.View>
        </Pressable>
      </GestureDetector>
      {isLive && <CancelTarget area={cancelArea} />}
    </View>
  );
}

function Disc({ look, size }: { look: keyof typeof DISCS; size: number }) {
  const { ground, icon, tone } = DISCS[look];
  return (
    <View
      className={`items-center justify-center rounded-full ${ground}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} tone={tone} size={Math.max(24, Math.round(size * 0.41))} />
    </View>
  );
}

function CancelTarget({ area }: { area: Area }) {
  const isAimedAt = useOnCancel();
  const tone = isAimedAt ? 'page' : 'ink';
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute rounded-full bg-page shadow-md"
      style={area}
    >
      <View
        className={`flex-1 flex-row items-center justify-center gap-2 rounded-full border border-line px-3 ${isAimedAt ? 'bg-ink' : 'bg-quiet'}`}
      >
        <Icon name={isAimedAt ? 'delete' : 'close'} size={20} tone={tone} />
        <Text
          variant="label"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          tight
          className="shrink"
        >
          {isAimedAt ? 'Release to cancel' : 'Slide here to cancel'}
        </Text>
      </View>
    </View>
  );
}
