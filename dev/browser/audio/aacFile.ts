import { CLIP } from '@farhail/protocol';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

// Chromium plays AAC but has no encoder for it.
registerAacEncoder();

/** An MP4 file written as a phone's recorder writes it: sound as it comes, index and header last. */
export function openAacFile() {
  const file = new Uint8Array(CLIP.maxBytes);
  let length = 0;
  let frames = 0;
  const writes = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      file.set(data, position);
      length = Math.max(length, position + data.length);
    },
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(writes),
  });
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: CLIP.bitRate }),
  });
  output.addAudioTrack(source);
  let encoded = output.start();

  return {
    readFrom: (offset: number) => file.slice(offset, length),

    append(samples: Float32Array) {
      const sample = new AudioSample({
        data: samples,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate: CLIP.sampleRate,
        timestamp: frames / CLIP.sampleRate,
      });
      frames += samples.length;
      encoded = encoded.then(() => source.add(sample)).finally(() => sample.close());
      // `finish` reports a failure.
      encoded.catch(() => {});
    },

    async finish() {
      try {
        await encoded;
        await output.finalize();
        return file.slice(0, length);
      } catch (error) {
        await output.cancel();
        throw error;
      }
    },
  };
}
