import { isIos, waitForNativeWork, os } from './os';

export const ImpactFeedbackStyle = { Medium: 'medium', Heavy: 'heavy' };
export const NotificationFeedbackType = { Warning: 'warning' };

/** Runs later, on the main queue. iOS mutes haptics while a recorder is running. */
async function playHaptic(style: string) {
  await waitForNativeWork();
  const isRecording = [...os.recorders].some(({ state }) => state === 'recording');
  if (!(isIos && isRecording)) os.haptics.push(style);
}

export const impactAsync = playHaptic;
export const notificationAsync = playHaptic;
export const selectionAsync = () => playHaptic('selection');
