import type { Loudness } from '@farhail/protocol';
import { GAIN_STEP_DB } from './aacGain';

const TARGET_SPEECH_DB = -20;
const PEAK_CEILING_DB = -1;
const MAX_GAIN_DB = 30;
/** A lower `speechDb` is silence or room noise. */
const MIN_SPEECH_DB = -55;

/** Returns the AAC gain steps that bring speech closest to the target without clipping its peak. */
export function computeGainSteps(loudness?: Loudness): number {
  if (!loudness || loudness.speechDb < MIN_SPEECH_DB) return 0;
  const gainDb = Math.min(TARGET_SPEECH_DB - loudness.speechDb, MAX_GAIN_DB);
  const headroomDb = PEAK_CEILING_DB - loudness.peakDb;
  return Math.min(Math.round(gainDb / GAIN_STEP_DB), Math.floor(headroomDb / GAIN_STEP_DB));
}
