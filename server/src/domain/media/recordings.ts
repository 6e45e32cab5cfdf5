import { readFile } from 'node:fs/promises';
import { CLIP, MIB, ApiError, SECOND, VIDEO, type Loudness } from '@farhail/protocol';
import {
  ADTS,
  BufferSource,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  QTFF,
} from 'mediabunny';
import type { Content } from '../../storage/mediaStore';
import { countDeclaredSamples } from './fragments';
import type { Inspect, Inspected } from './inspection';
import { computeGainSteps } from './loudness';
import { applyTrackGain, readAacTrack, writeM4a } from './remux';
import { createTooLargeError } from './slots';

// Encoders pad and trim, and a recorder takes a moment to start and to stop.
const MIN_DURATION_TOLERANCE_MS = 200;
const MAX_DURATION_TOLERANCE_MS = 900;
const HEADER_DURATION_TOLERANCE_MS = 500;
// Both are several times what a minute of slow motion with spatial audio has.
const MAX_SAMPLES = 100_000;
const MAX_TRACKS = 32;

// A failed read-ahead is reported again if those bytes are needed.
const FILE_SOURCE_OPTIONS = { maxCacheSize: MIB, handleUnhandledError() {} };
// Mediabunny's warnings would be interleaved with the server's JSON log.
Logging.level = LogLevel.Silent;

/** Returns the result of `parse`, or null if `upload` is malformed. An `ApiError` is rethrown. */
async function parseMedia<Result>(upload: Content, parse: (input: Input) => Promise<Result>) {
  if ((await countDeclaredSamples(upload)) > MAX_SAMPLES) return null;
  const source = Buffer.isBuffer(upload)
    ? new BufferSource(upload)
    : new FilePathSource(upload.path, FILE_SOURCE_OPTIONS);
  const input = new Input({ source, formats: [MP4, QTFF, ADTS] });
  try {
    return await parse(input);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // Mediabunny has no error type for a malformed file.
    return null;
  } finally {
    input.dispose();
  }
}

/** Returns whether the samples are missing, or end earlier than the file's header states. */
async function isTruncated(input: Input) {
  const headerDurationMs = ((await input.getDurationFromMetadata()) ?? 0) * SECOND;
  const sampleDurationMs = (await input.computeDuration()) * SECOND;
  const minDurationMs = Math.max(1, headerDurationMs - HEADER_DURATION_TOLERANCE_MS);
  // Negated, so that NaN from a corrupt timescale counts as truncated.
  return !(sampleDurationMs >= minDurationMs);
}

/** Validates a clip, applies the gain for `loudness` and remuxes it, in one parse. */
export async function inspectClip(upload: Content, loudness?: Loudness): Promise<Inspected> {
  // A copy, since the gain is applied in place.
  const file = Buffer.isBuffer(upload) ? Buffer.from(upload) : await readFile(upload.path);
  const clip = await parseMedia(file, async (input) => {
    const [track, ...otherTracks] = await input.getTracks();
    if (!track?.isAudioTrack() || otherTracks.length > 0) return null;
    const aacTrack = await readAacTrack(track, file.length);
    const lastPacket = aacTrack?.packets.at(-1);
    if (!aacTrack || !lastPacket) return null;

    const durationMs = Math.round((lastPacket.timestamp + lastPacket.duration) * SECOND);
    if (durationMs > CLIP.maxMs + MAX_DURATION_TOLERANCE_MS) throw createTooLargeError('voice');
    if (await isTruncated(input)) return null;
    if (durationMs < CLIP.minMs - MIN_DURATION_TOLERANCE_MS)
      throw new ApiError('bad_media', `A clip must last at least ${CLIP.minMs / SECOND} seconds.`);

    applyTrackGain(aacTrack, computeGainSteps(loudness));
    return { content: await writeM4a(aacTrack), durationMs };
  });
  if (!clip) throw new ApiError('bad_media', 'A clip must be whole AAC sound, as .m4a or .aac.');
  return { ...clip, format: 'm4a' };
}

export const inspectVideo: Inspect = async (content) => {
  const video = await parseMedia(content, async (input) => {
    const tracks = await input.getTracks();
    if (!tracks.some((track) => track.isVideoTrack()) || tracks.length > MAX_TRACKS) return null;
    const durationMs = Math.round((await input.computeDuration()) * SECOND);
    if (await isTruncated(input)) return null;
    return { durationMs, isQuickTime: (await input.getFormat()) === QTFF };
  });
  if (!video) throw new ApiError('bad_media', 'A video must be a whole MP4 or MOV file.');
  if (video.durationMs > VIDEO.maxMs + MAX_DURATION_TOLERANCE_MS)
    throw createTooLargeError('video');
  return { content, format: video.isQuickTime ? 'mov' : 'mp4', durationMs: video.durationMs };
};
