import type { LocationProvider, Logger } from '@farhail/core';
import { SECOND, type LocationFix } from '@farhail/protocol';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { toPermission } from './permission';

const TASK = 'farhail.sharing';

// A resting phone must report too, or its pin would turn grey. iOS ignores the interval.
const STEADY = { accuracy: Location.Accuracy.High, timeInterval: 5 * SECOND, distanceInterval: 0 };

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...STEADY,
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

function report(location: Location.LocationObject | undefined) {
  const fix = location && toLocationFix(location);
  // iOS marks a position that means nothing with a negative accuracy.
  if (fix && fix.accuracyM >= 0) handlers.forEach((handler) => handler(fix));
}

// At the top level, because the system may start the app only to deliver these. An error has no data.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) =>
  report(data?.locations?.at(-1)),
);

export const createLocationProvider = (logger: Logger): LocationProvider => ({
  permission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  locate: () => Location.getCurrentPositionAsync({ accuracy: STEADY.accuracy }).then(toLocationFix),

  watch() {
    const options = { ...STEADY, mayShowUserSettingsDialog: false };
    // With location switched off, the map just has no own dot.
    const watching = Location.watchPositionAsync(options, report).catch((error: unknown) => {
      logger.warn('Location watch could not start', { error });
      return null;
    });
    return () => void watching.then((subscription) => subscription?.remove());
  },

  async startTask() {
    // Android would start the task all the same, and never bring a fix.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off.');
    await Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS);
  },

  async stopTask() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },

  onFix(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
});
