import type { HapticKind, Logger } from '@farhail/core';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  recordingStarted: () => impactAsync(ImpactFeedbackStyle.Heavy),
  recordingInterrupted: () => notificationAsync(NotificationFeedbackType.Warning),
  recordingCancelled: () => impactAsync(ImpactFeedbackStyle.Medium),
  cancelZoneEntered: () => selectionAsync(),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  incomingCall: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export function createHapticTrigger(logger: Logger) {
  return (kind: HapticKind): Promise<void> =>
    HAPTICS[kind]().catch((error: unknown) => logger.warn('Haptic failed', { error, kind }));
}
