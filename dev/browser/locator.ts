import type { Disposer, LocationProvider } from '@farhail/core';
import { SECOND, type LocationFix } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';

const REPEAT_INTERVAL_MS = 5 * SECOND;

const toLocationFix = ({ coords }: GeolocationPosition): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  ageMs: 0,
});

const requestPosition = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );

/** The browser's geolocation. Its developer tools can set any position, under Sensors. */
export function createBrowserLocationProvider(): LocationProvider {
  const events = createNanoEvents<{ fix: (fix: LocationFix) => void }>();
  let watchCount = 0;
  let stopTask: Disposer | undefined;
  /** The position, for as long as a watch keeps it current. */
  let fix: LocationFix | null = null;

  // Beside an open watch, the browser would not answer until the position changes.
  const locate = async () => fix ?? toLocationFix(await requestPosition());

  async function getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  }

  /** A browser reports only a move, so the position is repeated as a resting phone would. */
  function watch() {
    watchCount++;
    const report = () => fix && events.emit('fix', fix);
    const timer = setInterval(report, REPEAT_INTERVAL_MS);
    const id = navigator.geolocation.watchPosition(
      (position) => {
        fix = toLocationFix(position);
        report();
      },
      () => (fix = null),
    );
    return () => {
      if (--watchCount === 0) fix = null;
      clearInterval(timer);
      navigator.geolocation.clearWatch(id);
    };
  }

  return {
    getPermission,
    requestAccess: () => locate().then(getPermission, getPermission),
    locate,
    watch,
    startTask: async () => void (stopTask ??= watch()),
    async stopTask() {
      stopTask?.();
      stopTask = undefined;
    },
    onFix: (handler) => events.on('fix', handler),
  };
}
