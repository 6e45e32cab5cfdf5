import { isIos, listen, waitForNativeWork, os } from './os';

export const AndroidImportance = { HIGH: 6 };

let handler = null;
export const setNotificationHandler = (newHandler) => void (handler = newHandler);

export async function setNotificationChannelAsync(id: string, channel) {
  await waitForNativeWork();
  // A channel's sound is fixed when it is created.
  if (!os.channels.has(id)) os.channels.set(id, channel);
}

export const requestPermissionsAsync = async () => ({
  granted: os.allowsPrompts && (isIos || os.channels.size > 0),
});

export const getPermissionsAsync = async () => ({ granted: os.allowsPrompts });

export async function getDevicePushTokenAsync() {
  if (!os.pushToken) throw new Error('Unable to get Firebase Messaging instance.');
  return { data: os.pushToken };
}

/** Also how a push arrives. JavaScript receives it only while the app is in the foreground. */
export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  await waitForNativeWork();
  // Without permission the call succeeds, and the system drops the notification.
  if (!os.allowsPrompts) return;
  const notification = { request: { identifier, content } };
  let behaviour = { shouldShowList: true, shouldPlaySound: true };
  if (!os.isLocked) {
    os.events.emit('notification', notification);
    behaviour = await handler?.handleNotification(notification);
  }
  const tone = isIos ? content.sound : os.channels.get(trigger?.channelId)?.sound;
  if (behaviour?.shouldPlaySound) os.tones.push(tone ?? 'default');
  if (behaviour?.shouldShowList) os.tray.set(identifier, notification);
}

export const getPresentedNotificationsAsync = async () => [...os.tray.values()];
export const dismissNotificationAsync = async (identifier: string) =>
  void os.tray.delete(identifier);

export const addNotificationReceivedListener = (listener) => listen('notification', listener);
export const addNotificationResponseReceivedListener = (listener) => listen('tap', listener);
export const getLastNotificationResponse = () => os.lastTap;
export const clearLastNotificationResponse = () => void (os.lastTap = null);
