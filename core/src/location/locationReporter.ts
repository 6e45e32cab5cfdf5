import { SHARING } from '@farhail/protocol';
import type { Device } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import type { Scheduler } from '../time/scheduler';
import { computeDistanceMetres } from './geometry';
import type { OwnFix, LocationTracker } from './locationTracker';

export interface LocationReporterDependencies {
  device: Device;
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  locationTracker: LocationTracker;
}

interface ReporterOptions {
  conversationId: string;
  startedAt: number;
  /** Called with true when the server accepts a fix, and with false when that fix turns stale. */
  onPinChange(hasFreshPin: boolean): void;
  onRejected(): void;
}

export type LocationReporter = ReturnType<typeof startLocationReporter>;

/** Sends one share its fixes: every 15 s while the phone moves, and every 60 s while stationary. */
export function startLocationReporter(
  { device, api, connection, scheduler, locationTracker }: LocationReporterDependencies,
  { conversationId, startedAt, onPinChange, onRejected }: ReporterOptions,
) {
  const sendTimer = scheduler.createTimer(sendIfDue);
  const staleTimer = scheduler.createTimer(() => onPinChange(false));
  /** The fix that the server has, or that is in flight. */
  let sentFix: OwnFix | null = null;
  let lastAttemptAt = -Infinity;
  let attemptCount = 0;
  let isStopped = false;

  function sendIfDue() {
    const { fix } = locationTracker.state.getState();
    // The system caches its last position, and the user never agreed to share that one.
    if (!fix || fix === sentFix || fix.takenAt < startedAt - SHARING.stationaryIntervalMs) return;
    const isStationary = sentFix && computeDistanceMetres(sentFix, fix) <= SHARING.movedMetres;
    const intervalMs = isStationary ? SHARING.stationaryIntervalMs : SHARING.movingIntervalMs;
    const delayMs = lastAttemptAt + intervalMs - scheduler.now();
    if (delayMs > 0) sendTimer.set(delayMs);
    else void sendFix(fix);
  }

  async function sendFix(fix: OwnFix) {
    const attemptNumber = ++attemptCount;
    const isSuperseded = () => isStopped || attemptNumber !== attemptCount;
    sentFix = fix;
    lastAttemptAt = scheduler.now();
    const { takenAt, ...position } = fix;
    const payload = { ...position, ageMs: lastAttemptAt - takenAt };
    try {
      await (connection.isOnline()
        ? connection.emitWithAck('location.update', { ...payload, conversationId })
        : api.updateSharedLocation(conversationId, payload));
      if (isSuperseded()) return;
      onPinChange(true);
      staleTimer.set(takenAt + SHARING.staleAfterMs - scheduler.now());
    } catch (error) {
      logUnexpectedError(device.logger, 'Location update failed', error);
      if (isSuperseded()) return;
      if (isPermanentApiError(error)) return onRejected();
      sentFix = null;
      sendIfDue();
    }
  }

  const unsubscribe = locationTracker.state.subscribe(sendIfDue);

  return {
    /** Sends the latest fix without waiting for the interval, even if it was sent before. */
    sendLatestFix() {
      sentFix = null;
      lastAttemptAt = -Infinity;
      sendIfDue();
    },

    stop() {
      isStopped = true;
      unsubscribe();
      sendTimer.clear();
      staleTimer.clear();
    },
  };
}
