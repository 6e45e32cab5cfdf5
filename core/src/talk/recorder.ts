import { SECOND } from '@farhail/protocol';
import type { Microphone, Recording, RecordingEvents } from '../device';
import type { Scheduler } from '../time/scheduler';

const PATIENCE_MS = 10 * SECOND;

/** Starts a recording that fails rather than hangs, since the phone is silent until it has ended. */
export async function startRecording(
  microphone: Microphone,
  scheduler: Scheduler,
  events: RecordingEvents,
): Promise<Recording> {
  const inTime = <Result>(step: Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      // In two halves, so that one is left after the app was suspended.
      let cancel = scheduler.after(PATIENCE_MS / 2, () => {
        cancel = scheduler.after(PATIENCE_MS / 2, () => reject(new Error('The recorder hangs.')));
      });
      void step.then(resolve, reject).finally(() => cancel());
    });

  const opening = microphone.open(events);
  const recording = await inTime(opening).catch((error: unknown) => {
    opening.then((late) => late.finish()).catch(() => {});
    throw error;
  });
  return {
    readFrom: (offset) => recording.readFrom(offset),
    finish: () => inTime(recording.finish()),
  };
}
