import { Id, MINUTE, SHARING, type AccountShare } from '@farhail/protocol';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ConversationStore } from '../conversations/conversationStore';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import { isPermanentApiError } from '../net/responses';
import type { SessionEventEmitter } from '../sessionEvents';
import type { RecordStore } from '../storage/records';
import { computeBackoffMs } from '../time/backoff';
import { createLocalShares } from './localShares';
import type { LocationReporterDependencies } from './locationReporter';
import { createNoPositionError } from './locationTracker';
import { excludeId, excludeShare, findShare, OwnShare, type SharingState } from './sharingState';

interface Dependencies extends LocationReporterDependencies {
  recordStore: RecordStore;
  conversationStore: ConversationStore;
  sessionEvents: SessionEventEmitter;
}

/** The account's live shares. The user's last choice applies at once, and the server follows it. */
export async function openSharing(dependencies: Dependencies) {
  const { device, recordStore, api, connection, scheduler, conversationStore, locationTracker } =
    dependencies;
  const storedShares = recordStore.openList('shares', OwnShare);
  const storedStops = recordStore.openList('share-stops', Id);
  const [resumedShares, stopping] = await Promise.all([storedShares.load(), storedStops.load()]);
  const state = createStore<SharingState>(() => ({
    shares: resumedShares.filter(({ conversationId }) => !stopping.includes(conversationId)),
    remoteShares: [],
    starting: [],
    stopping,
    located: [],
  }));
  const localShares = createLocalShares(dependencies, state);
  // One request at a time, so that a start, a stop and a list never overtake each other.
  const requestQueue = pLimit(1);
  const retryTimer = scheduler.createTimer(scheduleSync);
  let failureCount = 0;
  let isSyncQueued = false;
  let isClosed = false;

  /** Does nothing if the user denies the permission. Starting again sets a new end. */
  async function start(conversationId: string, minutes: OwnShare['minutes']) {
    const request = { conversationId, minutes };
    const isLatestChoice = () => state.getState().starting.includes(request);
    state.setState(({ starting }) => ({
      starting: [...excludeShare(starting, conversationId), request],
    }));
    try {
      if (!(await locationTracker.requestPermission())) return;
      await requestQueue(async () => {
        if (!isLatestChoice()) return;
        const { expiresAt } = await api.startShare(conversationId, { minutes });
        if (!isLatestChoice()) return;
        localShares.runShare({ ...request, expiresAt, endsAt: scheduler.now() + minutes * MINUTE });
        state.setState(({ stopping, remoteShares }) => ({
          stopping: excludeId(stopping, conversationId),
          remoteShares: excludeShare(remoteShares, conversationId),
        }));
      });
    } finally {
      state.setState(({ starting }) => ({ starting: starting.filter((item) => item !== request) }));
    }

    try {
      await localShares.syncLocationTask();
    } catch (error) {
      device.logger.error('Location task failed to start', { error });
      stop(conversationId);
      throw createNoPositionError();
    }
  }

  /** Stops a running, starting or remote share. Offline, the request is stored and retried. */
  function stop(conversationId: string) {
    state.setState(({ starting, stopping, remoteShares }) => ({
      starting: excludeShare(starting, conversationId),
      stopping: [...excludeId(stopping, conversationId), conversationId],
      remoteShares: excludeShare(remoteShares, conversationId),
    }));
    localShares.removeShare(conversationId);
    scheduleSync();
  }

  function scheduleSync() {
    if (!isSyncQueued) void requestQueue(syncWithServer);
    isSyncQueued = true;
  }

  async function syncWithServer() {
    isSyncQueued = false;
    try {
      for (const conversationId of state.getState().stopping) await sendStop(conversationId);
      const { items } = await api.listAccountShares();
      if (!isClosed) applyServerShares(items);
      failureCount = 0;
    } catch (error) {
      logUnexpectedError(device.logger, 'Share sync failed', error);
      if (!isPermanentApiError(error))
        retryTimer.set(computeBackoffMs(++failureCount, device.random()));
    }
  }

  async function sendStop(conversationId: string) {
    try {
      await api.stopShare(conversationId);
    } catch (error) {
      // A permanent error means that the membership is gone, and the share with it.
      if (!isPermanentApiError(error)) throw error;
    }
    state.setState(({ stopping }) => ({ stopping: excludeId(stopping, conversationId) }));
  }

  function applyServerShares(serverShares: AccountShare[]) {
    const { shares, starting, stopping } = state.getState();
    const liveShares = serverShares.filter((share) => !stopping.includes(share.conversationId));
    const sessionShares = liveShares.filter((share) => share.isCurrentSession);
    state.setState({ remoteShares: liveShares.filter((share) => !share.isCurrentSession) });

    for (const share of shares) {
      const serverShare = findShare(sessionShares, share.conversationId);
      if (!serverShare) localShares.removeShare(share.conversationId);
      else if (serverShare.expiresAt !== share.expiresAt) adoptExpiry(share, serverShare.expiresAt);
    }
    // A start whose response was lost shows as off, so it must not stay live on the server.
    for (const { conversationId } of sessionShares)
      if (!findShare([...shares, ...starting], conversationId)) stop(conversationId);
  }

  const getRemainingMs = (expiresAt: string) => Date.parse(expiresAt) - scheduler.serverNow();

  /** Applies a change of duration that the server made but whose response was lost. */
  function adoptExpiry(share: OwnShare, expiresAt: string) {
    const remainingMs = getRemainingMs(expiresAt);
    const remainingMinutes = Math.floor(remainingMs / MINUTE);
    const minutes = SHARING.minutes.find((option) => option >= remainingMinutes) ?? share.minutes;
    localShares.runShare({ ...share, minutes, expiresAt, endsAt: scheduler.now() + remainingMs });
  }

  /** Keeps reconnects free of requests for an account that shares nothing. */
  function syncIfSharing() {
    const { shares, remoteShares, stopping } = state.getState();
    if (shares.length || remoteShares.length || stopping.length) scheduleSync();
  }

  function stopIfPermissionRevoked() {
    if (!locationTracker.isAllowed()) localShares.getConversationIds().forEach(stop);
  }

  state.subscribe(({ shares, stopping }, previous) => {
    if (stopping !== previous.stopping) storedStops.scheduleSave(() => state.getState().stopping);
    if (shares !== previous.shares) storedShares.scheduleSave(() => state.getState().shares);
  });
  connection.on('welcome', () => {
    for (const share of state.getState().shares)
      localShares.runShare({ ...share, endsAt: scheduler.now() + getRemainingMs(share.expiresAt) });
    syncIfSharing();
  });
  connection.on('resync', syncIfSharing);
  connection.on('location.started', scheduleSync);
  connection.on('location.ended', scheduleSync);
  connection.on('location.cleared', ({ conversationId }) => {
    const conversation = conversationStore.find(conversationId);
    if (conversation && findShare(state.getState().shares, conversationId))
      dependencies.sessionEvents.emit('notice', { kind: 'shareCleared', conversation });
    scheduleSync();
  });
  conversationStore.state.subscribe(({ isKnown }) => {
    for (const id of localShares.getConversationIds())
      if (isKnown && !conversationStore.find(id)) localShares.removeShare(id);
  });
  locationTracker.state.subscribe(stopIfPermissionRevoked);
  const unsubscribe = device.lifecycle.onVisibleChange(
    () => void localShares.trySyncLocationTask(),
  );

  state.getState().shares.forEach(localShares.runShare);
  stopIfPermissionRevoked();
  void localShares.trySyncLocationTask();

  return {
    state,
    start,
    stop,
    /** Reloads the account's shares from the server. */
    refresh: scheduleSync,

    async close() {
      isClosed = true;
      unsubscribe();
      state.setState({ starting: [] });
      localShares.getConversationIds().forEach(localShares.removeShare);
      await localShares.trySyncLocationTask();
    },
  };
}
