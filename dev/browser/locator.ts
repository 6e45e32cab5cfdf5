import type { Cancel, Locator } from '@farhail/core';
import { SECOND, type Fix } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';

const REPEAT_EVERY_MS = 5 * SECOND;

const fixOf = ({ coords }: GeolocationPosition): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  ageMs: 0,
});

/** The browser's geolocation. Its developer tools can set any position, under Sensors. */
export function browserLocator(): Locator {
  const events = createNanoEvents<{ fix: (fix: Fix) => void }>();
  let stopTask: Cancel | undefined;

  const locate = () =>
    new Promise<GeolocationPosition>((resolve, reject) =>
      // While a watch is open, asking for a newer position than its last one waits for a move.
      navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: Infinity }),
    ).then(fixOf);

  async function permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'unasked' : state;
  }

  /** A browser reports only a move, so the position is repeated as a resting phone would. */
  function watch() {
    let fix: Fix | null = null;
    const report = () => fix && events.emit('fix', fix);
    const timer = setInterval(report, REPEAT_EVERY_MS);
    const id = navigator.geolocation.watchPosition(
      (position) => {
        fix = fixOf(position);
        report();
      },
      () => (fix = null),
    );
    return () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(id);
    };
  }

  return {
    permission,
    askPermission: () => locate().then(permission, permission),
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
