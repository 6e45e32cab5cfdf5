import type { Logger, PushGateway } from '@farhail/core';
import { PUSH_TEXT, PushAlert } from '@farhail/protocol';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { Ringtone } from './audio/ringtone';

/** An alert's kind is also the id of its Android channel. The tones are bundled by app.json. */
const CHANNELS = {
  clip: { name: 'Waiting clips', sound: 'clip.wav' },
  call: { name: 'Calls', sound: 'call.wav' },
} satisfies Record<PushAlert['kind'], { name: string; sound: string }>;

const parseAlert = ({ request }: Notifications.Notification) =>
  PushAlert.safeParse(request.content.data).data;

/** Call first: Android fixes a channel's tone at creation, and asks permission only if one exists. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      ...channel,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function showAlert(alert: PushAlert, ringtone: Ringtone) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) {
    // The system would drop the notification, and its tone with it.
    if (alert.kind === 'call') await ringtone.play();
    return;
  }
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: alert.kind,
    content: { ...PUSH_TEXT[alert.kind], data: alert, sound: CHANNELS[alert.kind].sound },
    trigger: { channelId: alert.kind },
  });
}

async function dismissAlerts(kind: PushAlert['kind'], ringtone: Ringtone) {
  if (kind === 'call') ringtone.stop();
  for (const shown of await Notifications.getPresentedNotificationsAsync()) {
    if (parseAlert(shown)?.kind === kind)
      await Notifications.dismissNotificationAsync(shown.request.identifier);
  }
}

/** Called only in the foreground, which for the system lasts until shortly after locking. */
async function handleNotification(notification: Notifications.Notification) {
  const hidden = AppState.currentState !== 'active';
  return {
    shouldShowBanner: hidden,
    shouldShowList: hidden,
    shouldPlaySound: hidden || parseAlert(notification)?.kind === 'call',
    shouldSetBadge: false,
  };
}

export function createPushGateway(ringtone: Ringtone, logger: Logger): PushGateway {
  Notifications.setNotificationHandler({ handleNotification });
  let changeQueue = Promise.resolve();
  // A dismissal must not overtake what it dismisses.
  const enqueueChange = (change: () => Promise<void>) =>
    void (changeQueue = changeQueue
      .then(change)
      .catch((error: unknown) => logger.warn('Showing or dismissing an alert failed', { error })));

  return {
    show: (alert) => enqueueChange(() => showAlert(alert, ringtone)),
    dismiss: (kind) => enqueueChange(() => dismissAlerts(kind, ringtone)),

    async register() {
      await createChannels();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      if (!granted) return null;
      // This rejects in a build with no push vendor.
      const token = await Notifications.getDevicePushTokenAsync().catch((error: unknown) => {
        logger.info('No push token is available', { error });
        return null;
      });
      return token && String(token.data);
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const alert = parseAlert(notification);
        if (alert) handler(alert);
      });
      return () => subscription.remove();
    },

    onTap(handler) {
      function deliver(response: Notifications.NotificationResponse | null) {
        const alert = response && parseAlert(response.notification);
        if (alert) handler(alert);
      }
      // The library keeps the last tap. It is left there only while it is the one that started the
      // app, so each first listener gets it and the next account or a rebuilt screen does not.
      queueMicrotask(() => deliver(Notifications.getLastNotificationResponse()));
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        deliver(response);
      });
      return () => {
        subscription.remove();
        Notifications.clearLastNotificationResponse();
      };
    },
  };
}
