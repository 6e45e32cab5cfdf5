import { createNativeDevice } from '../../mobile/services';
import { encodeClip } from '../support/memory/sound';
import { LOAD_DELAY_MS } from './fakes/audioPlayer';
import {
  getPlayedClips,
  isIos,
  os,
  advanceTime,
  getPlayingClips,
  startPhoneCall,
} from './nativeHarness';

let device;
beforeEach(() => void (device = createNativeDevice()));

async function play(words, { fromMs = 0, rate = 1, bytes = encodeClip(words, 2000) } = {}) {
  const path = `${words}.m4a`;
  const events = { onProgress: jest.fn(), onEnd: jest.fn() };
  await device.cache.write(path, bytes);
  return { ...events, ...device.player.play(device.cache.uri(path), fromMs, events, rate) };
}

test('a clip plays to its end, with the ringer off too, and its player is freed', async () => {
  const { onProgress, onEnd } = await play('one');
  await advanceTime(3000);
  expect(getPlayedClips()).toEqual(['one']);
  expect(onProgress).toHaveBeenCalledWith(1000);
  expect(onEnd.mock.calls).toEqual([['finished']]);
  expect(os.audioModes.at(-1)).toMatchObject({ playsInSilentMode: true });
  expect(os.players.size).toBe(0);
});

test('a clip starts at `fromMs`, and `stop` returns its position', async () => {
  const { stop, onProgress, onEnd } = await play('one', { fromMs: 1200 });
  await advanceTime(550);
  expect(os.sounds).toEqual([{ words: 'one', fromMs: 1200, reachedEnd: false }]);
  expect(onProgress).toHaveBeenNthCalledWith(1, 1200);
  expect(stop()).toBe(1700);
  await advanceTime(3000);
  expect(getPlayedClips()).toEqual([]);
  expect(onEnd).not.toHaveBeenCalled();
});

test('a clip at rate 2 ends in half of its duration', async () => {
  const { onEnd } = await play('one', { rate: 2 });
  await advanceTime(1100);
  expect(onEnd.mock.calls).toEqual([['finished']]);
});

test.each([0, 23])(
  'a clip stopped %i ms into loading stays silent and keeps its position',
  async (ms) => {
    const { stop, onEnd } = await play('one', { fromMs: 700 });
    await advanceTime(ms);
    expect(stop()).toBe(700);
    await advanceTime(3000);
    expect(os.sounds).toEqual([]);
    expect(onEnd).not.toHaveBeenCalled();
  },
);

test('the late end of a skipped clip does not end the next one', async () => {
  const first = await play('one');
  await advanceTime(2000);
  while (!getPlayedClips().length) await advanceTime(1);
  first.stop();
  const second = await play('two');
  await advanceTime(1000);
  expect(first.onEnd).not.toHaveBeenCalled();
  expect(second.onEnd).not.toHaveBeenCalled();
  await advanceTime(2000);
  expect(getPlayedClips()).toEqual(['one', 'two']);
});

test('a corrupt file fails, although its player never signals an end', async () => {
  const { onEnd } = await play('one', { bytes: new Uint8Array(10) });
  await advanceTime();
  expect(onEnd.mock.calls).toEqual([['failed']]);
  expect(os.players.size).toBe(0);
});

test('the native player’s error is logged', async () => {
  const warn = jest.spyOn(device.logger, 'warn');
  await play('one', { bytes: new Uint8Array(10) });
  await advanceTime();
  expect(warn).toHaveBeenCalledWith('Audio player failed', { error: expect.any(Error) });
});

async function prepare(words, bytes = encodeClip(words, 2000)) {
  await device.cache.write(`${words}.m4a`, bytes);
  device.player.prepare(device.cache.uri(`${words}.m4a`));
  await advanceTime();
}

test('a prepared clip starts without the load delay', async () => {
  await prepare('one');
  expect(os.sounds).toEqual([]);
  await play('one');
  await advanceTime(LOAD_DELAY_MS / 2);
  expect(os.sounds).toMatchObject([{ words: 'one', fromMs: 0 }]);
});

test('a prepared clip stays loaded while another clip plays', async () => {
  await prepare('next');
  await play('replay');
  await advanceTime(3000);
  expect(getPlayedClips()).toEqual(['replay']);
  expect([...os.players]).toMatchObject([{ content: { words: 'next' } }]);
});

test('preparing another clip releases the previous one', async () => {
  await prepare('one');
  await prepare('two');
  expect([...os.players]).toMatchObject([{ content: { words: 'two' } }]);
});

test('preparing null releases the prepared clip', async () => {
  await prepare('one');
  device.player.prepare(null);
  expect(os.players.size).toBe(0);
});

test('a corrupt file fails although its only error event came while it was prepared', async () => {
  const bytes = new Uint8Array(10);
  await prepare('one', bytes);
  const { onEnd } = await play('one', { bytes });
  await advanceTime();
  expect(onEnd.mock.calls).toEqual([['failed']]);
});

if (isIos) {
  test('a pause by the system is an interruption, not the end of the clip', async () => {
    const { onEnd } = await play('one');
    await advanceTime();
    getPlayingClips()[0].pause();
    await advanceTime();
    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  test('a clip that cannot start during a phone call is interrupted, not failed', async () => {
    startPhoneCall();
    const { onEnd } = await play('one');
    expect(onEnd).not.toHaveBeenCalled();
    await advanceTime();
    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  test('the system cannot restart an interrupted clip outside the queue', async () => {
    await play('one');
    await advanceTime();
    const hangUp = startPhoneCall();
    await advanceTime();
    hangUp({ resumes: true });
    await advanceTime(3000);
    expect(getPlayedClips()).toEqual([]);
  });
} else {
  test('a headset Play does not play a prepared clip outside the queue', async () => {
    await prepare('one');
    const [preparedPlayer] = os.players;
    preparedPlayer.mediaSession.play();
    await advanceTime(3000);
    expect(getPlayedClips()).toEqual([]);
  });
}
