import { ApiError, MINUTE, SECOND, type LocationFix } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Disposer, Device, Permission } from '../device';
import type { Scheduler } from '../time/scheduler';

const LOCATE_TIMEOUT_MS = 20 * SECOND;
// Satellite and Wi-Fi fixes are more accurate than this, and cell tower fixes less.
const MAX_PRECISE_ACCURACY_M = 100;
/** For this long, a precise fix is not replaced by a rough one. */
const PRECISE_FIX_TTL_MS = 2 * MINUTE;

export interface OwnFix extends Omit<LocationFix, 'ageMs'> {
  /** By the scheduler's clock. */
  takenAt: number;
}

export type LocationTracker = Awaited<ReturnType<typeof openLocationTracker>>;

export const createNoPositionError = () =>
  new ApiError('unavailable', 'Your phone can’t tell where you are. Check that location is on.');

export const isRoughFix = ({ accuracyM }: Pick<LocationFix, 'accuracyM'>): boolean =>
  accuracyM > MAX_PRECISE_ACCURACY_M;

function shouldReplaceFix(current: OwnFix, next: OwnFix): boolean {
  const isDowngrade = isRoughFix(next) && !isRoughFix(current);
  return next.takenAt - current.takenAt >= (isDowngrade ? PRECISE_FIX_TTL_MS : 0);
}

/** Tracks this phone's position and the location permission. It sends nothing to the server. */
export async function openLocationTracker({
  device: { locator, lifecycle, logger },
  scheduler,
}: {
  device: Device;
  scheduler: Scheduler;
}) {
  const permission = await locator.getPermission();
  const state = createStore<{ permission: Permission; fix: OwnFix | null }>(() => ({
    permission,
    fix: null,
  }));
  const isAllowed = () => state.getState().permission === 'granted';

  /** Returns the fix that is current afterwards. */
  function recordFix({ ageMs, ...position }: LocationFix): OwnFix {
    const fix = { ...position, takenAt: scheduler.now() - Math.max(0, ageMs) };
    const currentFix = state.getState().fix;
    if (currentFix && !shouldReplaceFix(currentFix, fix)) return currentFix;
    state.setState({ fix });
    return fix;
  }

  const setPermission = (permission: Permission) =>
    state.setState(permission === 'granted' ? { permission } : { permission, fix: null });

  /** Prompts if necessary, and returns whether location is allowed. */
  async function requestPermission() {
    if (!isAllowed()) setPermission(await locator.requestAccess());
    return isAllowed();
  }

  const subscriptions = [
    locator.onFix((fix) => {
      // Runs first, so that a share that expired on frozen timers never gets this fix.
      scheduler.tick();
      recordFix(fix);
    }),
    lifecycle.onVisibleChange((visible) => {
      if (visible) void locator.getPermission().then(setPermission);
    }),
  ];

  return {
    state,
    isAllowed,
    requestPermission,
    /** Keeps `fix` up to date while the app is in the foreground. Requires the permission. */
    watch: (): Disposer => locator.watch(),

    async locate(): Promise<OwnFix> {
      if (!(await requestPermission()))
        throw new ApiError('forbidden', 'Location is blocked. Allow it in your phone’s settings.');
      const fix = await new Promise<LocationFix>((resolve, reject) => {
        const cancelTimeout = scheduler.runAfter(LOCATE_TIMEOUT_MS, () =>
          reject(createNoPositionError()),
        );
        const handleError = (error: unknown) => {
          logger.error('Position request failed', { error });
          reject(createNoPositionError());
        };
        void locator.locate().then(resolve, handleError).finally(cancelTimeout);
      });
      return recordFix(fix);
    },

    close: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
