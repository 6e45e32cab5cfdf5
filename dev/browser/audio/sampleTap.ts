const PROCESSOR = 'sample-tap';

// Runs on the audio thread. The first block goes out alone, since it is the go-ahead.
const WORKLET = `
registerProcessor('${PROCESSOR}', class extends AudioWorkletProcessor {
  batch = new Float32Array(2048);
  filled = 0;
  begun = false;
  open = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.open = false;
      this.flush();
      this.port.postMessage(null);
    };
  }

  flush() {
    if (this.filled) this.port.postMessage(this.batch.slice(0, this.filled));
    this.filled = 0;
  }

  process([[block]]) {
    if (!this.open || !block) return this.open;
    this.batch.set(block, this.filled);
    this.filled += block.length;
    if (!this.begun || this.filled === this.batch.length) this.flush();
    this.begun = true;
    return true;
  }
});`;

export const loadSampleTap = (context: AudioContext): Promise<void> =>
  context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([WORKLET], { type: 'text/javascript' })),
  );

/**
 * Hands over a stream's sound as mono samples. Resolves once they flow, with a function that ends
 * the tap and waits for the last of them.
 */
export function tapSamples(
  context: AudioContext,
  stream: MediaStream,
  onSamples: (samples: Float32Array) => void,
): Promise<() => Promise<void>> {
  const source = context.createMediaStreamSource(stream);
  const tap = new AudioWorkletNode(context, PROCESSOR, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  const flowing = Promise.withResolvers<typeof close>();
  const drained = Promise.withResolvers<void>();

  async function close(): Promise<void> {
    tap.port.postMessage('close');
    await drained.promise;
    source.disconnect();
    tap.port.close();
  }

  tap.port.onmessage = ({ data }: MessageEvent<Float32Array | null>) => {
    if (!data) return drained.resolve();
    flowing.resolve(close);
    onSamples(data);
  };
  source.connect(tap);
  return flowing.promise;
}
