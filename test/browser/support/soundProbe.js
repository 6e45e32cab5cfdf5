// Runs in the page before the app, and knows nothing about it. It puts a tone generator in the
// microphone's place, and reports which tones reach the speaker. Both run on the page's own audio
// clock, so a busy machine makes a test slower and changes no length.

/** Runs on the audio thread. Every 512 samples it notes the tones that are louder than -34 dBFS. */
function listenFor(tones) {
  const { AudioWorkletProcessor, registerProcessor, sampleRate } = globalThis;
  const SIZE = 1024;
  const FLOOR = 0.02;
  const silence = new Float32Array(128);
  const samples = new Float32Array(SIZE);
  const hann = samples.map((_, at) => 0.5 - 0.5 * Math.cos((2 * Math.PI * at) / SIZE));
  const readings = [];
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
      if (++hops % 8 === 0 && readings.length) this.port.postMessage(readings.splice(0));
      samples.copyWithin(0, SIZE / 2);
      filled = SIZE / 2;
      return true;
    }
  }
  registerProcessor('ear', Ear);
}

function install(worklet, prefix) {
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
        ear.connect(new AudioWorkletNode(this, 'ear', mono)).port.onmessage = ({ data }) =>
          debug(prefix + JSON.stringify({ bornAt, readings: data }));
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

  window.mouth = {
    isMicrophoneOn: () => tracks.some((track) => track.readyState === 'live'),

    // From a buffer, which keeps its length however late it starts.
    hum(notes) {
      const { context } = voice;
      const { sampleRate } = context;
      const samples = notes.flatMap(({ hertz, ms }) =>
        Array.from({ length: (ms * sampleRate) / 1000 }, (_, at) =>
          Math.sin((2 * Math.PI * hertz * at) / sampleRate),
        ),
      );
      const buffer = new AudioBuffer({ length: samples.length, sampleRate });
      buffer.getChannelData(0).set(samples);
      const tone = new AudioBufferSourceNode(context, { buffer });
      tone.connect(voice);
      tone.start();
      return new Promise((resolve) => (tone.onended = () => resolve()));
    },
  };
}

export function soundProbe(tones, prefix) {
  const args = JSON.stringify([`(${listenFor})([${tones}])`, prefix]);
  return `if (location.protocol === 'http:') (${install})(...${args})`;
}
