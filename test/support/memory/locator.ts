import type { LocationProvider, Permission } from '@farhail/core';
import { createNanoEvents } from 'nanoevents';

const METRES_PER_DEGREE = 111_195;

export const createPosition = (metresNorth: number) => ({
  lat: 47 + metresNorth / METRES_PER_DEGREE,
  lng: 11,
  accuracyM: 5,
});

/** A fake location provider. As on a phone, its background task survives an app restart. */
export function createFakeLocator() {
  const events = createNanoEvents();
  const gps = {
    permission: 'granted' as Permission,
    hasTask: false,
    emitFix: (metresNorth: number, ageMs = 0) =>
      events.emit('fix', { ...createPosition(metresNorth), ageMs }),
    emitRoughFix: (metresNorth: number) =>
      events.emit('fix', { ...createPosition(metresNorth), accuracyM: 3000, ageMs: 0 }),

    locator: {
      getPermission: async () => gps.permission,
      requestAccess: async () => gps.permission,
      locate: () => new Promise((resolve) => events.on('fix', resolve)),
      watch: () => () => {},
      startTask: async () => void (gps.hasTask = true),
      stopTask: async () => void (gps.hasTask = false),
      onFix: (handler) => events.on('fix', handler),
    } satisfies LocationProvider,
  };
  return gps;
}
