import { MINUTE, SECOND } from '@farhail/protocol';
import { describe, expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { measureLoudness } from './loudness';

const repeatReading = (decibels: number, count: number) => Array(count).fill(decibels);
const ROOM_NOISE = Array.from({ length: 50 }, (_, index) => -52 + (index % 5));
const WORDS = [...repeatReading(-30, 20), -26];

test('takes the peak from a peak meter', () => {
  expect(measureLoudness([...ROOM_NOISE, ...WORDS], 'peak')).toEqual({
    speechDb: -42,
    peakDb: -26,
  });
});

test('leaves headroom above an average meter', () => {
  expect(measureLoudness([...ROOM_NOISE, ...WORDS], 'average')).toEqual({
    speechDb: -29,
    peakDb: -11,
  });
});

test('never estimates a peak above full scale', () => {
  expect(measureLoudness([...ROOM_NOISE, ...repeatReading(-8, 20)], 'average').peakDb).toBe(0);
});

test('a long pause does not lower the speech level', () => {
  const longPause = Array(20).fill(ROOM_NOISE).flat();
  expect(measureLoudness([...WORDS, ...longPause], 'average').speechDb).toBe(-29);
});

test('measures a word that is followed by digital silence', () => {
  expect(measureLoudness([...WORDS, ...repeatReading(-160, 5)], 'average').speechDb).toBe(-29);
});

test.each([
  ['no readings', []],
  ['digital silence', repeatReading(-160, 50)],
  ['room noise', ROOM_NOISE],
  ['loud steady noise', ROOM_NOISE.map((decibels) => decibels + 20)],
  ['room noise from a microphone that starts late', [...repeatReading(-160, 25), ...ROOM_NOISE]],
  ['room noise with a tap on the phone', [...ROOM_NOISE, -30, -35]],
])('reports nothing for %s', (_, readings) => {
  expect(measureLoudness(readings, 'average')).toBeUndefined();
});

describe('`send`', () => {
  async function recordSpeech({ ana, north, advanceTime }) {
    ana.microphone.decibels = -60;
    ana.session.pushToTalk.press(north);
    await advanceTime(SECOND);
    ana.microphone.decibels = -30;
    await advanceTime(SECOND);
    ana.session.pushToTalk.release();
    await advanceTime(SECOND);
  }
  const getSentLoudness = (phone) =>
    phone.link.emitted.find(({ name }) => name === 'send').payload.loudness;

  test('carries the loudness of the recording', async () => {
    const fixture = await createGroupFixture();
    await recordSpeech(fixture);
    expect(getSentLoudness(fixture.ana)).toEqual({ speechDb: -42, peakDb: -30 });
  });

  test('carries the loudness after an app restart', async () => {
    const fixture = await createGroupFixture();
    const { ana, advanceTime } = fixture;
    ana.link.cut();
    await recordSpeech(fixture);
    ana.kill();
    ana.link.restore();
    await ana.launch();
    await advanceTime(MINUTE);
    expect(getSentLoudness(ana)).toEqual({ speechDb: -42, peakDb: -30 });
  });
});
