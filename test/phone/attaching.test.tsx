import { createClient } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { App } from '../../mobile/App';
import { createNativeDevice, createNativeServices } from '../../mobile/services';
import { createSeededRandom } from '../support/memory/seededRandom';
import { createMemoryLink } from '../support/memory/link';
import { createMemoryServer } from '../support/memory/server';
import { album, resetAlbum } from './fakes/media/album';
import * as harness from './nativeHarness';

// The real sheet's animations cannot run here once time passes.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const { listFiles, getPlayedClips, isIos, os } = harness;
const advanceTime = (ms) => act(() => harness.advanceTime(ms));
const queryButton = (name) => screen.queryByRole('button', { name });

async function tap(name, role = 'button') {
  await fireEventAsync.press(screen.getByRole(role, { name }));
  await advanceTime();
}

beforeEach(resetAlbum);

/** The whole app on the real adapters, in the Chat of a group that Ana shares with Ben. */
async function openChat() {
  const server = createMemoryServer(os.time, createSeededRandom(1));
  const group = server.insertGroup('Fleet North', ['Ana', 'Ben'].map(server.getOrCreateUser));
  const link = createMemoryLink(server);
  const device = createNativeDevice();
  device.upload = ({ uri, url, signal }) => link.put(url, new File(uri).bytesSync(), signal);
  const client = createClient(device, link.transport);
  await harness.awaitWithFakeTime(client.start());
  await harness.awaitWithFakeTime(client.signIn('Ana@example.com', '000000'));

  const services = createNativeServices('https://127.0.0.1', device);
  const system = { ...services.system, openSettings: jest.fn() };
  await renderAsync(<App services={{ ...services, client, system }} />);
  await tap('Open chat');
  return {
    system,
    group,
    mediaProcessor: services.media.mediaProcessor,
    readLog: () => harness.awaitWithFakeTime(device.logger.readLog()),
    session: client.state.getState().session,
    sent: () => server.listMessages(group),
    sendClipFromBen: (words) =>
      act(async () => void server.sendClip(group, server.getOrCreateUser('Ben'), words)),
  };
}

async function pickVideo() {
  album.choice = { type: 'video', width: 1920, height: 1080, seconds: 5 };
  await tap('Attach');
  await tap('Choose a photo or video');
}

async function openCameraInVideoMode() {
  await tap('Attach');
  await tap('Use the camera');
  await tap('Video', 'radio');
}

test('with photos denied only the camera is offered, and with both denied only the settings', async () => {
  const { system } = await openChat();
  os.allowsPrompts = false;
  const denyPermission = async (name) => {
    await tap(name);
    if (!isIos) await tap(name);
    expect(queryButton(name)).toBeNull();
  };
  await tap('Attach');
  await denyPermission('Choose a photo or video');
  await denyPermission('Use the camera');
  expect(screen.getByText(/use your photos or the camera/)).toBeOnTheScreen();

  await tap('Open settings');
  expect(system.openSettings).toHaveBeenCalledTimes(1);
  album.library.granted = true;
  await tap('Attach');
  expect(queryButton('Choose a photo or video')).toBeOnTheScreen();
});

test('a video that a full phone cannot store stays in the preview, and is sent at the second attempt', async () => {
  const { sent } = await openChat();
  await pickVideo();
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left'));
  await tap('Send video');
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();

  await tap('Send video');
  await advanceTime();
  expect(sent()).toMatchObject([{ kind: 'video', durationMs: 5000 }]);
  expect([...listFiles(Paths.cache), ...listFiles(Paths.document)]).toEqual([]);
});

test('a playing video keeps clips waiting, stops for a hold, and is freed on leaving', async () => {
  const { session, group, sendClipFromBen, sent } = await openChat();
  await pickVideo();
  await tap('Send video');
  await tap('Play your video, 5 seconds');
  const [video] = album.inMemory;
  expect(video).toMatchObject({ playing: true, audioMixingMode: 'mixWithOthers' });
  await sendClipFromBen('over');
  await advanceTime(3 * SECOND);
  expect(getPlayedClips()).toEqual([]);

  await act(async () => session.pushToTalk.press(group));
  expect(video.playing).toBe(false);
  await advanceTime(SECOND);
  await act(async () => session.pushToTalk.release());
  await advanceTime(3 * SECOND);
  expect(sent().map(({ kind }) => kind)).toEqual(['video', 'voice', 'voice']);
  expect(getPlayedClips()).toEqual(['over']);

  await tap('Back');
  expect(album.inMemory.size).toBe(0);
});

test('a video that fails again on a fresh link says so, lets clips play, and can be retried', async () => {
  const { sendClipFromBen } = await openChat();
  await pickVideo();
  await tap('Send video');
  await tap('Play your video, 5 seconds');
  await sendClipFromBen('over');
  for (const expectedPlayerCount of [1, 0]) {
    album.inMemory.forEach((video) => video.setStatus('error'));
    await advanceTime();
    await advanceTime();
    expect(album.inMemory.size).toBe(expectedPlayerCount);
  }
  await advanceTime(2 * SECOND);
  expect(screen.getByText('The video didn’t load')).toBeOnTheScreen();
  expect(getPlayedClips()).toEqual(['over']);

  await tap('Retry');
  await advanceTime();
  expect([...album.inMemory]).toMatchObject([{ playing: true }]);
});

test('the camera’s own photo is never refused for its size', async () => {
  const { sent } = await openChat();
  for (const name of ['Attach', 'Use the camera', 'Take photo', 'Send photo']) await tap(name);
  expect(sent()).toMatchObject([{ kind: 'photo' }]);
});

test('filming ends by itself at the limit, and no clip plays into it', async () => {
  const { sendClipFromBen, sent } = await openChat();
  await openCameraInVideoMode();
  await tap('Start filming');
  await sendClipFromBen('over');
  await advanceTime(59 * SECOND);
  expect(getPlayedClips()).toEqual([]);

  await advanceTime(2 * SECOND);
  await tap('Send video');
  await advanceTime(2 * SECOND);
  expect(sent().at(-1)).toMatchObject({ kind: 'video', durationMs: 60_070 });
  expect(getPlayedClips()).toEqual(['over']);
});

test('a recorded video is not lost when the phone is locked while it is being converted', async () => {
  const { sent } = await openChat();
  await openCameraInVideoMode();
  await tap('Start filming');
  await fireEventAsync.press(queryButton('Stop filming'));
  await act(async () => harness.lock());
  await advanceTime();
  await act(async () => harness.unlock());

  if (isIos) await tap('Retry');
  await tap('Send video');
  expect(sent()).toMatchObject([{ kind: 'video' }]);
  expect(listFiles(Paths.cache)).toEqual([]);
});

describe('a capture whose conversion failed', () => {
  async function takePhotoThatFails() {
    const { mediaProcessor } = await openChat();
    jest.spyOn(mediaProcessor, 'reencodeImage').mockRejectedValueOnce(new Error('No space left'));
    for (const name of ['Attach', 'Use the camera', 'Take photo']) await tap(name);
  }

  test('offers Retry, and no menu row that would abandon it', async () => {
    await takePhotoThatFails();
    expect(queryButton('Retry')).toBeOnTheScreen();
    for (const name of ['Choose a photo or video', 'Use the camera', /^Send my location/])
      expect(queryButton(name)).not.toBeOnTheScreen();
  });

  test('is deleted only after a confirmation', async () => {
    await takePhotoThatFails();
    await tap('Cancel');
    expect(listFiles(Paths.cache)).toHaveLength(1);
    await tap('Discard');
    expect(listFiles(Paths.cache)).toEqual([]);
  });
});

test('the camera’s mount error is logged', async () => {
  const { readLog } = await openChat();
  await tap('Attach');
  await tap('Use the camera');
  await fireEventAsync(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'In use' });
  expect(await readLog()).toContain('In use');
});

test('the video player’s error is logged', async () => {
  const { readLog } = await openChat();
  await pickVideo();
  await tap('Send video');
  await tap('Play your video, 5 seconds');
  album.inMemory.forEach((video) => video.setStatus('error', { message: 'No decoder' }));
  await advanceTime();
  expect(await readLog()).toContain('No decoder');
});

test('a phone that is locked with the camera set to film still plays clips', async () => {
  const { sendClipFromBen } = await openChat();
  await openCameraInVideoMode();
  await act(async () => harness.lock());
  await sendClipFromBen('over');
  await advanceTime(3 * SECOND);
  expect(getPlayedClips()).toEqual(['over']);
});

test('with the microphone denied the camera films without sound, and closing it keeps nothing', async () => {
  await openChat();
  Object.assign(os.microphone, { granted: false, denials: 2 });
  await openCameraInVideoMode();
  await tap('Start filming');
  expect(queryButton('Stop filming')).toBeOnTheScreen();

  await tap('Close the camera');
  await tap('Discard');
  expect(queryButton('Send video')).toBeNull();
  expect(listFiles(Paths.cache)).toEqual([]);
});

test('the screen stays awake while a video is recorded', async () => {
  await openChat();
  await openCameraInVideoMode();
  await tap('Start filming');
  expect(os.keepAwakeTags.size).toBe(1);
  await tap('Close the camera');
  await tap('Discard');
  expect(os.keepAwakeTags.size).toBe(0);
});

test('the screen stays awake while a video is converted', async () => {
  await openChat();
  album.choice = { type: 'video', width: 1920, height: 1080, seconds: 5 };
  await tap('Attach');
  await fireEventAsync.press(queryButton('Choose a photo or video'));
  await advanceTime(100);
  expect(os.keepAwakeTags.size).toBe(1);
  await advanceTime();
  expect(os.keepAwakeTags.size).toBe(0);
});

if (isIos) {
  test('a video keeps its sound when the background loop restarts during the recording', async () => {
    await openChat();
    await openCameraInVideoMode();
    await tap('Start filming');
    harness.getPlayingClips()[0].pause();
    await advanceTime();
    await tap('Stop filming');
    const [recordedVideo] = album.metadata.values();
    expect(recordedVideo.hasSound).toBe(true);
  });
} else {
  test('after a dismissed camera prompt, the settings link prompts again', async () => {
    const { system } = await openChat();
    os.dismissesPrompts = true;
    await tap('Attach');
    await tap('Use the camera');

    os.dismissesPrompts = false;
    await tap('Open settings');
    expect(system.openSettings).not.toHaveBeenCalled();
    expect(queryButton('Use the camera')).toBeOnTheScreen();
  });

  test('after a dismissed microphone prompt, the settings link prompts again', async () => {
    os.microphone.granted = false;
    const { system, session, group } = await openChat();
    os.dismissesPrompts = true;
    await act(async () => session.pushToTalk.press(group));
    await advanceTime();

    os.dismissesPrompts = false;
    await tap('Open settings');
    expect(system.openSettings).not.toHaveBeenCalled();
    expect(queryButton(/^Hold to talk/)).toBeEnabled();
  });
}
