import { CLIP } from '@farhail/protocol';

const MIN_LEVEL_DB = -50;

/** Maps a dBFS reading to the waveform's scale of 0 to 100. */
export function toWaveformLevel(decibels: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / MIN_LEVEL_DB)));
}

/** Returns each bar's level, from the mean power of its `readings`. Without readings all are 0. */
export function computeWaveform(readings: number[]): number[] {
  const getStartIndex = (barIndex: number) =>
    Math.floor((barIndex * readings.length) / CLIP.waveformBars);
  return Array.from({ length: CLIP.waveformBars }, (_, barIndex) => {
    const barReadings = readings.slice(
      getStartIndex(barIndex),
      Math.max(getStartIndex(barIndex + 1), getStartIndex(barIndex) + 1),
    );
    const power = barReadings.reduce(
      (sum, decibels) => sum + 10 ** (decibels / 10) / barReadings.length,
      0,
    );
    return toWaveformLevel(10 * Math.log10(power));
  });
}
