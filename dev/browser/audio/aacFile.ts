import { CLIP } from '@farhail/protocol';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, Quality } from 'mediabunny';
import { createMp4Output } from './mp4Output';

// Chromium plays AAC but has no encoder for it.
registerAacEncoder();

/** Encodes samples to an M4A file that can be read while it grows. */
export function openAacFile() {
  const { output, readFrom } = createMp4Output();
  let sampleCount = 0;
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: CLIP.bitRate }),
  });
  output.addAudioTrack(source);
  let encoded = output.start();

  return {
    readFrom,

    append(samples: Float32Array) {
      const sample = new AudioSample({
        data: samples,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate: CLIP.sampleRate,
        timestamp: sampleCount / CLIP.sampleRate,
      });
      sampleCount += samples.length;
      encoded = encoded.then(() => source.add(sample)).finally(() => sample.close());
      // `finish` reports a failure.
      encoded.catch(() => {});
    },

    async finish() {
      try {
        await encoded;
        await output.finalize();
        return readFrom(0);
      } catch (error) {
        await output.cancel();
        throw error;
      }
    },
  };
}
