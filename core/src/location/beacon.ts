import { SHARING } from '@farhail/protocol';
import type { Cancel } from '../device';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { isFinalRefusal } from '../net/replies';
import type { Scheduler } from '../time/scheduler';
import { metresBetween } from './geometry';
import type { OwnFix, Whereabouts } from './whereabouts';

export interface BeaconParts {
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  whereabouts: Whereabouts;
}

interface Terms {
  conversationId: string;
  startedAt: number;
  onRefused(): void;
}

/** Sends one share its fixes: every 15 s while the phone moves, and every 60 s while it rests. */
export function startBeacon(
  { api, connection, scheduler, whereabouts }: BeaconParts,
  { conversationId, startedAt, onRefused }: Terms,
): Cancel {
  const next = scheduler.alarm(sendIfDue);
  /** What the server has, or is about to have. */
  let sent: OwnFix | null = null;
  let triedAt = -Infinity;
  let isOver = false;

  function sendIfDue() {
    const { fix } = whereabouts.state.getState();
    // A phone remembers where it last was, and the user never agreed to share that place.
    if (!fix || fix === sent || fix.takenAt < startedAt - SHARING.stillEveryMs) return;
    const isResting = sent && metresBetween(sent, fix) <= SHARING.movedMetres;
    const dueAt = triedAt + (isResting ? SHARING.stillEveryMs : SHARING.movingEveryMs);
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
        : api.moveShare(conversationId, aged));
    } catch (error) {
      if (isOver) return;
      if (isFinalRefusal(error)) return onRefused();
      if (sent === fix) sent = null;
      sendIfDue();
    }
  }

  const unsubscribe = whereabouts.state.subscribe(sendIfDue);
  sendIfDue();

  return () => {
    isOver = true;
    unsubscribe();
    next.clear();
  };
}
