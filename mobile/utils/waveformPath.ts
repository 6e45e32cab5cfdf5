import { CLIP } from '@farhail/protocol';

export const WAVE = { barWidth: 3, pitch: 5.5, height: 18 };

/** The width at which each of a clip's levels gets one bar. */
export const NATURAL_WAVE_WIDTH = CLIP.waveformBars * WAVE.pitch;

function levelAt(levels: number[], fraction: number): number {
  const place = fraction * (levels.length - 1);
  const before = levels[Math.floor(place)] ?? 0;
  const after = levels[Math.ceil(place)] ?? 0;
  return before + (after - before) * (place % 1);
}

/** An SVG path with one upright stroke per bar, filling `width`. Without levels the bars are flat. */
export function waveformPath(levels: number[] | null, width: number): string {
  const bars = Math.floor(width / WAVE.pitch);
  return Array.from({ length: bars }, (_, bar) => {
    const level = levels ? levelAt(levels, bar / Math.max(1, bars - 1)) : 0;
    // A stroke's round caps add its width to its length, and one of no length is not drawn.
    const length = Math.max(0.1, ((WAVE.height - WAVE.barWidth) * level) / 100);
    const top = (WAVE.height - length) / 2;
    return `M${(bar + 0.5) * WAVE.pitch} ${top.toFixed(1)}v${length.toFixed(1)}`;
  }).join('');
}
