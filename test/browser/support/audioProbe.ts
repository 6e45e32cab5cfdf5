import type { Page } from '@playwright/test';
import { createSoundProbeScript } from './soundProbe';

/** The detected frequencies. They are at least 200 Hz apart, and none is a harmonic of another. */
export const TONES = [700, 1100, 1700, 500, 900, 1300, 1900, 2300];

const LOG_PREFIX = '[audio-probe]';
const MAX_READING_GAP_MS = 35;
// A click is broadband, so it briefly triggers every frequency.
const MIN_TONE_MS = 100;

/** A continuous tone. `startMs` and `endMs` follow the audio clock; `detectedAt` is wall time. */
export interface ToneSpan {
  hertz: number;
  startMs: number;
  endMs: number;
  detectedAt: number;
}

/** Call it before `page` loads. Resolves with a getter for the tones played so far, across reloads. */
export async function attachAudioProbe(page: Page): Promise<() => ToneSpan[]> {
  const spans: ToneSpan[] = [];

  page.on('console', (message) => {
    if (!message.text().startsWith(LOG_PREFIX)) return;
    const { createdAt, readings } = JSON.parse(message.text().slice(LOG_PREFIX.length));
    for (const { hertz, audioMs, wallMs } of readings) {
      const ms = createdAt + audioMs;
      const lastSpan = spans.findLast((span) => span.hertz === hertz);
      if (lastSpan && ms - lastSpan.endMs <= MAX_READING_GAP_MS) lastSpan.endMs = ms;
      else spans.push({ hertz, startMs: ms, endMs: ms, detectedAt: wallMs });
    }
  });
  await page.addInitScript(createSoundProbeScript(TONES, LOG_PREFIX));

  return () =>
    structuredClone(spans.filter(({ startMs, endMs }) => endMs - startMs >= MIN_TONE_MS));
}
