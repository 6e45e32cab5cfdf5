import { MINUTE } from '@farhail/protocol';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import type { Disposer } from '../device';
import {
  startLocationReporter,
  type LocationReporter,
  type LocationReporterDependencies,
} from './locationReporter';
import { excludeId, excludeShare, type OwnShare, type SharingState } from './sharingState';

/** Runs this phone's shares: a reporter and an expiry timer each, and one location task for all. */
export function createLocalShares(
  dependencies: LocationReporterDependencies,
  state: StoreApi<SharingState>,
) {
  const { device, scheduler } = dependencies;
  const running = new Map<string, { reporter: LocationReporter; cancelExpiry: Disposer }>();
  // Keeps a stop of the task from overtaking a start, or the reverse.
  const taskQueue = pLimit(1);

  const syncLocationTask = () =>
    taskQueue(async () => {
      if (!running.size) await device.locator.stopTask();
      // Android lets the task start only from the foreground.
      else if (device.lifecycle.isVisible()) await device.locator.startTask();
    });

  /** Logs a failure. The next visibility change retries. */
  const trySyncLocationTask = () =>
    syncLocationTask().catch((error: unknown) =>
      device.logger.error('Location task update failed', { error, shareCount: running.size }),
    );

  function removeShare(conversationId: string) {
    running.get(conversationId)?.reporter.stop();
    running.get(conversationId)?.cancelExpiry();
    running.delete(conversationId);
    state.setState(({ shares, located }) => ({
      shares: excludeShare(shares, conversationId),
      located: excludeId(located, conversationId),
    }));
    void trySyncLocationTask();
  }

  function setLocated(conversationId: string, isLocated: boolean) {
    const otherIds = excludeId(state.getState().located, conversationId);
    state.setState({ located: isLocated ? [...otherIds, conversationId] : otherIds });
  }

  /** Starts `share`, or moves its end if it is running. Sends the latest fix in both cases. */
  function runShare(share: OwnShare) {
    const { conversationId, endsAt, minutes } = share;
    const endShare = () => removeShare(conversationId);
    if (endsAt <= scheduler.now()) return endShare();

    const previous = running.get(conversationId);
    previous?.cancelExpiry();
    const reporter =
      previous?.reporter ??
      startLocationReporter(dependencies, {
        conversationId,
        startedAt: endsAt - minutes * MINUTE,
        onPinChange: (hasFreshPin) => setLocated(conversationId, hasFreshPin),
        onRejected: endShare,
      });
    const cancelExpiry = scheduler.runAfter(endsAt - scheduler.now(), endShare);
    running.set(conversationId, { reporter, cancelExpiry });
    state.setState(({ shares }) => ({ shares: [...excludeShare(shares, conversationId), share] }));
    reporter.sendLatestFix();
  }

  return {
    runShare,
    removeShare,
    syncLocationTask,
    trySyncLocationTask,
    getConversationIds: () => [...running.keys()],
  };
}
