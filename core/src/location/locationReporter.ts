import { SHARING } from '@farhail/protocol';
import type { Disposer } from '../device';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import type { Scheduler } from '../time/scheduler';
import { metresBetween } from './geometry';
import type { OwnFix, LocationTracker } from './locationTracker';

export interface LocationReporterDependencies {
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  locationTracker: LocationTracker;
}

interface Terms {
  conversationId: string;
  startedAt: number;
  onRejected(): void;
}

/** Sends one share its fixes: every 15 s while the phone moves, and every 60 s while it rests. */
export function startLocationReporter(
  { api, connection, scheduler, locationTracker }: LocationReporterDependencies,
  { conversationId, startedAt, onRejected }: Terms,
): Disposer {
  const next = scheduler.createTimer(sendIfDue);
  /** What the server has, or is about to have. */
  let sent: OwnFix | null = null;
  let triedAt = -Infinity;
  let isOver = false;

  function sendIfDue() {
    const { fix } = locationTracker.state.getState();
    // A phone remembers where it last was, and the user never agreed to share that place.
    if (!fix || fix === sent || fix.takenAt < startedAt - SHARING.stationaryIntervalMs) return;
    const isResting = sent && metresBetween(sent, fix) <= SHARING.movedMetres;
    const dueAt = triedAt + (isResting ? SHARING.stationaryIntervalMs : SHARING.movingIntervalMs);
    if (dueAt > scheduler.now()) next.set(dueAt - scheduler.now());
    else void send(fix);
  }

  async function send(fix: OwnFix) {
    sent = fix;
    triedAt = scheduler.now();
    const { takenAt, ...place } = fix;
    const aged = { ...place, ageMs: triedAt - takenAt };
    try {
      await (connection.isOnline()
        ? connection.ask('location.update', { ...aged, conversationId })
        : api.updateSharedLocation(conversationId, aged));
    } catch (error) {
      if (isOver) return;
      if (isPermanentApiError(error)) return onRejected();
      if (sent === fix) sent = null;
      sendIfDue();
    }
  }

  const unsubscribe = locationTracker.state.subscribe(sendIfDue);
  sendIfDue();

  return () => {
    isOver = true;
    unsubscribe();
    next.clear();
  };
}
