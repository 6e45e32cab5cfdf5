import { SECOND } from '@farhail/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useOffline } from '../../hooks/useOffline';
import { announce } from '../../utils/announce';
import { Text } from './Text';

const OFFLINE_MESSAGE = 'No network – clips will send when connected';
const RECONNECTED_MESSAGE = 'Connected';
const RECONNECTED_DURATION_MS = 2 * SECOND;
const SLIDE_ANIMATION = { duration: 300 };
const MIN_HEIGHT = 28;

export function ConnectionBanner() {
  const isOffline = useOffline();
  const isFocused = useIsFocused();
  const [isOpen, setOpen] = useState(isOffline);
  const [height, setHeight] = useState(MIN_HEIGHT);
  if (isOffline && !isOpen) setOpen(true);
  const message = isOpen && isFocused && (isOffline ? OFFLINE_MESSAGE : RECONNECTED_MESSAGE);

  useEffect(() => {
    if (isOffline || !isOpen) return;
    const timer = setTimeout(() => setOpen(false), RECONNECTED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOffline, isOpen]);

  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(isOpen ? height : 0, SLIDE_ANIMATION),
  }));
  return (
    <Animated.View style={[{ overflow: 'hidden' }, heightStyle]}>
      <View
        role="status"
        onLayout={({ nativeEvent }) => setHeight(Math.max(MIN_HEIGHT, nativeEvent.layout.height))}
        className={`absolute inset-x-0 min-h-7 justify-center px-2 py-1 ${isOffline ? 'bg-surfaceMuted' : 'bg-fillSuccess'}`}
      >
        <Text
          variant="strip"
          tone={isOffline ? 'foreground' : 'white'}
          tight
          className="text-center"
        >
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
