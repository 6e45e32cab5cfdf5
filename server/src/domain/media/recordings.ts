import { CLIP, MIB, ApiError, SECOND, VIDEO } from '@farhail/protocol';
import { BufferSource, FilePathSource, Input, Logging, LogLevel, MP4, QTFF } from 'mediabunny';
import type { Content } from '../../storage/mediaStore';
import { wrapBareAac } from './bareAac';
import { claimedFragmentSamples } from './fragments';
import type { Inspect } from './inspection';
import { createTooLargeError } from './slots';

// Encoders pad and trim, and a recorder takes a moment to start and to stop.
const SHORTFALL_MS = 200;
const OVERRUN_MS = 900;
const LONGEST_CLIP_MS = CLIP.maxMs + OVERRUN_MS;
const HEADER_SLACK_MS = 500;
// Both are several times what a minute of slow motion with spatial sound has.
const MAX_SAMPLES = 100_000;
const MAX_TRACKS = 32;

// A failed read-ahead shows up again if those bytes are needed.
const FILE_READING = { maxCacheSize: MIB, handleUnhandledError() {} };
// Its remarks about odd files would land between the server's JSON lines.
Logging.level = LogLevel.Silent;

/** Null unless the file is an MP4 or MOV with such a track, and is as long as its header says. */
async function probe(upload: Content, type: 'audio' | 'video') {
  if ((await claimedFragmentSamples(upload)) > MAX_SAMPLES) return null;
  const source = Buffer.isBuffer(upload)
    ? new BufferSource(upload)
    : new FilePathSource(upload.path, FILE_READING);
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const tracks = await input.getTracks();
    const track = tracks.find((candidate) => candidate.type === type);
    if (!track || tracks.length > MAX_TRACKS) return null;
    const statedMs = ((await input.getDurationFromMetadata()) ?? 0) * SECOND;
    const durationMs = Math.round((await input.computeDuration()) * SECOND);
    const isWhole = durationMs > Math.max(0, statedMs - HEADER_SLACK_MS);
    if (!isWhole) return null;
    return {
      codec: await track.getCodec(),
      isAlone: tracks.length === 1,
      isQuickTime: (await input.getFormat()) === QTFF,
      durationMs,
    };
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}

export const inspectClip: Inspect = async (upload) => {
  // What cannot be read here is refused below.
  const content = Buffer.isBuffer(upload)
    ? await wrapBareAac(upload, LONGEST_CLIP_MS).catch(() => upload)
    : upload;
  const clip = await probe(content, 'audio');
  if (clip?.codec !== 'aac' || !clip.isAlone)
    throw new ApiError('bad_media', 'A clip must be whole AAC sound, as .m4a or .aac.');
  const { durationMs } = clip;
  if (durationMs > LONGEST_CLIP_MS) throw createTooLargeError('voice');
  if (durationMs < CLIP.minMs - SHORTFALL_MS)
    throw new ApiError('bad_media', `A clip must last at least ${CLIP.minMs / SECOND} seconds.`);
  return { content, format: 'm4a', durationMs };
};

export const inspectVideo: Inspect = async (content) => {
  const video = await probe(content, 'video');
  if (!video) throw new ApiError('bad_media', 'A video must be a whole MP4 or MOV file.');
  if (video.durationMs > VIDEO.maxMs + OVERRUN_MS) throw createTooLargeError('video');
  return { content, format: video.isQuickTime ? 'mov' : 'mp4', durationMs: video.durationMs };
};
