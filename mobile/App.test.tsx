import { FlashList } from '@shopify/flash-list';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createGroupFixture } from '../test/support/memory/environment';
import { App } from './App';

// The session runs on the fixture's clock. With the other timers stopped, nothing else can cause a render.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const getButton = (name) => screen.getByRole('button', { name });
const tap = (name) => fireEventAsync.press(getButton(name));
const field = () => screen.getByLabelText('Message');
const emitGestureEvent = (name, ...args) =>
  act(async () => getByGestureTestId('talk').handlers[name](...args));
// A manual gesture finalizes only when a touch callback sets its state.
const stateManager = {
  end: () => getByGestureTestId('talk').handlers.onFinalize({}, true),
  fail: () => getByGestureTestId('talk').handlers.onFinalize({}, false),
};
const finger = {
  down: () => emitGestureEvent('onBegin', {}),
  slideTo: (x, y) => emitGestureEvent('onTouchesMove', { allTouches: [{ x, y }] }),
  up: ({ y = 0, remainingCount = 0 } = {}) =>
    emitGestureEvent(
      'onTouchesUp',
      { changedTouches: [{ y }], numberOfTouches: remainingCount },
      stateManager,
    ),
};

/** The whole app on Ana's phone, tuned to North. Ben listens on his. */
async function openApp() {
  const fixture = await createGroupFixture();
  const system = { triggerHaptic: jest.fn(), openSettings: jest.fn(), subscribeToLinks: jest.fn() };
  const onRender = jest.fn();
  await renderAsync(
    <Profiler id="app" onRender={onRender}>
      <App services={{ client: fixture.ana.client, system }} />
    </Profiler>,
  );
  const advanceTime = (ms) => act(() => fixture.advanceTime(ms));
  await advanceTime();
  return { ...fixture, advanceTime, system, onRender };
}

test('the haptic and "Release to send" wait until a slow microphone is capturing', async () => {
  const { ana, advanceTime } = await openApp();
  ana.microphone.startDelayMs = 700;
  await finger.down();
  await advanceTime(600);
  expect(ana.haptics).toEqual([]);
  expect(screen.queryByText(/^Release to send/)).toBeNull();

  await advanceTime(200);
  expect(ana.haptics).toEqual(['recordingStarted']);
  expect(screen.getByText('Release to send to North')).toBeOnTheScreen();
  await advanceTime(1000);
  await finger.up();
  await advanceTime(500);
  expect(screen.getByText('Sent to North')).toBeOnTheScreen();
});

test('the press that asks for the microphone sends nothing, and says to hold again', async () => {
  const { ana, server, north, advanceTime } = await openApp();
  ana.microphone.permission = 'undetermined';
  await act(ana.session.pushToTalk.checkPermission);
  await finger.down();
  await finger.up();
  await advanceTime(1500);
  expect(screen.getByText(/Hold again to talk/)).toBeOnTheScreen();
  expect(server.listMessages(north)).toEqual([]);
});

test.each([
  ['another screen covers Talk', () => tap('Open chat')],
  ['the screen unmounts', () => screen.unmountAsync()],
])('when %s in a hold, the microphone stops and what was said is sent', async (_, interrupt) => {
  const { ana, server, north, advanceTime } = await openApp();
  await finger.down();
  await advanceTime(2000);
  await interrupt();
  await advanceTime();
  expect(ana.microphone.isOn).toBe(false);
  expect(server.listMessages(north)).toMatchObject([{ kind: 'voice' }]);
});

test('a finger that drifts 60 past the edge still sends, and one that lifts on Cancel does not', async () => {
  const { server, north, advanceTime } = await openApp();
  for (const [y, words] of [
    [-108, 'Nothing will be sent'],
    [-60, 'Release to send to North'],
  ]) {
    await finger.down();
    await advanceTime(1000);
    await finger.slideTo(70, y);
    expect(screen.getByText(words)).toBeOnTheScreen();
    await finger.up({ y });
    await advanceTime(500);
  }
  expect(server.listMessages(north)).toHaveLength(1);
});

test('a hold continues when one of two fingers lifts', async () => {
  const { ana, advanceTime } = await openApp();
  await finger.down();
  await advanceTime(1000);
  await finger.up({ remainingCount: 1 });
  await advanceTime(1000);
  expect(ana.microphone.isOn).toBe(true);
});

test('when the system cancels the touch, the recording stops and is sent', async () => {
  const { ana, server, north, advanceTime } = await openApp();
  await finger.down();
  await advanceTime(2000);
  await emitGestureEvent('onTouchesCancelled', {}, stateManager);
  await advanceTime();
  expect(ana.microphone.isOn).toBe(false);
  expect(server.listMessages(north)).toMatchObject([{ kind: 'voice' }]);
});

test('entering the cancel zone gives one haptic, however far the finger moves in it', async () => {
  const { ana, advanceTime } = await openApp();
  await finger.down();
  await advanceTime(1000);
  await finger.slideTo(70, -108);
  await finger.slideTo(70, -152);
  expect(ana.haptics).toEqual(['recordingStarted', 'cancelZoneEntered']);
});

test('a screen reader starts and sends with one activation each, and says nothing in between', async () => {
  const { server, north, south, ana, advanceTime } = await openApp();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const activate = () =>
    Platform.OS === 'ios'
      ? fireEventAsync(getButton(/^Hold to talk/), 'accessibilityTap')
      : fireEventAsync(getButton(/^Hold to talk/), 'accessibilityAction', {
          nativeEvent: { actionName: 'activate' },
        });

  await activate();
  server.removeMembership(south, ana.id);
  await advanceTime(1000);
  expect(announce).not.toHaveBeenCalled();

  await activate();
  await advanceTime(1000);
  expect(announce.mock.calls).toEqual([['You were removed from South.']]);
  expect(server.listMessages(north)).toHaveLength(1);
});

test('a playing clip redraws only when its second changes', async () => {
  const { sendClip, south, advanceTime, onRender } = await openApp();
  sendClip(south, 'a long story', 10_000);
  await advanceTime(1500);
  expect(screen.getByLabelText('Now playing')).toHaveTextContent(/South.*Cy.*0:01 \/ 0:10/);

  onRender.mockClear();
  for (let step = 0; step < 30; step++) await advanceTime(100);
  expect(onRender).toHaveBeenCalledTimes(3);
});

test('when the active conversation is gone, Talk asks for a choice and picks none', async () => {
  const { server, north, ana, advanceTime } = await openApp();
  server.removeMembership(north, ana.id);
  await advanceTime();
  expect(screen.queryByRole('button', { name: /^Hold to talk/ })).toBeNull();

  await tap('Choose a conversation');
  await tap('South');
  expect(getButton('South, Switch conversation')).toBeOnTheScreen();
});

test('opening Chat clears the unread count, and only playing a clip clears its dot', async () => {
  const { server, sendClip, south, ana, advanceTime } = await openApp();
  server.setMuted(south, ana.id, true);
  sendClip(south, 'hello', 2000);
  await advanceTime();
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Conversations' }));
  await tap(/^South, 1 unread, muted, Cy: Voice 0:02/);
  await advanceTime();
  expect(ana.session.conversationStore.find(south).unreadCount).toBe(0);

  await tap('Play clip from Cy, 2 seconds, unheard');
  await advanceTime(2500);
  expect(getButton('Play clip from Cy, 2 seconds')).toBeOnTheScreen();
});

test('typed text outlasts leaving Chat, and a double tap on Send makes one bubble', async () => {
  const { server, north, ana, advanceTime } = await openApp();
  await tap('Open chat');
  await fireEventAsync.changeText(field(), 'Gate 4');
  await tap('Back');
  await tap('Open chat');
  expect(field()).toHaveDisplayValue('Gate 4');

  await act(async () => ana.link.cut());
  const { onClick } = getButton('Send').props;
  await act(async () => [onClick({}), onClick({})]);
  await advanceTime();
  expect(screen.getAllByLabelText('Sending')).toHaveLength(1);

  await act(ana.reconnect);
  expect(screen.getAllByText('Gate 4')).toHaveLength(1);
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  expect(server.listMessages(north)).toHaveLength(1);
});

test('text that a full phone cannot store returns to the field', async () => {
  const { ana, advanceTime } = await openApp();
  await tap('Open chat');
  await fireEventAsync.changeText(field(), 'Gate 4');
  ana.disk.isFull = true;
  await tap('Send');
  await advanceTime();
  expect(field()).toHaveDisplayValue('Gate 4');
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
});

test('a long press on a clip gives a haptic', async () => {
  const { sendClip, north, advanceTime, system } = await openApp();
  sendClip(north, 'hello', 1000);
  await advanceTime(3000);
  await tap('Open chat');
  await advanceTime();
  const touch = { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } };
  await fireEventAsync(getButton(/^Play clip/), 'responderGrant', touch);
  await act(async () => jest.advanceTimersByTime(600));
  expect(system.triggerHaptic).toHaveBeenCalledWith('longPress');
});

test('the native scroll view of Chat dismisses the keyboard on a drag', async () => {
  const { sendClip, north, advanceTime } = await openApp();
  sendClip(north, 'hello', 1000);
  await advanceTime(3000);
  await tap('Open chat');
  await advanceTime();
  const scrollView = screen.UNSAFE_getByType(FlashList).findByType(ScrollView);
  expect(scrollView.props.keyboardDismissMode).toBe('on-drag');
});
