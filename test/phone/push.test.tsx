import { randomUUID } from 'node:crypto';
import { createNativeDevice } from '../../mobile/services';
import {
  awaitWithFakeTime,
  lock,
  moveAppTo,
  os,
  advanceTime,
  getPlayingClips,
  receivePush,
  tapNotification,
} from './nativeHarness';

const clip = { kind: 'clip', conversationId: randomUUID() };
const call = { ...clip, kind: 'call' };

test('a phone has a push token only with a vendor and the user’s permission', async () => {
  const { push } = createNativeDevice();
  expect(await awaitWithFakeTime(push.register())).toBeNull();
  os.pushToken = 'token';
  expect(await awaitWithFakeTime(push.register())).toBe('token');
  os.allowsPrompts = false;
  expect(await awaitWithFakeTime(push.register())).toBeNull();
});

test('clips and calls each have their own tone, from the very first notification', async () => {
  const { push } = createNativeDevice();
  lock();
  push.show(clip);
  push.show(call);
  await advanceTime();
  expect(os.tones).toEqual(['clip.wav', 'call.wav']);
});

test('dismissing one kind removes its pushed and local notifications, and no other', async () => {
  const { push } = createNativeDevice();
  lock();
  await receivePush(clip);
  push.show(call);
  push.show(clip);
  push.dismiss('clip');
  await advanceTime();
  expect([...os.tray.keys()]).toEqual(['call']);
});

test('with the app in front a pushed clip is received silently, and only a call rings', async () => {
  const { push } = createNativeDevice();
  const received = jest.fn();
  await awaitWithFakeTime(push.register());
  push.onReceive(received);
  await receivePush(clip);
  await receivePush({ kind: 'unknown' });
  await receivePush(call);
  expect(received.mock.calls).toEqual([[clip], [call]]);
  expect(os.tones).toEqual(['call.wav']);
  expect(os.tray.size).toBe(0);
});

test('a notification is shown while the app is moving to the background', async () => {
  const { push } = createNativeDevice();
  moveAppTo('inactive');
  push.show(clip);
  await advanceTime();
  expect([os.tray.size, os.tones]).toEqual([1, ['clip.wav']]);
});

test('the tap that started the app reaches each listener once, and not the next account', async () => {
  lock();
  await receivePush(call);
  tapNotification();

  const { push } = createNativeDevice();
  const [first, second, nextAccount] = [jest.fn(), jest.fn(), jest.fn()];
  const cancels = [push.onTap(first)];
  await advanceTime();
  cancels.push(push.onTap(second));
  await advanceTime();
  cancels.forEach((cancel) => cancel());
  push.onTap(nextAccount);
  await advanceTime();

  expect([first.mock.calls, second.mock.calls]).toEqual([[[call]], [[call]]]);
  expect(nextAccount).not.toHaveBeenCalled();
});

test('with notifications denied, a call rings through a player until it is dismissed', async () => {
  const { push } = createNativeDevice();
  os.allowsPrompts = false;
  push.show(call);
  await advanceTime();
  expect(getPlayingClips()).toHaveLength(1);

  push.dismiss('call');
  await advanceTime();
  expect(os.players.size).toBe(0);
});

test('with notifications allowed, a call rings only through its notification', async () => {
  createNativeDevice().push.show(call);
  await advanceTime();
  expect(os.tones).toEqual(['call.wav']);
  expect(os.players.size).toBe(0);
});
