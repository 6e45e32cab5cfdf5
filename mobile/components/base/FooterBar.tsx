import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Controls at a screen's foot. Their ground runs on under the home bar, which the screen keeps clear. */
export function FooterBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-line bg-panel"
      style={{ marginBottom: -bottom, paddingBottom: bottom }}
    >
      {children}
    </View>
  );
}
