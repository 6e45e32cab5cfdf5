import { SECOND } from '@farhail/protocol';
import type { Device, Disposer, ToneName } from '../device';
import type { Scheduler } from '../time/scheduler';

const SPEECH_START_TIMEOUT_MS = SECOND;
const SPEECH_END_TIMEOUT_MS = 10 * SECOND;
const TONE_END_TIMEOUT_MS = 2 * SECOND;

export interface CuePlaybackDependencies {
  device: Device;
  scheduler: Scheduler;
}

/** Speaks `text`. Without a text, or if speech fails, plays `tone`. The disposer skips `onEnd`. */
export function startCuePlayback(
  { device, scheduler }: CuePlaybackDependencies,
  { text, tone }: { text: string | undefined; tone: ToneName | undefined },
  onEnd: (wasSpoken: boolean) => void,
): Disposer {
  let stopSound: Disposer | undefined;
  let cancelTimeout: Disposer | undefined;

  function stop() {
    cancelTimeout?.();
    stopSound?.();
    stopSound = undefined;
  }

  function finish(wasSpoken: boolean) {
    stop();
    onEnd(wasSpoken);
  }

  function playTone() {
    if (!tone) return finish(false);
    stop();
    cancelTimeout = scheduler.runAfter(TONE_END_TIMEOUT_MS, () => finish(false));
    stopSound = device.playTone(tone, () => finish(false));
  }

  function speakText(speechText: string) {
    cancelTimeout = scheduler.runAfter(SPEECH_START_TIMEOUT_MS, playTone);
    stopSound = device.speech.speak(speechText, {
      onStart() {
        cancelTimeout?.();
        cancelTimeout = scheduler.runAfter(SPEECH_END_TIMEOUT_MS, playTone);
      },
      onEnd: (outcome) => (outcome === 'finished' ? finish(true) : playTone()),
    });
  }

  if (text) speakText(text);
  else playTone();
  return stop;
}
