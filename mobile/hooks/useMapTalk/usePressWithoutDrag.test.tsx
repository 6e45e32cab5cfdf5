import { renderHook } from '@testing-library/react-native';
import { usePressWithoutDrag } from './usePressWithoutDrag';

test.each([
  { distance: 4, pressCount: 1 },
  { distance: 40, pressCount: 0 },
])('a touch that moves $distance px makes $pressCount presses', ({ distance, pressCount }) => {
  const onPress = jest.fn();
  const props = renderHook(() => usePressWithoutDrag(onPress)).result.current;
  props.onTouchStart({ nativeEvent: { pageX: 0, pageY: 0 } });
  props.onPress({ nativeEvent: { pageX: distance, pageY: 0 } });
  expect(onPress).toHaveBeenCalledTimes(pressCount);
});
