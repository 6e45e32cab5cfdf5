import { ApiError, SECOND, type LocationFix, type Position } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Disposer, Device, Permission } from '../device';
import type { Scheduler } from '../time/scheduler';

const LOCATE_WITHIN_MS = 20 * SECOND;

export interface OwnFix extends Omit<LocationFix, 'ageMs'> {
  /** By the scheduler's clock. */
  takenAt: number;
}

export type LocationTracker = Awaited<ReturnType<typeof openLocationTracker>>;

export const notLocated = () =>
  new ApiError('unavailable', 'Your phone can’t tell where you are. Check that location is on.');

/** Where this phone is, and whether the app may know. Nothing here leaves the phone. */
export async function openLocationTracker({
  device: { locator, lifecycle },
  scheduler,
}: {
  device: Device;
  scheduler: Scheduler;
}) {
  const permission = await locator.permission();
  const state = createStore<{ permission: Permission; fix: OwnFix | null }>(() => ({
    permission,
    fix: null,
  }));
  const isAllowed = () => state.getState().permission === 'granted';

  function accept({ ageMs, ...place }: LocationFix) {
    const takenAt = scheduler.now() - Math.max(0, ageMs);
    const known = state.getState().fix;
    if (!known || known.takenAt <= takenAt) state.setState({ fix: { ...place, takenAt } });
  }

  const setPermission = (permission: Permission) =>
    state.setState(permission === 'granted' ? { permission } : { permission, fix: null });

  /** Prompts if it has to, and tells whether location is allowed. */
  async function ask() {
    if (!isAllowed()) setPermission(await locator.requestAccess());
    return isAllowed();
  }

  const subscriptions = [
    locator.onFix((fix) => {
      // First, so that a share whose time ran out on frozen timers never gets this fix.
      scheduler.tick();
      accept(fix);
    }),
    lifecycle.onVisibleChange((visible) => {
      if (visible) void locator.permission().then(setPermission);
    }),
  ];

  return {
    state,
    isAllowed,
    ask,
    /** Keeps `fix` fresh while a map is open. It needs the permission. */
    watch: (): Disposer => locator.watch(),

    async locate(): Promise<Position> {
      if (!(await ask()))
        throw new ApiError('forbidden', 'Location is blocked. Allow it in your phone’s settings.');
      const fix = await new Promise<LocationFix>((resolve, reject) => {
        const giveUp = () => reject(notLocated());
        const cancel = scheduler.after(LOCATE_WITHIN_MS, giveUp);
        void locator.locate().then(resolve, giveUp).finally(cancel);
      });
      accept(fix);
      return fix;
    },

    close: () => subscriptions.forEach((cancel) => cancel()),
  };
}
