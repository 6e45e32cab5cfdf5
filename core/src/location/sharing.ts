import { Id, MINUTE, ShareRequest, Timestamp } from '@farhail/protocol';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Disposer, Device } from '../device';
import type { SessionEventEmitter } from '../sessionEvents';
import { isPermanentApiError } from '../net/responses';
import type { RecordStore } from '../storage/records';
import type { ConversationStore } from '../conversations/conversationStore';
import { computeBackoffMs } from '../time/backoff';
import { startLocationReporter, type LocationReporterDependencies } from './locationReporter';
import { createNoPositionError } from './locationTracker';

const OwnShare = ShareRequest.extend({
  conversationId: Id,
  expiresAt: Timestamp,
  /** The same moment by the phone's clock, which is all there is after a restart with no network. */
  endsAt: z.number(),
});
export type OwnShare = z.infer<typeof OwnShare>;

interface SharingState {
  shares: OwnShare[];
  /** Conversations where the user has stopped, and the server has yet to hear of it. */
  stopping: string[];
}

interface Dependencies extends LocationReporterDependencies {
  device: Device;
  userId: string;
  recordStore: RecordStore;
  conversationStore: ConversationStore;
  sessionEvents: SessionEventEmitter;
}

/** The live shares of this phone. The location task runs while there is one, and no longer. */
export async function openSharing(parts: Dependencies) {
  const {
    device,
    userId,
    recordStore,
    api,
    connection,
    scheduler,
    conversationStore,
    locationTracker,
  } = parts;
  const storedShares = recordStore.records('shares', OwnShare);
  const storedStops = recordStore.records('share-stops', Id);
  const [resumed, stopping] = await Promise.all([storedShares.load(), storedStops.load()]);
  const state = createStore<SharingState>(() => ({ shares: [], stopping }));
  const running = new Map<string, Disposer[]>();
  // A stop must never overtake a start, or the reverse: neither on the phone nor on the server.
  const onPhone = pLimit(1);
  const onServer = pLimit(1);
  const retry = scheduler.createTimer(() => void onServer(tellStops));
  let failures = 0;
  let closed = false;

  const shares = () => state.getState().shares;
  const sharesBut = (id: string) => shares().filter(({ conversationId }) => conversationId !== id);
  const stoppingBut = (id: string) => state.getState().stopping.filter((other) => other !== id);
  const sharedIds = () => [...running.keys()];

  function change(patch: Partial<SharingState>) {
    state.setState(patch);
    storedStops.scheduleSave(() => state.getState().stopping);
    storedShares.scheduleSave(shares);
  }

  const alignTask = () =>
    onPhone(async () => {
      if (!running.size) await device.locator.stopTask();
      // Android lets the task start only from the foreground.
      else if (device.lifecycle.isVisible()) await device.locator.startTask();
    });
  // After a failure it is tried again when the app next comes to the front.
  const alignTaskQuietly = () => alignTask().catch(() => {});

  function halt(conversationId: string) {
    running.get(conversationId)?.forEach((cancel) => cancel());
    running.delete(conversationId);
  }

  function drop(conversationId: string) {
    halt(conversationId);
    change({ shares: sharesBut(conversationId) });
    void alignTaskQuietly();
  }

  function run(share: OwnShare) {
    const { conversationId, endsAt, minutes } = share;
    const end = () => drop(conversationId);
    if (closed || endsAt <= scheduler.now()) return end();
    halt(conversationId);
    running.set(conversationId, [
      scheduler.after(endsAt - scheduler.now(), end),
      startLocationReporter(parts, {
        conversationId,
        startedAt: endsAt - minutes * MINUTE,
        onRejected: end,
      }),
    ]);
    change({
      shares: [...sharesBut(conversationId), share],
      stopping: stoppingBut(conversationId),
    });
  }

  /** Works with no network: nothing more is sent, and the pin goes as soon as the server can be told. */
  function stop(conversationId: string) {
    change({ stopping: [...stoppingBut(conversationId), conversationId] });
    drop(conversationId);
    void onServer(tellStops);
  }

  async function tellStops() {
    for (const conversationId of state.getState().stopping) {
      try {
        await api.stopShare(conversationId);
      } catch (error) {
        if (!isPermanentApiError(error))
          return retry.set(computeBackoffMs(++failures, device.random()));
      }
      failures = 0;
      change({ stopping: stoppingBut(conversationId) });
    }
  }

  /** Word of an end may be about the share before this one, so the server is asked. */
  async function dropIfEnded(conversationId: string) {
    if (!running.has(conversationId)) return;
    const live = await api.shares(conversationId).catch(() => null);
    if (!live?.items.some((share) => share.userId === userId)) drop(conversationId);
  }

  function stopIfForbidden() {
    if (!locationTracker.isAllowed()) sharedIds().forEach(stop);
  }

  // Each share gets its end by the server's clock, and sends its latest fix at once.
  connection.on('welcome', () => {
    for (const share of shares()) {
      const leftMs = Date.parse(share.expiresAt) - scheduler.serverNow();
      run({ ...share, endsAt: scheduler.now() + leftMs });
    }
    void onServer(tellStops);
  });
  connection.on('location.ended', (ended) => {
    if (ended.userId === userId) void onServer(dropIfEnded, ended.conversationId);
  });
  connection.on('location.cleared', ({ conversationId }) => {
    const conversation = conversationStore.find(conversationId);
    if (!conversation || !running.has(conversationId)) return;
    parts.sessionEvents.emit('note', { kind: 'shareCleared', conversation });
    void onServer(dropIfEnded, conversationId);
  });
  conversationStore.state.subscribe(({ isKnown }) => {
    for (const id of sharedIds()) if (isKnown && !conversationStore.find(id)) drop(id);
  });
  locationTracker.state.subscribe(stopIfForbidden);
  const unsubscribe = device.lifecycle.onVisibleChange(() => void alignTaskQuietly());

  resumed.filter(({ conversationId }) => !stopping.includes(conversationId)).forEach(run);
  stopIfForbidden();
  void alignTaskQuietly();

  return {
    state,
    stop,

    /** Does nothing if the user refuses the permission. Starting again sets a new end. */
    async start(conversationId: string, minutes: OwnShare['minutes']) {
      if (!(await locationTracker.requestPermission())) return;
      await onServer(async () => {
        const wasRunning = running.has(conversationId);
        const { expiresAt } = await api.startShare(conversationId, { minutes });
        const wasStoppedMeanwhile =
          wasRunning && state.getState().stopping.includes(conversationId);
        if (wasStoppedMeanwhile) return;
        run({ conversationId, minutes, expiresAt, endsAt: scheduler.now() + minutes * MINUTE });
      });
      await alignTask().catch(() => {
        stop(conversationId);
        throw createNoPositionError();
      });
    },

    async close() {
      closed = true;
      unsubscribe();
      sharedIds().forEach(drop);
      await alignTaskQuietly();
    },
  };
}
