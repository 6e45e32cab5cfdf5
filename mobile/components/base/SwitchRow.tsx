import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useOptimisticToggle } from '../../hooks/useOptimisticToggle';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'leading' | 'aria-label'> {
  value: boolean;
  /** If it returns a promise, the switch shows the new value meanwhile and toasts a rejection. */
  onChange: (value: boolean) => unknown;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch. The platform's own would be a second, smaller control inside it. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const { isOn, toggle } = useOptimisticToggle(value, onChange);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Row
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.detail}
      aria-checked={isOn}
      detailLines={0}
      onPress={toggle}
      trailing={
        <View
          className={`w-[52px] items-start rounded-full p-1 ${isOn ? 'bg-fillBlue' : 'bg-quiet'}`}
        >
          <Animated.View style={slide}>
            <View className={`size-6 rounded-full ${isOn ? 'bg-white' : 'bg-inkSoft'}`} />
          </Animated.View>
        </View>
      }
      {...row}
    />
  );
}
