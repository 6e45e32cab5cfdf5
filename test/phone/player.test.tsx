import { phoneDevice } from '../../mobile/services';
import { encodeClip } from '../support/memory/sound';
import { heard, isIos, os, advanceTime, playingNow, takeCall } from './handset';

let device;
beforeEach(() => void (device = phoneDevice()));

async function play(words, { fromMs = 0, bytes = encodeClip(words, 2000) } = {}) {
  const path = `${words}.m4a`;
  const events = { onProgress: jest.fn(), onEnd: jest.fn() };
  await device.cache.write(path, bytes);
  return { ...events, ...device.player.play(device.cache.uri(path), fromMs, events) };
}

test('a clip plays to its end, with the ringer off too, and its player is freed', async () => {
  const { onProgress, onEnd } = await play('one');
  await advanceTime(3000);
  expect(heard()).toEqual(['one']);
  expect(onProgress).toHaveBeenCalledWith(1000);
  expect(onEnd.mock.calls).toEqual([['finished']]);
  expect(os.audioModes.at(-1)).toMatchObject({ playsInSilentMode: true });
  expect(os.players.size).toBe(0);
});

test('a clip goes on from the position given, and stopping tells how far it got', async () => {
  const { stop, onProgress, onEnd } = await play('one', { fromMs: 1200 });
  await advanceTime(550);
  expect(os.sounds).toEqual([{ words: 'one', fromMs: 1200, reachedEnd: false }]);
  expect(onProgress).toHaveBeenNthCalledWith(1, 1200);
  expect(stop()).toBe(1700);
  await advanceTime(3000);
  expect(heard()).toEqual([]);
  expect(onEnd).not.toHaveBeenCalled();
});

test.each([0, 23])(
  'a clip stopped %i ms into loading stays silent and keeps its place',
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
  while (!heard().length) await advanceTime(1);
  first.stop();
  const second = await play('two');
  await advanceTime(1000);
  expect(first.onEnd).not.toHaveBeenCalled();
  expect(second.onEnd).not.toHaveBeenCalled();
  await advanceTime(2000);
  expect(heard()).toEqual(['one', 'two']);
});

test('a corrupt file fails, although its player never signals an end', async () => {
  const { onEnd } = await play('one', { bytes: new Uint8Array(10) });
  await advanceTime();
  expect(onEnd.mock.calls).toEqual([['failed']]);
  expect(os.players.size).toBe(0);
});

test('a pause that nobody asked for is an interruption, not the end of the clip', async () => {
  const { onEnd } = await play('one');
  await advanceTime();
  playingNow()[0].pause();
  await advanceTime();
  expect(onEnd.mock.calls).toEqual([['interrupted']]);
});

if (isIos) {
  test('a clip refused during a phone call is not blamed for it', async () => {
    takeCall();
    const { onEnd } = await play('one');
    expect(onEnd).not.toHaveBeenCalled();
    await advanceTime();
    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  test('the system cannot restart an interrupted clip behind the queue’s back', async () => {
    await play('one');
    await advanceTime();
    const hangUp = takeCall();
    await advanceTime();
    hangUp({ resumes: true });
    await advanceTime(3000);
    expect(heard()).toEqual([]);
  });
}
