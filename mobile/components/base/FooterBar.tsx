import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Controls at the bottom of a screen. The background extends under the bottom safe-area inset. */
export function FooterBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-divider bg-surfaceRaised"
      style={{ marginBottom: -bottom, paddingBottom: bottom }}
    >
      {children}
    </View>
  );
}
