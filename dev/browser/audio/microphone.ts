import type { Microphone } from '@farhail/core';
import { openAacFile } from './aacFile';
import { loadSampleTap, tapSamples } from './sampleTap';

const openStream = () => navigator.mediaDevices.getUserMedia({ audio: true });
const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function computeDecibels(samples: Float32Array): number {
  // The initial value keeps the logarithm of silence finite.
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 1e-12);
  return 10 * Math.log10(energy / samples.length);
}

export function createBrowserMicrophone(context: AudioContext): Microphone {
  // Loaded now, so that a press waits only for the device.
  const tapLoaded = loadSampleTap(context);

  return {
    meterType: 'average',

    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? 'undetermined' : state;
    },

    async requestAccess() {
      try {
        closeStream(await openStream());
        return 'granted';
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
        throw error;
      }
    },

    async open({ onReady, onLevel, onInterrupted }) {
      await tapLoaded;
      const stream = await openStream();
      stream.getTracks().forEach((track) => track.addEventListener('ended', onInterrupted));
      // A page that is capturing may make sound, even before its first click.
      await context.resume();
      await onReady();
      const file = openAacFile();
      const closeTap = await tapSamples(context, stream, (samples) => {
        file.append(samples);
        onLevel(computeDecibels(samples));
      });
      return {
        readFrom: async (offset) => file.readFrom(offset),
        async finish() {
          await closeTap();
          closeStream(stream);
          return file.finish();
        },
      };
    },
  };
}
