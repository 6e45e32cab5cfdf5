import type { LocationProvider, Logger } from '@farhail/core';
import { SECOND, type LocationFix } from '@farhail/protocol';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { toPermission } from './permission';

const TASK_NAME = 'farhail.sharing';

// A resting phone must report too, or its pin would turn grey. iOS ignores the interval.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With this service, Android needs only the permission for "while using the app".
  foregroundService: {
    notificationTitle: 'Sharing your location',
    notificationBody: 'Open Farhail to stop.',
  },
};

const handlers = new Set<(fix: LocationFix) => void>();

const toLocationFix = ({ coords, timestamp }: Location.LocationObject): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy ?? 0,
  ageMs: Date.now() - timestamp,
});

function emitFix(location: Location.LocationObject | undefined) {
  const fix = location && toLocationFix(location);
  // iOS marks a position that means nothing with a negative accuracy.
  if (fix && fix.accuracyM >= 0) handlers.forEach((handler) => handler(fix));
}

// At the top level, because the system may start the app only to deliver these. An error has no data.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) =>
  emitFix(data?.locations?.at(-1)),
);

export const createLocationProvider = (logger: Logger): LocationProvider => ({
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  locate: () =>
    Location.getCurrentPositionAsync({ accuracy: WATCH_OPTIONS.accuracy }).then(toLocationFix),

  watch() {
    const options = { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false };
    // With location switched off, the map just has no own dot.
    const pendingSubscription = Location.watchPositionAsync(options, emitFix).catch(
      (error: unknown) => {
        logger.warn('Location watch could not start', { error });
        return null;
      },
    );
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },

  async startTask() {
    // Android would start the task all the same, and never bring a fix.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off.');
    await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  },

  async stopTask() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },

  onFix(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
});
