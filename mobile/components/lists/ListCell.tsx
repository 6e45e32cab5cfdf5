import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * A FlashList row. When a list shrinks, a late layout event can reach the handler of a position
 * that is gone, which makes FlashList throw. This gives each event to the row's present handler.
 */
export function ListCell({
  onLayout,
  index: _index,
  ...view
}: ComponentProps<typeof View> & { index: number }) {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => (handler.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => handler.current?.(event)} />;
}
