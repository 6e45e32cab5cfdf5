import { Paths } from 'expo-file-system';
import { createNativeDevice } from '../../mobile/services';
import { decodeClip, encodeClip } from '../support/memory/sound';
import {
  listFiles,
  awaitWithFakeTime,
  isIos,
  lock,
  os,
  advanceTime,
  startPhoneCall,
  unlock,
} from './nativeHarness';

async function openMicrophone(device = createNativeDevice()) {
  const events = { onReady: jest.fn(), onLevel: jest.fn(), onInterrupted: jest.fn() };
  return { ...events, recording: await awaitWithFakeTime(device.microphone.open(events)) };
}

function expectRecorderReleased() {
  expect(os.recorders.size).toBe(0);
  expect(listFiles(Paths.cache)).toEqual([]);
  if (isIos) expect(os.audioModes.at(-1).allowsRecording).toBe(false);
}

test('a hold records AAC, mono, 48 kHz, 64 kbit/s, and leaves no file or recorder behind', async () => {
  const { recording, onInterrupted } = await openMicrophone();
  expect([...os.recorders][0].options).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    sampleRate: 48_000,
    bitRate: 64_000,
    ...(isIos ? { outputFormat: 'aac ' } : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
  });

  expect(decodeClip(await awaitWithFakeTime(recording.finish())).words).toBe('hello');
  expect(onInterrupted).not.toHaveBeenCalled();
  expectRecorderReleased();
});

test('the meter type is peak on Android and average on iOS', () => {
  expect(createNativeDevice().microphone.meterType).toBe(isIos ? 'average' : 'peak');
});

test('loudness is read at least 20 times a second, and no more once the hold is over', async () => {
  const { recording, onLevel } = await openMicrophone();
  onLevel.mockClear();
  await advanceTime(1000);
  expect(onLevel.mock.calls.length).toBeGreaterThanOrEqual(20);
  expect(onLevel).toHaveBeenLastCalledWith(-20);

  onLevel.mockClear();
  await awaitWithFakeTime(recording.finish());
  expect(onLevel).not.toHaveBeenCalled();
});

test('the growing file can be read in chunks during the hold', async () => {
  const { recording } = await openMicrophone();
  const first = await recording.readFrom(0);
  expect(await recording.readFrom(first.length)).toHaveLength(0);
  await advanceTime(500);
  const second = await recording.readFrom(first.length);

  const whole = await awaitWithFakeTime(recording.finish());
  expect(second.length).toBeGreaterThan(0);
  expect(second).toEqual(whole.slice(first.length));
});

test('a recorder that does not start rejects, and the next hold works', async () => {
  const device = createNativeDevice();
  os.microphone.fault = 'start';
  await expect(openMicrophone(device)).rejects.toThrow('start');
  expectRecorderReleased();

  os.microphone.fault = null;
  const { recording } = await openMicrophone(device);
  expect(decodeClip(await awaitWithFakeTime(recording.finish()))).not.toBeNull();
});

test('`finish` rejects if the file is incomplete', async () => {
  const { recording } = await openMicrophone();
  os.microphone.fault = 'stop';
  await expect(awaitWithFakeTime(recording.finish())).rejects.toThrow('could not finish');
  expectRecorderReleased();
});

test('a recorder that fails in mid-hold ends the hold at once', async () => {
  const { recording, onInterrupted } = await openMicrophone();
  [...os.recorders][0].reportEnd(true);
  await advanceTime(10);
  expect(onInterrupted).toHaveBeenCalledTimes(1);
  await expect(awaitWithFakeTime(recording.finish())).rejects.toThrow('could not finish');
  expectRecorderReleased();
});

test('locking in mid-hold keeps what was said, and unlocking does not turn the microphone on', async () => {
  const { recording } = await openMicrophone();
  lock();
  expect(decodeClip(await awaitWithFakeTime(recording.finish())).words).toBe('hello');
  unlock();
  expectRecorderReleased();
});

test('a press that silences a playing clip is not cut off by that clip’s end', async () => {
  const device = createNativeDevice();
  await device.cache.write('x.m4a', encodeClip('x', 5000));
  const sound = device.player.play(device.cache.uri('x.m4a'), 0, { onProgress() {}, onEnd() {} });
  await advanceTime();
  sound.stop();
  const { onInterrupted } = await openMicrophone(device);
  expect(onInterrupted).not.toHaveBeenCalled();
});

test('the microphone counts as denied only when the system will not ask again', async () => {
  const { microphone } = createNativeDevice();
  os.microphone.granted = false;
  os.allowsPrompts = false;
  expect(await microphone.getPermission()).toBe('undetermined');
  expect(await microphone.requestAccess()).toBe(isIos ? 'denied' : 'undetermined');
  expect(await microphone.requestAccess()).toBe('denied');

  os.microphone.granted = true;
  expect(await microphone.getPermission()).toBe('granted');
});

if (isIos) {
  test('a phone call ends the hold, and what was said is kept', async () => {
    const { recording, onInterrupted } = await openMicrophone();
    startPhoneCall();
    await advanceTime(100);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    expect(decodeClip(await awaitWithFakeTime(recording.finish())).words).toBe('hello');
    expectRecorderReleased();
  });

  test('the audio mode allows recording during a hold, although the library does not check it', async () => {
    await openMicrophone();
    expect(os.audioModes.at(-1).allowsRecording).toBe(true);
  });
} else {
  test('locking while the recorder stops does not crash the app', async () => {
    const { recording } = await openMicrophone();
    const finishing = recording.finish();
    lock();
    expect(os.crashes).toEqual([]);
    expect(decodeClip(await awaitWithFakeTime(finishing)).words).toBe('hello');
  });

  test('Android 9 finishes a clip, although stopping a paused recorder would hang', async () => {
    os.androidApiLevel = 28;
    const { recording } = await openMicrophone();
    void recording.finish();
    await advanceTime();
    expectRecorderReleased();
  });

  test('talking does not set the audio mode again, which would put a call on the loudspeaker', async () => {
    const device = createNativeDevice();
    await awaitWithFakeTime((await openMicrophone(device)).recording.finish());
    await awaitWithFakeTime((await openMicrophone(device)).recording.finish());
    expect(os.audioModes).toHaveLength(1);
  });
}
