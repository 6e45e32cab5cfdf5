// Runs in the page before the app, and knows nothing about it. It puts a tone generator in the
// microphone's place, and reports which tones reach the speaker. Both run on the page's own audio
// clock, so a busy machine makes a test slower and changes no length.

/** Returns the mean power and the peak amplitude of `samples`. */
function measureBlock(samples) {
  return {
    power: samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
    peak: samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  };
}

/** Runs on the audio thread. Every 512 samples it notes the tones that are louder than -34 dBFS. */
function listenFor(tones, measureBlock) {
  const { AudioWorkletProcessor, registerProcessor, sampleRate } = globalThis;
  const SIZE = 1024;
  const FLOOR = 0.02;
  const silence = new Float32Array(128);
  const samples = new Float32Array(SIZE);
  const hann = samples.map((_, at) => 0.5 - 0.5 * Math.cos((2 * Math.PI * at) / SIZE));
  const readings = [];
  const blocks = [];
  let filled = 0;
  let hops = 0;

  // The Goertzel filter.
  function isAudible(hertz) {
    const k = 2 * Math.cos((2 * Math.PI * hertz) / sampleRate);
    let last = 0;
    let beforeLast = 0;
    for (let at = 0; at < SIZE; at++) {
      const next = samples[at] * hann[at] + k * last - beforeLast;
      beforeLast = last;
      last = next;
    }
    return (4 * Math.sqrt(last ** 2 + beforeLast ** 2 - k * last * beforeLast)) / SIZE > FLOOR;
  }

  class Ear extends AudioWorkletProcessor {
    process([[block = silence]]) {
      samples.set(block, filled);
      filled += block.length;
      if (filled < SIZE) return true;
      for (const hertz of tones.filter(isAudible))
        readings.push({ hertz, audioMs: globalThis.currentTime * 1000, wallMs: Date.now() });
      blocks.push(measureBlock(samples.subarray(SIZE / 2)));
      if (++hops % 8 === 0)
        this.port.postMessage({ readings: readings.splice(0), blocks: blocks.splice(0) });
      samples.copyWithin(0, SIZE / 2);
      filled = SIZE / 2;
      return true;
    }
  }
  registerProcessor('ear', Ear);
}

function install(measureBlock, worklet, prefix) {
  // The console is the way out, because a call from the test counts as a touch and unlocks sound.
  const { debug } = console;
  const { connect } = AudioNode.prototype;
  const ears = new WeakMap();
  let voice;
  let tracks = [];

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      const bornAt = Date.now();
      const ear = new GainNode(this);
      ears.set(this.destination, ear);
      voice ??= new GainNode(this, { gain: 0.3 });
      const module = URL.createObjectURL(new Blob([worklet], { type: 'text/javascript' }));
      this.audioWorklet.addModule(module).then(() => {
        const mono = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' };
        ear.connect(new AudioWorkletNode(this, 'ear', mono)).port.onmessage = ({ data }) => {
          const { readings, blocks } = data;
          if (readings.length) debug(prefix + JSON.stringify({ bornAt, readings }));
          window.outputMeter.blocks?.push(...blocks);
        };
      });
    }
  };

  AudioNode.prototype.connect = function (target, ...rest) {
    if (ears.has(target)) connect.call(this, ears.get(target));
    return connect.call(this, target, ...rest);
  };

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    // The real call decides on permission, and takes the time that opening a device takes.
    const device = await getUserMedia(wanted);
    if (wanted.video) return device;
    device.getTracks().forEach((track) => track.stop());
    const { stream } = voice.connect(new MediaStreamAudioDestinationNode(voice.context));
    tracks = [...tracks, ...stream.getTracks()];
    return stream;
  };

  /** After `start`, `blocks` collects the speaker's level for every 512 samples. */
  window.outputMeter = {
    blocks: null,
    start() {
      this.blocks = [];
    },
  };

  // From a buffer, which keeps its length however late it starts.
  function playSamples(samples) {
    const { context } = voice;
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: context.sampleRate });
    buffer.getChannelData(0).set(samples);
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(voice);
    source.start();
    return new Promise((resolve) => (source.onended = () => resolve()));
  }

  window.mouth = {
    isMicrophoneOn: () => tracks.some((track) => track.readyState === 'live'),

    hum(notes) {
      const { sampleRate } = voice.context;
      const samples = notes.flatMap(({ hertz, ms }) =>
        Array.from({ length: (ms * sampleRate) / 1000 }, (_, at) =>
          Math.sin((2 * Math.PI * hertz * at) / sampleRate),
        ),
      );
      return playSamples(samples);
    },

    /** Plays an audio file into the microphone. Resolves with its level for every 512 samples. */
    async playFile(bytes, gainDb) {
      const decoded = await voice.context.decodeAudioData(Uint8Array.from(bytes).buffer);
      const samples = decoded.getChannelData(0).map((sample) => sample * 10 ** (gainDb / 20));
      await playSamples(samples.map((sample) => sample / voice.gain.value));
      return Array.from({ length: samples.length / 512 }, (_, index) =>
        measureBlock(samples.subarray(512 * index, 512 * (index + 1))),
      );
    },
  };
}

export function soundProbe(tones, prefix) {
  const args = JSON.stringify([`(${listenFor})([${tones}], ${measureBlock})`, prefix]);
  return `if (location.protocol === 'http:') (${install})(${measureBlock}, ...${args})`;
}
