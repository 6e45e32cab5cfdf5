import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsTapGuarded } from './TapGuard';

interface Props {
  label: string;
  /** Android's back button, the Escape key or VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole app that keeps touches, focus and screen readers to itself. */
export function Overlay({ label, onClose, children }: Props) {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View className="flex-1" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
  // iOS presents one modal at a time, so a sheet that leads to another sheet or to a picker would fail.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

/** Dims what lies under an overlay, and is a Close button if it has `onPress`. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const isTapGuarded = useIsTapGuarded();
  if (!onPress) return <View className="absolute inset-0 bg-scrim" />;
  return (
    <Pressable
      role="button"
      aria-label="Close"
      disabled={isTapGuarded}
      onPress={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}
