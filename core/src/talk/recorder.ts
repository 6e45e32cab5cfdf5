import { SECOND } from '@farhail/protocol';
import type { Device, Recording, RecordingEvents } from '../device';
import type { Scheduler } from '../time/scheduler';

const RECORDER_TIMEOUT_MS = 10 * SECOND;

/** Starts a recording whose `open` and `finish` time out, since playback is muted until it ends. */
export async function startRecording(
  { microphone, logger }: Device,
  scheduler: Scheduler,
  events: RecordingEvents,
): Promise<Recording> {
  const runWithTimeout = <Result>(step: Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      // Two timers, so that half the timeout remains after the app was suspended.
      let cancel = scheduler.runAfter(RECORDER_TIMEOUT_MS / 2, () => {
        cancel = scheduler.runAfter(RECORDER_TIMEOUT_MS / 2, () =>
          reject(new Error('The recorder timed out.')),
        );
      });
      void step.then(resolve, reject).finally(() => cancel());
    });

  const opening = microphone.open(events);
  const recording = await runWithTimeout(opening).catch((error: unknown) => {
    opening
      .then((lateRecording) => lateRecording.finish())
      .catch((cleanupError: unknown) => {
        if (cleanupError !== error)
          logger.warn('Stopping a timed-out recorder failed', { error: cleanupError });
      });
    throw error;
  });
  return {
    readFrom: (offset) => recording.readFrom(offset),
    finish: () => runWithTimeout(recording.finish()),
  };
}
