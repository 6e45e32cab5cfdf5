import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePushToTalkState, useMicrophoneDenied } from '../../hooks/usePushToTalk';
import { useHoldControl } from '../../hooks/useHoldControl';
import { useTalkButtonLabel } from '../../hooks/useTalkCaption';
import { Icon, PulseRings } from '../base';
import { CANCEL, CANCEL_ZONE_Y, CancelTarget } from './CancelTarget';

const PRESSED_SCALE = 0.94;
const RING_WIDTH = 14;

export const BUTTON_VARIANTS = {
  ready: { backgroundClass: 'bg-fillPrimary', icon: 'mic', tone: 'white' },
  live: { backgroundClass: 'bg-fillError', icon: 'mic', tone: 'white' },
  off: { backgroundClass: 'bg-surfaceMuted', icon: 'mic-off', tone: 'foregroundMuted' },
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
  const label = useTalkButtonLabel(props.conversationId);
  if (!isDenied && !props.disabled) return <EnabledButton {...props} />;
  return (
    <Pressable role="button" aria-label={label} disabled>
      <ButtonCircle variant="off" size={props.size} />
    </Pressable>
  );
}

function EnabledButton({ conversationId, size, atEdge }: Props) {
  const { phase } = usePushToTalkState();
  const label = useTalkButtonLabel(conversationId);
  const { gesture, buttonProps } = useHoldControl(conversationId, CANCEL_ZONE_Y);
  const pressedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(phase === 'idle' ? 1 : PRESSED_SCALE, { duration: 90 }) }],
  }));
  const isRecording = phase === 'recording';

  return (
    <View>
      {isRecording && <PulseRings color="fillError" reach={1 + (2 * RING_WIDTH) / size} />}
      <GestureDetector gesture={gesture}>
        <Pressable role="button" aria-label={label} className="rounded-full" {...buttonProps}>
          <Animated.View style={pressedStyle}>
            <ButtonCircle variant={isRecording ? 'live' : 'ready'} size={size} />
          </Animated.View>
        </Pressable>
      </GestureDetector>
      {isRecording && (
        <CancelTarget left={atEdge ? size - CANCEL.width : (size - CANCEL.width) / 2} />
      )}
    </View>
  );
}

function ButtonCircle({ variant, size }: { variant: keyof typeof BUTTON_VARIANTS; size: number }) {
  const { backgroundClass, icon, tone } = BUTTON_VARIANTS[variant];
  return (
    <View
      className={`items-center justify-center rounded-full ${backgroundClass}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} tone={tone} size={Math.max(24, Math.round(size * 0.41))} />
    </View>
  );
}
