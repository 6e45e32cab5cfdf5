import { CLIP } from '@farhail/protocol';
import type { Device, Recording } from '../device';
import type { UserNotice } from '../sessionEvents';
import type { Connection } from '../net/connection';
import type { ClipStream, ClipStreams } from '../outbox/clipStreams';
import type { Outbox, RecordedClip } from '../outbox/outbox';
import type { Scheduler } from '../time/scheduler';
import type { Press } from './press';
import { startRecording } from './recorder';
import { levelOf, waveformOf } from './waveform';

/** Sound is still on its way through the recorder at release; stopping at once cuts the last word. */
export const POST_ROLL_MS = 100;
/** A sound that starts this long after a release stays out of the clip. */
export const MICROPHONE_OFF_AFTER_MS = 3 * POST_ROLL_MS;
const FOLLOW_EVERY_MS = 250;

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

/** Records one press and puts its clip in the outbox. Resolves with what the talker must be told. */
export async function capture(
  parts: CaptureDependencies,
  press: Press,
  events: CaptureEvents,
): Promise<UserNotice | null> {
  const { device, scheduler, connection, streams, outbox } = parts;
  const { conversationId } = press;
  const dropped = async (recording?: Recording): Promise<UserNotice | null> => {
    // A recorder may fail to finish a tiny file, which is unwanted anyway.
    await recording?.finish().catch(() => {});
    return (await press.ended).how === 'cancelled' ? null : { kind: 'tooShort' };
  };
  if (press.isOver) return dropped();

  const readings: number[] = [];
  const recording = await startRecording(device.microphone, scheduler, {
    onInterrupted: () => press.end('cut'),
    onLevel(decibels) {
      // A clock that is set back costs the hold no more than the time since this reading.
      scheduler.tick();
      readings.push(decibels);
      events.onLevel(levelOf(decibels));
    },
  });
  if (press.isOver) return dropped(recording);

  const startedAt = scheduler.now();
  events.onRecordingStarted(startedAt);
  connection.emit('member.speaking', { conversationId, speaking: true });
  const stream = streams.openAhead();
  const stopFollowing = stream && follow(recording, stream, scheduler);
  // Timers run while the app is in front, and unlike a deadline they ignore a clock set forward.
  const cancelLimit = device.clock.setTimer(CLIP.maxMs, () => press.end('cut'));

  const { how, at } = await press.ended;
  cancelLimit();
  const lastRead = stopFollowing?.();
  connection.emit('member.speaking', { conversationId, speaking: false });

  const durationMs = Math.round(
    Math.min(at - startedAt + (how === 'released' ? POST_ROLL_MS : 0), CLIP.maxMs),
  );
  if (how === 'cancelled' || Math.min(at - press.beganAt, durationMs) < CLIP.minMs) {
    stream?.discard();
    return dropped(recording);
  }

  const runOn = Promise.race([
    press.hurried,
    new Promise<void>((done) => scheduler.after(POST_ROLL_MS, done)),
  ]);
  return outbox.keepPlaceFor(async () => {
    const bytes = await runOn.then(recording.finish).catch(() => new Uint8Array());
    await lastRead;
    const note = await store(outbox, conversationId, {
      bytes,
      durationMs,
      levels: waveformOf(readings),
      stream,
    });
    if (note) stream?.discard();
    return note;
  });
}

async function store(
  outbox: Outbox,
  conversationId: string,
  clip: RecordedClip,
): Promise<UserNotice | null> {
  if (!clip.bytes.length) return { kind: 'recorderFailed' };
  // The last pieces leave while the clip is being stored.
  clip.stream?.complete(clip.bytes);
  return outbox.addClip(conversationId, clip).then(
    () => null,
    () => ({ kind: 'clipNotStored' }),
  );
}

/** Feeds the growing file to the stream. The returned function reads once more, and stops. */
function follow(
  recording: Recording,
  stream: ClipStream,
  scheduler: Scheduler,
): () => Promise<void> {
  let reads = Promise.resolve();
  const read = () =>
    (reads = reads
      .then(async () => stream.append(await recording.readFrom(stream.length())))
      // What cannot be read now is sent from the finished file.
      .catch(() => {}));
  const next = scheduler.createTimer(() => {
    next.set(FOLLOW_EVERY_MS);
    void read();
  });
  next.set(FOLLOW_EVERY_MS);
  return () => {
    next.clear();
    return read();
  };
}
