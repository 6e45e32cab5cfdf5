import { CLIP } from '@farhail/protocol';

const QUIETEST_DB = -50;

/** A dBFS reading on the waveform's scale of 0 to 100. */
export function levelOf(decibels: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DB)));
}

/** The mean power of each stretch of a clip, in order. Without readings the bars are flat. */
export function waveformOf(readings: number[]): number[] {
  const edge = (bar: number) => Math.floor((bar * readings.length) / CLIP.waveformBars);
  return Array.from({ length: CLIP.waveformBars }, (_, bar) => {
    const stretch = readings.slice(edge(bar), Math.max(edge(bar + 1), edge(bar) + 1));
    const power = stretch.reduce(
      (sum, decibels) => sum + 10 ** (decibels / 10) / stretch.length,
      0,
    );
    return levelOf(10 * Math.log10(power));
  });
}
