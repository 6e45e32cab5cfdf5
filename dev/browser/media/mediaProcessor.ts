import { reencodeImage } from '@farhail/mobile/services/media/reencodeImage';
import type { MediaProcessor } from '@farhail/mobile/services/media/types';
import { SECOND } from '@farhail/protocol';
import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  CanvasSink,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { fetchBlob } from '../stores';

const openVideo = async (uri: string) =>
  new Input({ source: new BlobSource(await fetchBlob(uri)), formats: ALL_FORMATS });

/** Phones read HEIC by themselves, and Chromium does not. */
const reencodeHeicImage: MediaProcessor['reencodeImage'] = async (uri, fit) => {
  const { heicTo } = await import('heic-to');
  const readable = URL.createObjectURL(
    await heicTo({ blob: await fetchBlob(uri), type: 'image/png' }),
  );
  return reencodeImage(readable, fit).finally(() => URL.revokeObjectURL(readable));
};

export const browserMediaProcessor: MediaProcessor = {
  getSizeInBytes: async (uri) => (await fetchBlob(uri)).size,
  reencodeImage: (uri, fit) => reencodeImage(uri, fit).catch(() => reencodeHeicImage(uri, fit)),
  getDurationMs: async (uri) => (await (await openVideo(uri)).computeDuration()) * SECOND,
  discard: (uri) => URL.revokeObjectURL(uri),

  async extractPosterFrame(uri) {
    const track = await (await openVideo(uri)).getPrimaryVideoTrack();
    const frame = track && (await new CanvasSink(track).getCanvas(await track.getFirstTimestamp()));
    if (!(frame?.canvas instanceof HTMLCanvasElement)) throw new Error('The file has no picture.');
    const { width, height } = frame.canvas;
    return { uri: frame.canvas.toDataURL('image/jpeg', 0.7), width, height };
  },

  /** Only repacks it, which leaves the metadata behind. A phone also makes it smaller. */
  async compress(uri, { signal, onProgress }) {
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const conversion = await Conversion.init({ input: await openVideo(uri), output, tags: {} });
    conversion.onProgress = onProgress;
    signal.addEventListener('abort', () => void conversion.cancel());
    await conversion.execute();
    return URL.createObjectURL(new Blob([output.target.buffer!], { type: 'video/mp4' }));
  },
};
