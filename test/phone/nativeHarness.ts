import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { scheduleNotificationAsync } from './fakes/notifications';
import { isIos, listen, os, reboot } from './fakes/os';
import { installTimers } from './fakes/timers';

export { isIos, os };

// Importing this file gives each test a new phone: unlocked, empty and on a fake clock.
let timers: ReturnType<typeof installTimers>;

if (!isIos) Object.defineProperty(Platform, 'Version', { get: () => os.androidApiLevel });

beforeEach(async () => {
  reboot();
  timers = installTimers();
  Object.assign(AppState, { currentState: 'active', addEventListener: listen });
  [Paths.document, Paths.cache].forEach(empty);
  await AsyncStorage.clear();
});
afterEach(() => timers.uninstall());

export const advanceTime = (ms = 400) => os.time.advanceTime(ms);

/** Advances the fake clock, without which native work never completes. */
export async function awaitWithFakeTime<Value>(work: Promise<Value>): Promise<Value> {
  work.catch(() => {});
  await advanceTime();
  return work;
}

export const empty = (directory: Directory) => directory.list().forEach((entry) => entry.delete());

export const listFiles = (directory: Directory): string[] =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry.name));

/** The words of each clip that played to its end. */
export const getPlayedClips = () =>
  os.sounds.filter((sound) => sound.reachedEnd).map(({ words }) => words);

export const getPlayingClips = () => [...os.players].filter((player) => player.playing);

export function moveAppTo(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  os.events.emit('change', state);
}

/** expo-audio's handler for entering the background, which catches no exception. */
function pauseRecorders() {
  try {
    for (const recorder of os.recorders) if (recorder.isRecording) recorder.pause();
  } catch (error) {
    os.crashes.push(error.message);
  }
}

/** Android freezes JavaScript timers. iOS keeps them running for as long as the app runs. */
export function lock({ freezeTimers = !isIos } = {}) {
  os.isLocked = true;
  pauseRecorders();
  const canPlay = os.audioModes.at(-1)?.shouldPlayInBackground && (isIos || os.mediaService);
  if (!canPlay) getPlayingClips().forEach((player) => player.pause());
  if (freezeTimers) timers.freeze();
  if (isIos) moveAppTo('inactive');
  moveAppTo('background');
}

export function unlock() {
  os.isLocked = false;
  for (const recorder of os.recorders)
    if (recorder.state === 'paused' || (isIos && recorder.state === 'prepared')) recorder.record();
  timers.thaw();
  moveAppTo('active');
}

/** No JavaScript timer fires for a while, as under a heavy render. */
export async function stallJavaScript(ms: number) {
  timers.freeze();
  await advanceTime(ms);
  timers.thaw();
}

/** A phone call, as iOS handles it. The result hangs up. */
export function startPhoneCall() {
  const interrupted = getPlayingClips();
  os.isInCall = true;
  [...interrupted, ...os.recorders].forEach((device) => device.pause());
  return ({ resumes }: { resumes: boolean }) => {
    os.isInCall = false;
    if (resumes) interrupted.forEach((player) => os.players.has(player) && player.play());
  };
}

export function changeNetwork(type: string, isInternetReachable = type !== 'NONE') {
  os.network = { type, isInternetReachable };
  os.events.emit('network', os.network);
}

export const receivePush = (data: { kind: string }) =>
  awaitWithFakeTime(
    scheduleNotificationAsync({
      identifier: `push-${os.time.now()}`,
      content: { data, sound: `${data.kind}.wav` },
      trigger: { channelId: data.kind },
    }),
  );

export function tapNotification() {
  const [[identifier, notification]] = os.tray;
  os.tray.delete(identifier);
  os.lastTap = { notification };
  unlock();
  os.events.emit('tap', os.lastTap);
}
