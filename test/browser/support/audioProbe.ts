import type { Page } from '@playwright/test';
import { createSoundProbeScript } from './soundProbe';

/** The tones told apart: at least 200 Hz between them, and none is a harmonic of another. */
export const TONES = [700, 1100, 1700, 500, 900, 1300, 1900, 2300];

const PREFIX = '[ear]';
const NEXT_READING_MS = 35;
// A click splashes into every tone for a moment.
const SHORTEST_TONE_MS = 100;

/** A stretch of one tone. `startMs` and `endMs` follow the audio clock; `heardAt` is wall time. */
export interface Span {
  hertz: number;
  startMs: number;
  endMs: number;
  heardAt: number;
}

/** Call it before the page loads. The result tells what the page has played so far, over reloads too. */
export async function listenTo(page: Page): Promise<() => Span[]> {
  const spans: Span[] = [];

  page.on('console', (line) => {
    if (!line.text().startsWith(PREFIX)) return;
    const { createdAt, readings } = JSON.parse(line.text().slice(PREFIX.length));
    for (const { hertz, audioMs, wallMs } of readings) {
      const ms = createdAt + audioMs;
      const last = spans.findLast((span) => span.hertz === hertz);
      if (last && ms - last.endMs <= NEXT_READING_MS) last.endMs = ms;
      else spans.push({ hertz, startMs: ms, endMs: ms, heardAt: wallMs });
    }
  });
  await page.addInitScript(createSoundProbeScript(TONES, PREFIX));

  return () =>
    structuredClone(spans.filter(({ startMs, endMs }) => endMs - startMs >= SHORTEST_TONE_MS));
}
