import type { Loudness } from '@farhail/protocol';
import type { MeterType } from '../device';

/**
 * Added to a meter's readings to estimate the speech level and the sample peak. With either meter,
 * `speechDb` is about 3 dB above LUFS, so the server's target leaves about 23 dB for the peaks.
 */
const METER_OFFSETS_DB: Record<MeterType, Loudness> = {
  peak: { speechDb: -12, peakDb: 0 },
  average: { speechDb: 1, peakDb: 15 },
};
/** A microphone reads lower than this while it starts, which is not its noise floor. */
const NO_SIGNAL_DB = -100;
const NOISE_FLOOR_PERCENTILE = 10;
const SPEECH_PERCENTILE = 80;
const MIN_SIGNAL_TO_NOISE_DB = 10;
/** About 200 ms, which is longer than a tap on the phone. */
const MIN_SPEECH_READINGS = 5;

function getPercentile(sortedValues: number[], percent: number): number {
  return sortedValues[Math.floor((sortedValues.length * percent) / 100)] ?? NO_SIGNAL_DB;
}

/** Returns undefined if `readingsDb` holds only silence or steady noise, which must not be raised. */
export function measureLoudness(readingsDb: number[], meterType: MeterType): Loudness | undefined {
  const firstSignalIndex = readingsDb.findIndex((reading) => reading > NO_SIGNAL_DB);
  if (firstSignalIndex < 0) return undefined;
  const signalDb = readingsDb.slice(firstSignalIndex).sort((a, b) => a - b);
  const noiseFloorDb = getPercentile(signalDb, NOISE_FLOOR_PERCENTILE);
  const speechDb = signalDb.filter((reading) => reading >= noiseFloorDb + MIN_SIGNAL_TO_NOISE_DB);
  if (speechDb.length < MIN_SPEECH_READINGS) return undefined;

  const offsets = METER_OFFSETS_DB[meterType];
  return {
    speechDb: getPercentile(speechDb, SPEECH_PERCENTILE) + offsets.speechDb,
    peakDb: Math.min(Math.max(...speechDb) + offsets.peakDb, 0),
  };
}
