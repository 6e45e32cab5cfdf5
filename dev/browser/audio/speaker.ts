import { CLIP } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';

// A blocked `resume` stays pending and never says so.
const BLOCKED_AFTER_MS = 500;
const CHIME = { hertz: 1500, gain: 0.1, seconds: 0.25 };

export type Speaker = ReturnType<typeof createSpeaker>;

/** The tab's sound output, which a browser keeps off until the page has been touched. */
export function createSpeaker() {
  const context = new AudioContext({ sampleRate: CLIP.sampleRate });
  const state = createStore(() => ({ isBlocked: false }));
  const isOn = () => context.state === 'running';

  context.addEventListener('statechange', () => isOn() && state.setState({ isBlocked: false }));
  for (const gesture of ['click', 'keydown'])
    addEventListener(gesture, () => void context.resume(), { capture: true });

  return {
    context,
    state,

    /** Resolves with whether the browser lets sound out. */
    async turnOn(): Promise<boolean> {
      if (isOn()) return true;
      await Promise.race([
        context.resume(),
        new Promise((resolve) => setTimeout(resolve, BLOCKED_AFTER_MS)),
      ]);
      state.setState({ isBlocked: !isOn() });
      return isOn();
    },

    chime() {
      if (!isOn()) return;
      const endsAt = context.currentTime + CHIME.seconds;
      const tone = new OscillatorNode(context, { frequency: CHIME.hertz });
      const fade = new GainNode(context);
      fade.gain.setValueAtTime(CHIME.gain, context.currentTime).linearRampToValueAtTime(0, endsAt);
      tone.connect(fade).connect(context.destination);
      tone.start();
      tone.stop(endsAt);
    },
  };
}
