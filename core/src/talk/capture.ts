import { CLIP } from '@farhail/protocol';
import type { Device, Disposer, Recording } from '../device';
import type { UserNotice } from '../sessionEvents';
import type { Connection } from '../net/connection';
import type { ClipStream, ClipStreams } from '../outbox/clipStreams';
import type { Outbox, RecordedClip } from '../outbox/outbox';
import type { Scheduler } from '../time/scheduler';
import { measureLoudness } from './loudness';
import type { Press } from './press';
import { startRecording } from './recorder';
import { toWaveformLevel, computeWaveform } from './waveform';

/** Covers the recorder's input latency: stopping at the release would truncate the last word. */
export const POST_ROLL_MS = 100;
/** A sound that starts this long after a release stays out of the clip. */
export const MICROPHONE_OFF_DELAY_MS = 3 * POST_ROLL_MS;
/** The level of one bit in a 16-bit sample. A working microphone's noise floor is above it. */
const DIGITAL_SILENCE_DB = -90;
const FILE_POLL_INTERVAL_MS = 250;
const POST_ROLL_POLL_INTERVAL_MS = 40;

export interface CaptureDependencies {
  device: Device;
  scheduler: Scheduler;
  connection: Connection;
  streams: ClipStreams;
  outbox: Outbox;
}

interface CaptureEvents {
  onRecordingStarted(startedAt: number): void;
  onLevel(level: number): void;
}

/** Records one press and puts its clip in the outbox. Resolves with a notice for the user. */
export async function captureClip(
  dependencies: CaptureDependencies,
  press: Press,
  events: CaptureEvents,
): Promise<UserNotice | null> {
  const { device, scheduler, connection, streams, outbox } = dependencies;
  const { logger } = device;
  const { conversationId } = press;
  const discardRecording = async (recording?: Recording): Promise<UserNotice | null> => {
    // Android's recorder fails to finalize a very short file.
    await recording
      ?.finish()
      .catch((error: unknown) => logger.info('Finalizing a discarded recording failed', { error }));
    return (await press.ended).reason === 'cancelled' ? null : { kind: 'tooShort' };
  };
  if (press.hasEnded) return discardRecording();

  const readings: number[] = [];
  const recording = await startRecording(device, scheduler, {
    // Before capture starts, because iOS mutes haptics while recording.
    async onReady() {
      if (!press.hasEnded) await device.triggerHaptic('recordingStarted');
    },
    onInterrupted: () => press.end('interrupted'),
    onLevel(decibels) {
      // Limits the duration lost to a backward clock change to one meter interval.
      scheduler.tick();
      readings.push(decibels);
      events.onLevel(toWaveformLevel(decibels));
    },
  });
  if (press.hasEnded) return discardRecording(recording);

  const startedAt = scheduler.now();
  events.onRecordingStarted(startedAt);
  connection.emit('member.speaking', { conversationId, speaking: true });
  const stream = streams.openForRecording();
  const poller = stream && createRecordingPoller(recording, stream, dependencies);
  poller?.startPolling(FILE_POLL_INTERVAL_MS);
  // Unlike a scheduler deadline, a timer is not affected by a forward clock change.
  const cancelLimit = device.clock.setTimer(CLIP.maxMs, () => press.end('interrupted'));

  const { reason, endedAt } = await press.ended;
  cancelLimit();
  void poller?.stopPolling();
  connection.emit('member.speaking', { conversationId, speaking: false });

  const durationMs = Math.round(
    Math.min(endedAt - startedAt + (reason === 'released' ? POST_ROLL_MS : 0), CLIP.maxMs),
  );
  if (reason === 'cancelled' || Math.min(endedAt - press.beganAt, durationMs) < CLIP.minMs) {
    stream?.discard();
    return discardRecording(recording);
  }

  const postRoll = Promise.race([
    press.forceStopRequested,
    new Promise<void>((done) => scheduler.runAfter(POST_ROLL_MS, done)),
  ]);
  // The uplink would otherwise be idle until the file is finalized.
  poller?.startPolling(POST_ROLL_POLL_INTERVAL_MS);
  const lastRead = postRoll.then(poller?.stopPolling);
  return outbox.reserveQueuePosition(async () => {
    const bytes = await postRoll.then(recording.finish).catch((error: unknown) => {
      logger.error('Finalizing the recording failed', { error });
      return new Uint8Array();
    });
    await lastRead;
    const notice = await storeClip({ device, outbox }, conversationId, {
      bytes,
      durationMs,
      levels: computeWaveform(readings),
      loudness: measureLoudness(readings, device.microphone.meterType),
      stream,
    });
    if (notice) stream?.discard();
    return notice ?? (isDigitalSilence(readings) ? { kind: 'silentClip' } : null);
  });
}

function isDigitalSilence(readings: number[]): boolean {
  return readings.length > 0 && readings.every((decibels) => decibels <= DIGITAL_SILENCE_DB);
}

async function storeClip(
  { device, outbox }: { device: Device; outbox: Outbox },
  conversationId: string,
  clip: RecordedClip,
): Promise<UserNotice | null> {
  if (!clip.bytes.length) return { kind: 'recorderFailed' };
  // The last chunks are uploaded while the clip is being stored.
  clip.stream?.complete(clip.bytes);
  return outbox.addClip(conversationId, clip).then(
    () => null,
    (error: unknown) => {
      device.logger.error('Clip could not be stored', { error });
      return { kind: 'clipNotStored' };
    },
  );
}

/** Appends the growing file to `stream`, one read at a time. */
function createRecordingPoller(
  recording: Recording,
  stream: ClipStream,
  { device, scheduler }: CaptureDependencies,
) {
  let lastRead = Promise.resolve();
  let cancelNextPoll: Disposer | undefined;

  /** Reads now, and then every `intervalMs`. */
  function startPolling(intervalMs: number) {
    lastRead = lastRead
      .then(async () => stream.append(await recording.readFrom(stream.getByteCount())))
      // Bytes that cannot be read now are sent from the finished file.
      .catch((error: unknown) => device.logger.warn('Reading the recording failed', { error }));
    cancelNextPoll = scheduler.runAfter(intervalMs, () => startPolling(intervalMs));
  }

  /** Resolves when the last read has ended. */
  function stopPolling() {
    cancelNextPoll?.();
    return lastRead;
  }

  return { startPolling, stopPolling };
}
