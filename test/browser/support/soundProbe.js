// Runs in the page before the app, and does not depend on it. It replaces the microphone with a
// tone generator, and reports which tones reach the speaker. Both run on the page's own audio
// clock, so a busy machine makes a test slower and changes no duration.

/** Returns the mean power and the peak amplitude of `samples`. */
function measureBlock(samples) {
  return {
    power: samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
    peak: samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  };
}

/** Runs on the audio thread. Every 512 samples it logs the tones that are louder than -34 dBFS. */
function registerToneDetector(tones, measureBlock) {
  const { AudioWorkletProcessor, registerProcessor, sampleRate } = globalThis;
  const WINDOW_SIZE = 1024;
  const MIN_AMPLITUDE = 0.02;
  const silence = new Float32Array(128);
  const samples = new Float32Array(WINDOW_SIZE);
  const hann = samples.map((_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / WINDOW_SIZE));
  const readings = [];
  const blocks = [];
  let sampleCount = 0;
  let hopCount = 0;

  // The Goertzel filter.
  function isAudible(hertz) {
    const k = 2 * Math.cos((2 * Math.PI * hertz) / sampleRate);
    let last = 0;
    let beforeLast = 0;
    for (let index = 0; index < WINDOW_SIZE; index++) {
      const next = samples[index] * hann[index] + k * last - beforeLast;
      beforeLast = last;
      last = next;
    }
    return (
      (4 * Math.sqrt(last ** 2 + beforeLast ** 2 - k * last * beforeLast)) / WINDOW_SIZE >
      MIN_AMPLITUDE
    );
  }

  class ToneDetector extends AudioWorkletProcessor {
    process([[block = silence]]) {
      samples.set(block, sampleCount);
      sampleCount += block.length;
      if (sampleCount < WINDOW_SIZE) return true;
      for (const hertz of tones.filter(isAudible))
        readings.push({ hertz, audioMs: globalThis.currentTime * 1000, wallMs: Date.now() });
      blocks.push(measureBlock(samples.subarray(WINDOW_SIZE / 2)));
      if (++hopCount % 8 === 0)
        this.port.postMessage({ readings: readings.splice(0), blocks: blocks.splice(0) });
      samples.copyWithin(0, WINDOW_SIZE / 2);
      sampleCount = WINDOW_SIZE / 2;
      return true;
    }
  }
  registerProcessor('toneDetector', ToneDetector);
}

function installProbe(measureBlock, worklet, prefix) {
  // Reports via the console, because `page.evaluate` counts as a user gesture and unlocks autoplay.
  const { debug } = console;
  const { connect } = AudioNode.prototype;
  const outputTaps = new WeakMap();
  let microphoneInput;
  let tracks = [];

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      const createdAt = Date.now();
      const outputTap = new GainNode(this);
      outputTaps.set(this.destination, outputTap);
      microphoneInput ??= new GainNode(this, { gain: 0.3 });
      const module = URL.createObjectURL(new Blob([worklet], { type: 'text/javascript' }));
      this.audioWorklet.addModule(module).then(() => {
        const mono = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' };
        outputTap.connect(new AudioWorkletNode(this, 'toneDetector', mono)).port.onmessage = ({
          data,
        }) => {
          const { readings, blocks } = data;
          if (readings.length) debug(prefix + JSON.stringify({ createdAt, readings }));
          window.outputMeter.blocks?.push(...blocks);
        };
      });
    }
  };

  AudioNode.prototype.connect = function (target, ...rest) {
    if (outputTaps.has(target)) connect.call(this, outputTaps.get(target));
    return connect.call(this, target, ...rest);
  };

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    // The real call decides on permission, and takes the time that opening a device takes.
    const device = await getUserMedia(constraints);
    if (constraints.video) return device;
    device.getTracks().forEach((track) => track.stop());
    const { stream } = microphoneInput.connect(
      new MediaStreamAudioDestinationNode(microphoneInput.context),
    );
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
    const { context } = microphoneInput;
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: context.sampleRate });
    buffer.getChannelData(0).set(samples);
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(microphoneInput);
    source.start();
    return new Promise((resolve) => (source.onended = () => resolve()));
  }

  window.fakeMicrophone = {
    isMicrophoneOn: () => tracks.some((track) => track.readyState === 'live'),

    playTones(tones) {
      const { sampleRate } = microphoneInput.context;
      const samples = tones.flatMap(({ hertz, ms }) =>
        Array.from({ length: (ms * sampleRate) / 1000 }, (_, index) =>
          Math.sin((2 * Math.PI * hertz * index) / sampleRate),
        ),
      );
      return playSamples(samples);
    },

    /** Plays an audio file into the microphone. Resolves with its level for every 512 samples. */
    async playFile(bytes, gainDb) {
      const decoded = await microphoneInput.context.decodeAudioData(Uint8Array.from(bytes).buffer);
      const samples = decoded.getChannelData(0).map((sample) => sample * 10 ** (gainDb / 20));
      await playSamples(samples.map((sample) => sample / microphoneInput.gain.value));
      return Array.from({ length: samples.length / 512 }, (_, index) =>
        measureBlock(samples.subarray(512 * index, 512 * (index + 1))),
      );
    },
  };
}

export function createSoundProbeScript(tones, prefix) {
  const args = JSON.stringify([`(${registerToneDetector})([${tones}], ${measureBlock})`, prefix]);
  return `if (location.protocol === 'http:') (${installProbe})(${measureBlock}, ...${args})`;
}
