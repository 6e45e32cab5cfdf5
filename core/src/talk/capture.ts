import { CLIP } from '@farhail/protocol';
import type { Device, Recording } from '../device';
import type { Note } from '../happenings';
import type { Connection } from '../net/connection';
import type { ClipStream, ClipStreams } from '../outbox/clipStreams';
import type { Outbox } from '../outbox/outbox';
import type { Scheduler } from '../time/scheduler';
import type { Press } from './press';
import { levelOf, waveformOf } from './waveform';

/** Sound is still on its way through the recorder at release; stopping at once cuts the last word. */
export const RUN_ON_MS = 100;
const FOLLOW_EVERY_MS = 250;

export interface CaptureParts {
  device: Device;
  scheduler: Scheduler;
  connection: Connection;
  streams: ClipStreams;
  outbox: Outbox;
}

interface CaptureEvents {
  onGoAhead(startedAt: number): void;
  onLevel(level: number): void;
}

/** Records one press and puts its clip in the outbox. Resolves with what the talker must be told. */
export async function capture(
  parts: CaptureParts,
  press: Press,
  events: CaptureEvents,
): Promise<Note | null> {
  const { device, scheduler, connection, streams, outbox } = parts;
  const { conversationId } = press;
  const dropped = async (recording?: Recording): Promise<Note | null> => {
    // A recorder may fail to finish a tiny file, which is unwanted anyway.
    await recording?.finish().catch(() => {});
    return (await press.ended).how === 'cancelled' ? null : { kind: 'tooShort' };
  };
  if (press.isOver) return dropped();

  const readings: number[] = [];
  const recording = await device.microphone.open({
    onInterrupted: () => press.end('cut'),
    onLevel(decibels) {
      readings.push(decibels);
      events.onLevel(levelOf(decibels));
    },
  });
  if (press.isOver) return dropped(recording);

  const startedAt = scheduler.now();
  events.onGoAhead(startedAt);
  connection.emit('member.speaking', { conversationId, speaking: true });
  const stream = streams.openAhead();
  const stopFollowing = stream && follow(recording, stream, scheduler);
  const cancelLimit = scheduler.after(CLIP.maxMs, () => press.end('cut'));

  const { how, at } = await press.ended;
  cancelLimit();
  const lastRead = stopFollowing?.();
  connection.emit('member.speaking', { conversationId, speaking: false });

  const durationMs = Math.round(
    Math.min(at - startedAt + (how === 'released' ? RUN_ON_MS : 0), CLIP.maxMs),
  );
  if (how === 'cancelled' || Math.min(at - press.beganAt, durationMs) < CLIP.minMs) {
    stream?.discard();
    return dropped(recording);
  }

  await Promise.race([
    press.hurried,
    new Promise<void>((done) => scheduler.after(RUN_ON_MS, done)),
  ]);
  const bytes = await recording.finish().catch(() => null);
  if (!bytes?.length) {
    stream?.discard();
    return { kind: 'recorderFailed' };
  }
  await lastRead;
  // The last pieces leave while the clip is being stored.
  stream?.complete(bytes);
  try {
    await outbox.addClip(conversationId, {
      bytes,
      durationMs,
      levels: waveformOf(readings),
      stream,
    });
    return null;
  } catch {
    stream?.discard();
    return { kind: 'clipNotStored' };
  }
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
  const next = scheduler.alarm(() => {
    next.set(FOLLOW_EVERY_MS);
    void read();
  });
  next.set(FOLLOW_EVERY_MS);
  return () => {
    next.clear();
    return read();
  };
}
