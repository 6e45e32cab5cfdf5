import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useHold, useMicrophoneDenied, useOnCancel } from '../../hooks/useHold';
import { useHoldControl } from '../../hooks/useHoldControl';
import { Icon, PulseRings, Text } from '../base';

// The name never changes, since a screen reader would say the new one into the clip.
const NAME = 'Hold to talk';
// Far enough that a drifting thumb does not get there.
const CANCEL = { gap: 84, width: 204, height: 48 };
// The zone starts just below the target and has no other edge, so a slide that overshoots cancels.
const CANCEL_ZONE_Y = -CANCEL.gap + 12;
const PRESSED_SCALE = 0.94;
const RING_WIDTH = 14;

const DISCS = {
  ready: { backgroundClass: 'bg-fillBlue', icon: 'mic', tone: 'white' },
  live: { backgroundClass: 'bg-fillRed', icon: 'mic', tone: 'white' },
  off: { backgroundClass: 'bg-quiet', icon: 'mic-off', tone: 'inkSoft' },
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
      <Disc variant="off" size={props.size} />
    </Pressable>
  );
}

function WorkingButton({ conversationId, size, atEdge }: Props) {
  const { phase } = useHold();
  const { gesture, buttonProps } = useHoldControl(conversationId, CANCEL_ZONE_Y);
  const pressedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(phase === 'idle' ? 1 : PRESSED_SCALE, { duration: 90 }) }],
  }));
  const isLive = phase === 'recording';

  return (
    <View>
      {isLive && <PulseRings colour="fillRed" reach={1 + (2 * RING_WIDTH) / size} />}
      <GestureDetector gesture={gesture}>
        <Pressable role="button" aria-label={NAME} className="rounded-full" {...buttonProps}>
          <Animated.View style={pressedStyle}>
            <Disc variant={isLive ? 'live' : 'ready'} size={size} />
          </Animated.View>
        </Pressable>
      </GestureDetector>
      {isLive && <CancelTarget left={atEdge ? size - CANCEL.width : (size - CANCEL.width) / 2} />}
    </View>
  );
}

function Disc({ variant, size }: { variant: keyof typeof DISCS; size: number }) {
  const { backgroundClass, icon, tone } = DISCS[variant];
  return (
    <View
      className={`items-center justify-center rounded-full ${backgroundClass}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} tone={tone} size={Math.max(24, Math.round(size * 0.41))} />
    </View>
  );
}

function CancelTarget({ left }: { left: number }) {
  const { gap, width, height } = CANCEL;
  const isOnCancel = useOnCancel();
  const tone = isOnCancel ? 'page' : 'ink';
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute rounded-full bg-page shadow-md"
      style={{ left, top: -gap - height, width, height }}
    >
      <View
        className={`flex-1 flex-row items-center justify-center gap-2 rounded-full border border-line px-3 ${isOnCancel ? 'bg-ink' : 'bg-quiet'}`}
      >
        <Icon name={isOnCancel ? 'delete' : 'close'} size={20} tone={tone} />
        <Text
          variant="label"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          tight
          className="shrink"
        >
          {isOnCancel ? 'Release to cancel' : 'Slide here to cancel'}
        </Text>
      </View>
    </View>
  );
}
