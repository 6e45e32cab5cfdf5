import type { Calls } from '../calls/calls';
import type { Disposer } from '../device';
import type { SessionEventEmitter } from '../sessionEvents';
import type { CuePlayer, CuePlayerDependencies } from './cuePlayer';
import type { DrivingMode } from './drivingMode';

export interface DestinationCueDependencies extends CuePlayerDependencies {
  userId: string;
  calls: Calls;
  sessionEvents: SessionEventEmitter;
}

/** Reports each change of the talk button's destination that another user caused. */
export function watchDestination(
  { userId, settings, playback, calls, sessionEvents }: DestinationCueDependencies,
  cuePlayer: CuePlayer,
  drivingMode: DrivingMode,
) {
  let releaseQueue: Disposer | null = null;

  function reportChange() {
    // The playing clip stops for the speech, or the user would answer it to the new destination.
    if (settings.state.getState().isDriving) releaseQueue ??= playback.acquireQueueLock();
    cuePlayer.enqueueCue({
      key: 'destination',
      tone: 'message',
      getSpeech: () => drivingMode.formatDestination('Now talking to'),
      onEnd() {
        drivingMode.resetAnnouncedUnless(settings.state.getState().tunedTo);
        releaseQueue?.();
        releaseQueue = null;
      },
    });
  }

  sessionEvents.on('notice', ({ kind }) => {
    if (kind === 'groupActivated') reportChange();
  });
  calls.onConnected(({ caller }) => {
    if (caller.id === userId) reportChange();
  });
}
