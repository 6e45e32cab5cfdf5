import { ApiError, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { NetworkError } from '../net/transport';
import { isUnheard } from './queueState';

// Too long to be inlined in its message event.
const LONG_MS = 5 * SECOND;

const getPhase = (phone) => phone.session.playback.state.getState().phase;
const getBypassedIds = (phone) =>
  phone.session.bypassedClips.state.getState().clips.map(({ id }) => id);
const countDownloads = (phone) =>
  phone.link.requests.filter((route) => route.startsWith('GET /media')).length;

/** Answers 503 to downloads of `mediaKey`, or to all. Returns a function that ends the failures. */
function failDownloads(phone, mediaKey = '') {
  phone.link.getInjectedError = (route) =>
    route.startsWith(`GET /media/${mediaKey}`) ? new ApiError('unavailable', 'Busy.') : undefined;
  return () => (phone.link.getInjectedError = () => undefined);
}

/** Queues a clip whose download returns 503, followed by one that can play. */
async function queueFailingClip() {
  const fixture = await createGroupFixture();
  const { ben, north, sendClip } = fixture;
  const clip = sendClip(north, 'failing', LONG_MS);
  const restoreDownloads = failDownloads(ben, clip.mediaKey);
  sendClip(north, 'playable', LONG_MS);
  return { ...fixture, clip, restoreDownloads };
}

test.each([12, 600])('12 missed clips play in order after %i s of 503s', async (outageSeconds) => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const expected = Array.from({ length: 12 }, (_, index) => `clip ${index}`);
  ben.link.cut();
  expected.forEach((words) => sendClip(north, words, LONG_MS));
  const restoreDownloads = failDownloads(ben);
  await ben.reconnect();
  await advanceTime(outageSeconds * SECOND);
  restoreDownloads();
  await advanceTime(2 * MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(expected);
});

test('the queue waits for a failing download for 60 s, and gives the reason', async () => {
  const { ben, advanceTime } = await queueFailingClip();
  await advanceTime(59 * SECOND);
  expect(ben.speaker.playbackSegments).toEqual([]);
  expect(getPhase(ben)).toBe('downloadFailed');
});

test('after 60 s of failures a playable clip goes ahead, and the failing one stays unheard', async () => {
  const { ben, clip, advanceTime } = await queueFailingClip();
  await advanceTime(75 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['playable']);
  expect(isUnheard(ben.session.queue.state.getState(), clip)).toBe(true);
});

test('several failing clips share one 60 s wait', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  failDownloads(ben);
  ['X', 'Y', 'Z'].forEach((words) => sendClip(north, words, LONG_MS));
  sendClip(north, 'inline');
  await advanceTime(75 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['inline']);
});

test('clips whose downloads time out do not each delay a playable clip', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.api.downloadMedia = (_url, timeoutMs) =>
    new Promise((_resolve, reject) =>
      ben.session.scheduler.runAfter(timeoutMs, () => reject(new NetworkError())),
    );
  for (let index = 0; index < 12; index++) sendClip(north, `clip ${index}`, LONG_MS);
  sendClip(north, 'inline');
  await advanceTime(2 * MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(['inline']);
});

test('a live clip plays at once when the clip ahead has already failed for 60 s', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  failDownloads(ben);
  sendClip(north, 'failing', LONG_MS);
  await advanceTime(2 * MINUTE);
  sendClip(north, 'inline');
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual(['inline']);
});

test('a clip whose first prefetch failed also goes ahead', async () => {
  const { ben, clip, advanceTime } = await queueFailingClip();
  failDownloads(ben);
  await advanceTime(SECOND);
  failDownloads(ben, clip.mediaKey);
  await advanceTime(75 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['playable']);
});

test('time offline does not count towards the 60 s', async () => {
  const { ben, advanceTime, restoreDownloads } = await queueFailingClip();
  await advanceTime(5 * SECOND);
  ben.link.cut();
  await advanceTime(5 * MINUTE);
  await ben.reconnect();
  restoreDownloads();
  await advanceTime(30 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['failing', 'playable']);
});

test('a bypassed clip is still listed after a restart', async () => {
  const { ben, clip, advanceTime } = await queueFailingClip();
  await advanceTime(75 * SECOND);
  await ben.restart();
  expect(getBypassedIds(ben)).toEqual([clip.id]);
});

test('a bypassed clip is no longer listed once it has been heard', async () => {
  const { ben, clip, advanceTime, restoreDownloads } = await queueFailingClip();
  await advanceTime(75 * SECOND);
  restoreDownloads();
  ben.session.playback.replay(clip);
  await advanceTime(6 * SECOND);
  expect(getBypassedIds(ben)).toEqual([]);
});

test('a failed cache write evicts no queued clip', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const expected = ['1', '2', '3', '4', '5'];
  ben.session.playback.pause();
  expected.forEach((words) => sendClip(north, words));
  await advanceTime();
  ben.disk.isFull = true;
  sendClip(north, '6');
  await advanceTime();
  ben.session.playback.resume();
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(expected);
});

test('a clip waits while the storage is full, and plays once there is space', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.disk.isFull = true;
  sendClip(north, 'X');
  await advanceTime(5 * MINUTE);
  expect(getPhase(ben)).toBe('storageFull');

  ben.disk.isFull = false;
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('a clip that cannot be stored is downloaded only once', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.disk.isFull = true;
  sendClip(north, 'X', LONG_MS);
  await advanceTime(MINUTE);
  expect(countDownloads(ben)).toBe(1);
});

test('an unexpected download error is logged once', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const error = new TypeError('Unexpected');
  ben.session.api.downloadMedia = () => Promise.reject(error);
  sendClip(north, 'X', LONG_MS);
  await advanceTime(MINUTE);
  const errorEntries = ben.logEntries.filter(({ level }) => level === 'error');
  expect(errorEntries).toMatchObject([{ context: { error } }]);
});
