import { SECOND, SHARING, type LocationShare } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Disposer } from '../device';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import type { Scheduler } from '../time/scheduler';

// A full group on the move sends over 30 fixes a second, and the map redraws once for all of them.
const GATHER_MS = SECOND / 2;
const AGES_EVERY_MS = 10 * SECOND;

type Located = { [Field in keyof LocationShare]: NonNullable<LocationShare[Field]> };

export interface Pin extends Located {
  ageMs: number;
  isStale: boolean;
}

export interface PinsState {
  pins: Pin[];
  status: 'loading' | 'live' | 'failed';
}

interface Dependencies {
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
}

const isLocated = (share: LocationShare): share is Located => share.updatedAt !== null;

/** Everyone who is sharing in one conversation, kept current from `follow` until it is cancelled. */
export function createPins({ api, connection, scheduler }: Dependencies, conversationId: string) {
  const state = createStore<PinsState>(() => ({ pins: [], status: 'loading' }));
  const redraw = scheduler.createTimer(publish);
  /** By user, the end that their stopped share would have had. */
  const stopped = new Map<string, string | undefined>();
  let shares = new Map<string, LocationShare>();
  /** What the socket has said since the list was asked for, to be laid over that list. */
  let sinceAsked: (() => void)[] | null = null;
  let isGathering = false;

  function publish(status = state.getState().status) {
    const now = scheduler.serverNow();
    const leftMs = ({ expiresAt }: LocationShare) => Date.parse(expiresAt) - now;
    const pins = [...shares.values()].filter(isLocated).flatMap((share) => {
      const ageMs = now - Date.parse(share.updatedAt);
      return leftMs(share) > 0 ? [{ ...share, ageMs, isStale: ageMs > SHARING.staleAfterMs }] : [];
    });
    isGathering = false;
    redraw.set(Math.min(AGES_EVERY_MS, ...pins.map(leftMs)));
    state.setState({ pins, status });
  }

  async function load() {
    const changes: (() => void)[] = (sinceAsked = []);
    const page = await api.shares(conversationId).catch(() => null);
    if (sinceAsked !== changes) return;
    sinceAsked = null;
    if (page) {
      shares = new Map(page.items.map((share) => [share.userId, share]));
      changes.forEach((change) => change());
    }
    publish(page ? 'live' : 'failed');
  }

  function apply(change: () => void) {
    change();
    sinceAsked?.push(change);
    if (!isGathering) redraw.set(GATHER_MS);
    isGathering = true;
  }

  function move(share: LocationShare) {
    const { userId, expiresAt, updatedAt } = share;
    if (stopped.get(userId) === expiresAt) {
      // Either a last fix that the stop overtook, or a lifted block. Only the server knows which.
      stopped.delete(userId);
      return void load();
    }
    apply(() => {
      if ((shares.get(userId)?.updatedAt ?? '') <= (updatedAt ?? '')) shares.set(userId, share);
    });
  }

  function remove(userId: string) {
    stopped.set(userId, shares.get(userId)?.expiresAt);
    apply(() => shares.delete(userId));
  }

  function removeAllPins() {
    for (const { userId, expiresAt } of shares.values()) stopped.set(userId, expiresAt);
    apply(() => shares.clear());
  }

  return {
    state,
    reload: load,

    follow(): Disposer {
      const isHere = (event: { conversationId: string }) => event.conversationId === conversationId;
      const subscriptions = [
        connection.on('location', (share) => isHere(share) && move(share)),
        connection.on('location.ended', (ended) => isHere(ended) && remove(ended.userId)),
        connection.on('location.cleared', (event) => isHere(event) && removeAllPins()),
        connection.on('welcome', () => void load()),
        connection.on('resync', () => void load()),
        redraw.clear,
      ];
      void load();
      return () => {
        sinceAsked = null;
        subscriptions.forEach((cancel) => cancel());
      };
    },
  };
}
