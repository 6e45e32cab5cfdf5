import type { Page } from '@playwright/test';

/**
 * Headless Chromium has no voice, and system speech would bypass the audio probe. This voice plays
 * one tone for each key of `pitches` that an utterance contains, in the order of the keys.
 */
export const installToneVoice = (page: Page, pitches: Record<string, number>) =>
  page.evaluate((pitches) => {
    const { context } = window.farhailPhone.speaker;
    const { sampleRate } = context;
    const renderTone = (hertz) =>
      Array.from(
        { length: 0.3 * sampleRate },
        (_, index) => 0.3 * Math.sin((2 * Math.PI * hertz * index) / sampleRate),
      );
    let source;

    speechSynthesis.cancel = () => source?.stop();
    speechSynthesis.speak = (utterance) => {
      const samples = Object.entries(pitches)
        .filter(([phrase]) => utterance.text.includes(phrase))
        .flatMap(([, hertz]) => renderTone(hertz));
      const buffer = new AudioBuffer({ length: samples.length, sampleRate });
      buffer.getChannelData(0).set(samples);
      source = new AudioBufferSourceNode(context, { buffer });
      source.onended = () => utterance.dispatchEvent(new Event('end'));
      source.connect(context.destination);
      source.start();
      queueMicrotask(() => utterance.dispatchEvent(new Event('start')));
    };
  }, pitches);
