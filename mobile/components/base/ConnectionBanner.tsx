import { SECOND } from '@farhail/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useOffline } from '../../hooks/useOffline';
import { announce } from '../../utils/announce';
import { Text } from './Text';

const OFFLINE = 'No network – clips will send when connected';
const BACK = 'Connected';
const BACK_FOR_MS = 2 * SECOND;
const SLIDE = { duration: 300 };
const ONE_LINE = 28;

export function ConnectionBanner() {
  const isOffline = useOffline();
  const isFocused = useIsFocused();
  const [isOpen, setOpen] = useState(isOffline);
  const [height, setHeight] = useState(ONE_LINE);
  if (isOffline && !isOpen) setOpen(true);
  const words = isOpen && isFocused && (isOffline ? OFFLINE : BACK);

  useEffect(() => {
    if (isOffline || !isOpen) return;
    const timer = setTimeout(() => setOpen(false), BACK_FOR_MS);
    return () => clearTimeout(timer);
  }, [isOffline, isOpen]);

  useEffect(() => {
    if (words) announce(words);
  }, [words]);

  const slide = useAnimatedStyle(() => ({ height: withTiming(isOpen ? height : 0, SLIDE) }));
  return (
    <Animated.View style={[{ overflow: 'hidden' }, slide]}>
      <View
        role="status"
        onLayout={({ nativeEvent }) => setHeight(Math.max(ONE_LINE, nativeEvent.layout.height))}
        className={`absolute inset-x-0 min-h-7 justify-center px-2 py-1 ${isOffline ? 'bg-quiet' : 'bg-fillGreen'}`}
      >
        <Text variant="strip" tone={isOffline ? 'ink' : 'white'} tight className="text-center">
          {words}
        </Text>
      </View>
    </Animated.View>
  );
}
