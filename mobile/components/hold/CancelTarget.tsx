import { View } from 'react-native';
import { useIsOnCancel } from '../../hooks/usePushToTalk';
import { Icon, Text } from '../base';

// `gap` exceeds unintended pointer movement.
export const CANCEL = { gap: 84, width: 204, height: 48 };
// The zone starts just below the target and has no other edge, so a slide that overshoots cancels.
export const CANCEL_ZONE_Y = -CANCEL.gap + 12;

/** Positioned above its parent. Without `left`, it follows the parent's alignment. */
export function CancelTarget({ left }: { left?: number }) {
  const { gap, width, height } = CANCEL;
  const isOnCancel = useIsOnCancel();
  const tone = isOnCancel ? 'surfaceBase' : 'foreground';
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute rounded-full bg-surfaceBase shadow-md"
      style={{ left, top: -gap - height, width, height }}
    >
      <View
        className={`flex-1 flex-row items-center justify-center gap-2 rounded-full border border-divider px-3 ${isOnCancel ? 'bg-foreground' : 'bg-surfaceMuted'}`}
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
