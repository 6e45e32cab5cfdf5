import { expect, test } from 'vitest';
import { measureLoudness } from '../../core/src/talk/loudness';
import { GAIN_STEP_DB } from '../../server/src/domain/media/aacGain';
import { computeGainSteps } from '../../server/src/domain/media/loudness';

/** A meter that averages over 300 ms reads at most this far under the sample peak of speech. */
const SLOW_METER_CREST_DB = 20;
const READINGS_DB = Array.from({ length: 30 }, (_, index) => -50 + index);

/** Returns the server's gain for speech that an average meter reads as a constant `readingDb`. */
function computeGainDb(readingDb: number) {
  const readings = [...Array(10).fill(readingDb - 30), ...Array(40).fill(readingDb)];
  return GAIN_STEP_DB * computeGainSteps(measureLoudness(readings, 'average'));
}

test('speech is not clipped although a slow meter hides its peaks', () => {
  const peaksDb = READINGS_DB.map(
    (readingDb) => readingDb + SLOW_METER_CREST_DB + computeGainDb(readingDb),
  );
  expect(Math.max(...peaksDb)).toBeLessThan(0);
});

test('the headroom of an average meter lowers quiet and loud speech alike', () => {
  const levelsDb = [...READINGS_DB, -16, -12].map(
    (readingDb) => readingDb + computeGainDb(readingDb),
  );
  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThanOrEqual(GAIN_STEP_DB);
});
