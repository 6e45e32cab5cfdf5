import { CLIP, HOUR, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { encodeClip } from '../../../test/support/memory/sound';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { POST_ROLL_MS } from './capture';

const getPhase = (phone) => phone.session.pushToTalk.state.getState().phase;
const getPlayedBytes = (phone) => phone.speaker.playbackSegments.map(({ bytes }) => bytes);

test('a clip is heard whole by the others, with its last word, and never by the talker', async () => {
  const { ana, ben, north, advanceTime, createTestClient } = await createGroupFixture();
  const anasTablet = await createTestClient('Ana');
  await ana.talk(north, 'over', 3000);
  await ana.talk(north, 'next');
  await advanceTime(10 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['over', 'next']);
  expect(getPlayedBytes(ben)[0]).toEqual(encodeClip('over', 3000 + POST_ROLL_MS));
  expect([...getPlayedBytes(ana), ...getPlayedBytes(anasTablet)]).toEqual([]);
});

test('a clip goes to the conversation shown at the press', async () => {
  const { ana, north, south, advanceTime, server } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(SECOND);
  ana.session.settings.selectConversation(south);
  ana.session.pushToTalk.press(south);
  await advanceTime(3 * SECOND);
  ana.session.pushToTalk.release();
  await advanceTime();

  expect(server.listMessages(north)).toMatchObject([{ durationMs: 4000 + POST_ROLL_MS }]);
  expect(server.listMessages(south)).toEqual([]);
});

test.each([
  ['an unmounted screen', (phone) => phone.session.pushToTalk.interruptRecording()],
  ['a call', (phone) => phone.microphone.interrupt()],
  ['the lock button', (phone) => (phone.freezeTimers(), phone.lock())],
])(
  'a hold interrupted by %s stops the microphone at once and sends what was said',
  async (_, interrupt) => {
    const { ana, ben, north, advanceTime } = await createGroupFixture();
    ana.session.pushToTalk.press(north);
    await advanceTime(2000);
    expect(ben.session.speakers.getState()[north]).toEqual([ana.id]);

    interrupt(ana);
    await advanceTime(0);
    expect(ana.microphone.isOn).toBe(false);
    await advanceTime(5 * SECOND);
    expect(getPlayedBytes(ben)).toEqual([encodeClip('hello', 2000)]);
    expect(ben.session.speakers.getState()[north]).toEqual([]);
  },
);

test('a phone locked just after the release still sends its clip, though timers freeze', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(SECOND);
  ana.session.pushToTalk.release();
  await advanceTime(POST_ROLL_MS / 2);
  ana.lock();
  ana.freezeTimers();
  await advanceTime(3 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['hello']);
});

test('the press that opens the permission prompt sends nothing, and the next hold works', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.microphone.permission = 'undetermined';
  await ana.restart();
  await ana.talk(north, 'prompt', 600);
  await advanceTime(2 * SECOND);
  expect([getPhase(ana), ana.microphone.isOn, ana.notices]).toEqual(['idle', false, []]);

  await ana.talk(north, 'allowed');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['allowed']);
});

test('a microphone allowed in system settings is noticed on return', async () => {
  const { ana, advanceTime } = await createGroupFixture();
  ana.microphone.permission = 'denied';
  await ana.restart();
  expect(ana.session.pushToTalk.access.getState().permission).toBe('denied');

  ana.lock();
  ana.microphone.permission = 'granted';
  ana.unlock();
  await advanceTime();
  expect(ana.session.pushToTalk.access.getState().permission).toBe('granted');
});

test('the recording phase waits for a slow recorder, and all that follows it is in the clip', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.microphone.startDelayMs = 700;
  ana.session.pushToTalk.press(north);
  expect(getPhase(ana)).toBe('opening');
  await advanceTime(699);
  expect([getPhase(ana), ben.session.speakers.getState()]).toEqual(['opening', {}]);
  await advanceTime(1);
  expect(getPhase(ana)).toBe('recording');

  await advanceTime(SECOND);
  ana.session.pushToTalk.release();
  await advanceTime();
  expect(getPlayedBytes(ben)).toEqual([encodeClip('hello', SECOND + POST_ROLL_MS)]);
});

test('a recorder that starts after the release is stopped', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.microphone.startDelayMs = 700;
  await ana.talk(north, 'late', 300);
  await advanceTime(SECOND);

  expect([getPhase(ana), ana.microphone.isOn]).toEqual(['idle', false]);
  expect(ana.notices).toEqual([{ kind: 'tooShort' }]);
  expect(server.listMessages(north)).toEqual([]);
});

test.each([
  { hold: 'too-short', holdMs: CLIP.minMs - 1, end: 'release', notes: [{ kind: 'tooShort' }] },
  { hold: 'cancelled', holdMs: 3000, end: 'cancel', notes: [] },
])('a $hold hold leaves nothing anywhere', async ({ holdMs, end, notes }) => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(holdMs);
  expect(server.slots.size).toBe(1);
  ana.session.pushToTalk[end]();
  await advanceTime(SECOND);

  expect(ana.notices).toEqual(notes);
  expect(ana.microphone.isOn).toBe(false);
  expect([...server.slots, ...server.listMessages(north), ...ana.disk.files]).toEqual([]);
});

test('a hold interrupted while the finger rests on Cancel is not sent, and the next one is', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(2 * SECOND);
  ana.session.pushToTalk.cancelTargetState.setState({ isOnCancel: true });
  ana.microphone.interrupt();
  await ana.talk(north, 'meant');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['meant']);
});

test('a hold of exactly half a second is sent', async () => {
  const { ana, north, server } = await createGroupFixture();
  await ana.talk(north, 'yes', CLIP.minMs);
  expect(server.listMessages(north)).toHaveLength(1);
});

test('at 60 s the clip is sent once, and the finger still down records nothing more', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(CLIP.maxMs);
  expect([getPhase(ana), ana.microphone.isOn]).toEqual(['idle', false]);

  await advanceTime(5 * SECOND);
  ana.session.pushToTalk.release();
  await advanceTime(SECOND);
  expect(server.listMessages(north)).toMatchObject([{ durationMs: CLIP.maxMs }]);
  expect(ana.notices).toEqual([]);
});

test('holds and taps in quick succession never open the microphone twice', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.microphone.startDelayMs = 80;
  for (const holdMs of [1000, 20, 0, 90, 1000, 1000]) {
    ana.session.pushToTalk.press(north);
    await advanceTime(holdMs);
    ana.session.pushToTalk.release();
  }
  await advanceTime(SECOND);

  expect(server.listMessages(north)).toHaveLength(3);
  expect(ana.notices).toEqual(Array(3).fill({ kind: 'tooShort' }));
  expect(ana.microphone.isOn).toBe(false);
});

test.each([
  ['will not start', 'open'],
  ['fails to stop', 'finish'],
  ['leaves an empty file', 'empty'],
])('a recorder that %s is reported at once, and the session keeps working', async (_, fault) => {
  const { ana, ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  ana.microphone.fault = fault;
  await ana.talk(north, 'lost');
  expect(ana.notices).toEqual([{ kind: 'recorderFailed' }]);
  expect([...server.slots]).toEqual([]);

  ana.microphone.fault = null;
  await ana.talk(north, 'again');
  sendClip(north, 'answer');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['again', 'answer']);
  expect(ana.speaker.getPlayedClips()).toEqual(['answer']);
});

test('a full disk is reported at once, and nobody gets half a clip', async () => {
  const { ana, north, server } = await createGroupFixture();
  ana.disk.isFull = true;
  await ana.talk(north, 'no room');

  expect(ana.notices).toEqual([{ kind: 'clipNotStored' }]);
  expect([...server.slots, ...server.listMessages(north)]).toEqual([]);
});

test('the waveform follows how loud the talker really was', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  for (const decibels of [-Infinity, -25, 0]) {
    ana.microphone.decibels = decibels;
    await advanceTime(1200);
  }
  expect(ana.session.pushToTalk.meter.getState().level).toBe(100);
  await ana.session.pushToTalk.interruptRecording();
  await advanceTime();

  expect(server.listMessages(north)[0].levels).toEqual(
    [0, 50, 100].flatMap((level) => Array(8).fill(level)),
  );
});

test('the speaking indicator times out when the talker’s app is killed', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(SECOND);
  ana.kill();
  expect(ben.session.speakers.getState()[north]).toEqual([ana.id]);
  await advanceTime(CLIP.maxMs + 2 * SECOND);
  expect(ben.session.speakers.getState()[north]).toEqual([]);
});

test('a clock set back in mid-hold does not lose the clip', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(SECOND);
  ana.clockAheadMs = -HOUR;
  await advanceTime(SECOND);
  ana.session.pushToTalk.release();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['hello']);
});

test('a press released before the recorder is ready gives no haptic', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.microphone.startDelayMs = 700;
  await ana.talk(north, 'late', 300);
  await advanceTime(SECOND);
  expect(ana.haptics).toEqual([]);
});

test('a recorder that fails to start gives the interruption haptic', async () => {
  const { ana, north } = await createGroupFixture();
  ana.microphone.fault = 'open';
  await ana.talk(north, 'lost');
  expect(ana.haptics).toEqual(['recordingInterrupted']);
});

test('a clip of digital silence is sent with a warning', async () => {
  const { ana, north, server } = await createGroupFixture();
  ana.microphone.decibels = -160;
  await ana.talk(north, 'silence', 5 * SECOND);
  expect(server.listMessages(north)).toHaveLength(1);
  expect(ana.notices).toEqual([{ kind: 'silentClip' }]);
});

test('a very quiet clip is sent without a warning', async () => {
  const { ana, north } = await createGroupFixture();
  ana.microphone.decibels = -70;
  await ana.talk(north, 'whisper');
  expect(ana.notices).toEqual([]);
});
