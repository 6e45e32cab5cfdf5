import type { Logger, SpeechSynthesizer } from '@farhail/core';
import * as Speech from 'expo-speech';
import type { AudioSession } from './session';

export function createSpeechSynthesizer(session: AudioSession, logger: Logger): SpeechSynthesizer {
  const logFailure = (error: unknown) => logger.warn('Speech call failed', { error });
  const stopEngine = () => void Speech.stop().catch(logFailure);

  return {
    // Android loads its engine on the first call of any kind.
    prepare: () => void Speech.isSpeakingAsync().catch(logFailure),

    speak(text, events) {
      let hasEnded = false;

      function end(outcome: 'finished' | 'failed') {
        if (hasEnded) return;
        hasEnded = true;
        events.onEnd(outcome);
      }

      async function start() {
        // On iOS speech uses the app's audio session, whose default mode obeys the silent switch.
        await session.apply();
        if (hasEnded) return;
        Speech.speak(text, {
          // Android's `stop` misses an utterance that is waiting for the engine to load.
          onStart: () => (hasEnded ? stopEngine() : events.onStart()),
          onDone: () => end('finished'),
          onStopped: () => end('failed'),
          onError: () => end('failed'),
        });
      }

      start().catch((error: unknown) => {
        logFailure(error);
        end('failed');
      });
      return () => {
        if (!hasEnded) stopEngine();
        hasEnded = true;
      };
    },
  };
}
