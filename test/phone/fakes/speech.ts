import { os } from './os';

// After expo-speech's Speech.ts, SpeechModule.kt and SpeechModule.swift.
const START_DELAY_MS = 50;
const UTTERANCE_DURATION_MS = 800;

/** Android creates its engine on first use, and then speaks whatever was requested meanwhile. */
function loadEngine() {
  const engine = os.speechEngine;
  if (engine.state !== 'unloaded') return;
  engine.state = 'loading';
  os.time.setTimer(engine.loadTimeMs, () => {
    engine.state = 'ready';
    engine.delayed.splice(0).forEach(startUtterance);
  });
}

function startUtterance({ text, options }) {
  const timerCancellers = [
    os.time.setTimer(START_DELAY_MS, () => options.onStart?.()),
    os.time.setTimer(START_DELAY_MS + UTTERANCE_DURATION_MS, () => {
      os.speechEngine.current = null;
      os.completedAudio.push(`speech: ${text}`);
      options.onDone?.();
    }),
  ];
  os.speechEngine.current = { options, timerCancellers };
}

/** An engine that was shut down with its activity emits nothing. */
export function speak(text: string, options = {}) {
  loadEngine();
  if (os.speechEngine.state === 'ready') startUtterance({ text, options });
  else os.speechEngine.delayed.push({ text, options });
}

/** Does not remove delayed utterances. */
export async function stop() {
  loadEngine();
  const { current } = os.speechEngine;
  os.speechEngine.current = null;
  current?.timerCancellers.forEach((cancel) => cancel());
  os.time.setTimer(1, () => current?.options.onStopped?.());
}

export async function isSpeakingAsync() {
  loadEngine();
  return os.speechEngine.current !== null;
}
