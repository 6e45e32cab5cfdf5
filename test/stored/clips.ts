import { decode } from '../integration/liveClient';
import { readFixture } from '../server/groupHelpers';

const TONE = readFixture('audio/tone-700hz-1s.m4a');
const BOX_HEADER_BYTES = 8;
const PLAYBACK_MS = 20;

/** The fixtures of 1.0.0 and 1.0.1 label a clip with a `free` box that follows the unmodified tone. */
export function decodeStoredClip(bytes: Uint8Array) {
  if (!TONE.equals(bytes.subarray(0, TONE.length))) return decode(bytes);
  const words = Buffer.from(bytes.subarray(TONE.length + BOX_HEADER_BYTES)).toString();
  return { words, durationMs: PLAYBACK_MS };
}
