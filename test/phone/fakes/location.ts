import { isIos, waitForNativeWork, os } from './os';
import { createPermissionCalls } from './permission';
import { executors } from './taskManager';

export const Accuracy = { High: 4 };

const ANDROID_DEFAULT_STEP_M = 100;
const METRES_PER_DEGREE = 111_195;

const createInitialState = () => ({
  isOn: true,
  granted: false,
  denials: 0,
  latitude: 47,
  /** Options by name. Like the system's own list, it outlives the app. */
  tasks: new Map(),
  watches: new Set<(location) => void>(),
});

const receivers = new WeakMap<object, ReturnType<typeof createInitialState>>();

/** The state of the phone's location service, which is new after each reboot. */
export function gps() {
  if (!receivers.has(os.events)) receivers.set(os.events, createInitialState());
  return receivers.get(os.events);
}

const reading = ({ accuracy = 5, ageMs = 0 } = {}) => ({
  coords: { latitude: gps().latitude, longitude: 11, accuracy },
  timestamp: Date.now() - ageMs,
});

/** Moves the phone north, and notifies each subscriber whose distance interval is reached. */
export function walk(metres: number, quality?: Parameters<typeof reading>[0]) {
  gps().latitude += metres / METRES_PER_DEGREE;
  if (!os.isLocked) gps().watches.forEach((watch) => watch(reading(quality)));
  for (const [name, options] of gps().tasks) {
    const isPaused = isIos && !metres && (options.pausesUpdatesAutomatically ?? true);
    const step = options.distanceInterval ?? (isIos ? 0 : ANDROID_DEFAULT_STEP_M);
    if (!isPaused && metres >= step)
      executors.get(name)({ data: { locations: [reading(quality)] }, error: null });
  }
}

export const loseSignal = () =>
  Promise.all(
    [...gps().tasks.keys()].map((name) =>
      executors.get(name)({ data: null, error: { code: 0, message: 'Location unknown' } }),
    ),
  );

export const [getForegroundPermissionsAsync, requestForegroundPermissionsAsync] =
  createPermissionCalls(gps);

export const hasServicesEnabledAsync = async () => gps().isOn;

async function requireAccess({ needsService = true } = {}) {
  await waitForNativeWork();
  if (!gps().granted) throw new Error('Not authorized to use location services');
  if (needsService && !gps().isOn) throw new Error('Location services are disabled');
}

export const getCurrentPositionAsync = () => requireAccess().then(() => reading());

export async function watchPositionAsync(_options, callback) {
  await requireAccess();
  gps().watches.add(callback);
  return { remove: () => gps().watches.delete(callback) };
}

export async function startLocationUpdatesAsync(name: string, options) {
  await requireAccess({ needsService: isIos });
  if (!isIos && !options.foregroundService)
    throw new Error('Not authorized to use background location services');
  if (!isIos && os.isLocked) throw new Error('Couldn’t start the foreground service');
  gps().tasks.set(name, options);
}

export const hasStartedLocationUpdatesAsync = async (name: string) => gps().tasks.has(name);

export async function stopLocationUpdatesAsync(name: string) {
  await waitForNativeWork();
  if (!gps().tasks.delete(name)) throw new Error(`Task '${name}' not found`);
}
