import type { PlayTone, SpeechSynthesizer } from '@farhail/core';
import { TONE_ASSETS } from '@farhail/mobile/assets/tones';
import { Asset } from 'expo-asset';
import { createBrowserPlayer } from './player';
import type { Speaker } from './speaker';

export function createBrowserTonePlayer(speaker: Speaker): PlayTone {
  const player = createBrowserPlayer(speaker);
  return (name, onEnd) => {
    const { uri } = Asset.fromModule(TONE_ASSETS[name]);
    const handle = player.play(uri, 0, { onProgress() {}, onEnd });
    return () => void handle.stop();
  };
}

/** The browser's own voice. Without an installed voice, every utterance fails. */
export const browserSpeech: SpeechSynthesizer = {
  prepare: () => void speechSynthesis.getVoices(),

  speak(text, events) {
    const utterance = new SpeechSynthesisUtterance(text);
    const abortController = new AbortController();
    const { signal } = abortController;
    utterance.addEventListener('start', () => events.onStart(), { signal });
    utterance.addEventListener('end', () => events.onEnd('finished'), { signal });
    utterance.addEventListener('error', () => events.onEnd('failed'), { signal });
    speechSynthesis.speak(utterance);
    return () => {
      abortController.abort();
      speechSynthesis.cancel();
    };
  },
};
