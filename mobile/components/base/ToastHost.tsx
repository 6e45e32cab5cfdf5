import { resolveValue, useToaster } from '@backpackapp-io/react-native-toast';
import { useEffect, useId } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './Text';

const BELOW_HEADER = 68;

const useHosts = create(() => ({ ids: [] as string[] }));

/** A sheet is a window of its own that would dim a toast, so it brings a host, and the latest one draws. */
function useIsTopHost() {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useHosts(({ ids }) => ids.at(-1) === id);
}

/** Draws the newest toast. The library's own view hides itself when a screen reader is on. */
export function ToastHost() {
  const [newest] = useToaster().toasts;
  const { top } = useSafeAreaInsets();
  if (!useIsTopHost()) return null;
  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: top + BELOW_HEADER }}
    >
      {newest?.visible && (
        <Animated.View key={newest.id} entering={FadeInUp.duration(150)}>
          {/* The dark `foreground` is translucent, so it needs an opaque background. */}
          <View className="rounded-[22px] bg-surfaceBase shadow-lg">
            <View className="rounded-[22px] bg-foreground px-5 py-3">
              <Text variant="label" tone="surfaceBase" className="text-center">
                {resolveValue(newest.message, newest)}
              </Text>
            </View>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
