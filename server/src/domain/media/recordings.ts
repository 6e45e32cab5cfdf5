import { CLIP, Refusal, SECOND, VIDEO } from '@farhail/protocol';
import { BufferSource, EncodedPacketSink, FilePathSource, Input, MP4, QTFF } from 'mediabunny';
import type { Content } from '../../storage/mediaStore';
import type { Inspect } from './inspection';
import { tooLarge } from './slots';

// Encoders pad and trim, and a recorder takes a moment to start and to stop.
const SHORTFALL_MS = 200;
const OVERRUN_MS = 900;

async function probe(upload: Content, type: 'audio' | 'video') {
  const source = Buffer.isBuffer(upload)
    ? new BufferSource(upload)
    : new FilePathSource(upload.path);
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const tracks = await input.getTracks();
    const track = tracks.find((candidate) => candidate.type === type);
    if (!track || !(await new EncodedPacketSink(track).getPacket(Infinity))) return null;
    return {
      codec: await track.getCodec(),
      isAlone: tracks.length === 1,
      isQuickTime: (await input.getFormat()) === QTFF,
      durationMs: Math.round((await input.computeDuration()) * SECOND),
    };
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}

export const inspectClip: Inspect = async (content) => {
  const clip = await probe(content, 'audio');
  if (clip?.codec !== 'aac' || !clip.isAlone)
    throw new Refusal('bad_media', 'A clip must be whole AAC sound in an MP4 file.');
  const { durationMs } = clip;
  if (durationMs > CLIP.maxMs + OVERRUN_MS) throw tooLarge('voice');
  if (durationMs < CLIP.minMs - SHORTFALL_MS)
    throw new Refusal('bad_media', `A clip must last at least ${CLIP.minMs / SECOND} seconds.`);
  return { content, format: 'm4a', durationMs };
};

export const inspectVideo: Inspect = async (content) => {
  const video = await probe(content, 'video');
  if (!video) throw new Refusal('bad_media', 'A video must be a whole MP4 or MOV file.');
  if (video.durationMs > VIDEO.maxMs + OVERRUN_MS) throw tooLarge('video');
  return { content, format: video.isQuickTime ? 'mov' : 'mp4', durationMs: video.durationMs };
};
