import { createClient } from '@farhail/core';
import { CLIP, MINUTE, SECOND } from '@farhail/protocol';
import { Paths } from 'expo-file-system';
import { createNativeDevice } from '../../mobile/services';
import { createSeededRandom } from '../support/memory/seededRandom';
import { createMemoryLink } from '../support/memory/link';
import { createMemoryServer } from '../support/memory/server';
import { decodeClip } from '../support/memory/sound';
import {
  changeNetwork,
  empty,
  awaitWithFakeTime,
  getPlayedClips,
  isIos,
  lock,
  moveAppTo,
  os,
  stallJavaScript,
  advanceTime,
  getPlayingClips,
  receivePush,
  startPhoneCall,
  tapNotification,
  unlock,
} from './nativeHarness';

/** A client session on the native adapters, signed in as Ana, who shares a group with Ben. */
async function signInClient() {
  const server = createMemoryServer(os.time, createSeededRandom(1));
  const ben = server.getOrCreateUser('Ben');
  const group = server.insertGroup('Fleet North', [server.getOrCreateUser('Ana'), ben]);
  const link = createMemoryLink(server);
  let client;

  function launch() {
    client = createClient(createNativeDevice(), link.transport);
    return awaitWithFakeTime(client.start());
  }
  const session = () => client.state.getState().session;

  await launch();
  await awaitWithFakeTime(client.signIn('Ana@example.com', '000000'));
  return {
    server,
    group,
    link,
    session,
    launch,
    signOut: () => awaitWithFakeTime(client.signOut()),
    sendClipFromBen: (...clip) => server.sendClip(group, ben, ...clip),
    sent: () =>
      server
        .listMessages(group)
        .map(({ body, mediaKey }) => body ?? decodeClip(server.media.get(mediaKey)).words),
    async talk(words) {
      os.microphone.words = words;
      session().pushToTalk.press(group);
      await advanceTime(SECOND);
      session().pushToTalk.release();
      await advanceTime();
    },
  };
}

test('acceptance check 7: a clip that arrives while the phone is locked plays without unlocking', async () => {
  const { sendClipFromBen } = await signInClient();
  const timer = jest.fn();
  lock({ freezeTimers: true });
  setTimeout(timer, 0);
  await advanceTime(5 * MINUTE);

  sendClipFromBen('short', SECOND);
  sendClipFromBen('long', 10 * SECOND);
  await advanceTime(12 * SECOND);

  expect(getPlayedClips()).toEqual(['short', 'long']);
  expect(timer).not.toHaveBeenCalled();
  expect(os.tones).toEqual([]);
});

test('with timers frozen, background audio alone detects a dead connection, reconnects and plays what was missed', async () => {
  const { link, session, sendClipFromBen } = await signInClient();
  lock({ freezeTimers: true });
  link.silence();
  sendClipFromBen('missed');
  await advanceTime(30 * SECOND);
  expect(session().connection.isOnline()).toBe(false);
  await advanceTime(2 * MINUTE);

  link.restore();
  await advanceTime(90 * SECOND);
  expect(getPlayedClips()).toEqual(['missed']);
});

test('with timers frozen, background audio alone sends the outbox, once and in order', async () => {
  const { link, session, group, talk, sent } = await signInClient();
  link.cut();
  await talk('clip');
  await session().outbox.addText(group, 'text');
  lock({ freezeTimers: true });
  await advanceTime(2 * MINUTE);
  expect(sent()).toEqual([]);

  link.restore();
  await advanceTime(90 * SECOND);
  expect(sent()).toEqual(['clip', 'text']);
});

test('with timers frozen, a clip that will not play does not block the next', async () => {
  const { sendClipFromBen } = await signInClient();
  lock({ freezeTimers: true });
  sendClipFromBen('corrupt', SECOND, new Uint8Array(10));
  sendClipFromBen('next');
  await advanceTime(10 * SECOND);
  expect(getPlayedClips()).toEqual(['next']);
});

test('locking in mid-hold turns the microphone off and sends what was said', async () => {
  const { session, group, sent } = await signInClient();
  session().pushToTalk.press(group);
  await advanceTime(2 * SECOND);
  lock();
  await advanceTime();
  expect(os.recorders.size).toBe(0);
  expect(sent()).toEqual(['hello']);
});

test('a full-length hold on an app too busy to end it is still short enough to send', async () => {
  const { session, group, server } = await signInClient();
  session().settings.change({ autoPlayLocked: false });
  session().pushToTalk.press(group);
  await advanceTime(CLIP.maxMs - 100);
  await stallJavaScript(3 * SECOND);
  await advanceTime(2 * SECOND);

  const [{ mediaKey }] = server.listMessages(group);
  expect(decodeClip(server.media.get(mediaKey)).durationMs).toBeLessThan(CLIP.maxMs + 800);
});

test('three clips made offline on one recorder path survive an emptied cache, in order', async () => {
  const { link, talk, sent } = await signInClient();
  link.cut();
  changeNetwork('NONE');
  for (const words of ['one', 'two', 'three']) await talk(words);
  empty(Paths.cache);
  await advanceTime(2 * MINUTE);

  link.restore();
  changeNetwork('CELLULAR');
  await advanceTime(2 * SECOND);
  expect(sent()).toEqual(['one', 'two', 'three']);
});

test('tapping the push tone of a closed app plays the stored queue, then what was missed', async () => {
  const { session, group, launch, sendClipFromBen } = await signInClient();
  session().playback.pause();
  sendClipFromBen('stored');
  await advanceTime();
  lock();
  await awaitWithFakeTime(session().close());
  sendClipFromBen('missed');
  await receivePush({ kind: 'clip', conversationId: group });
  expect(getPlayedClips()).toEqual([]);

  tapNotification();
  await launch();
  await advanceTime(3 * SECOND);
  expect(getPlayedClips()).toEqual(['stored', 'missed']);
  expect(os.tones).toEqual(['clip.wav']);
});

test('with locked auto-play off, clips wait behind one tone, and its tap resumes even a paused queue', async () => {
  const { session, sendClipFromBen } = await signInClient();
  session().settings.change({ autoPlayLocked: false });
  session().playback.pause();
  lock();
  sendClipFromBen('one');
  sendClipFromBen('two');
  await advanceTime(5 * SECOND);
  expect(getPlayingClips()).toEqual([]);
  expect(os.tones).toEqual(['clip.wav']);

  tapNotification();
  await advanceTime(3 * SECOND);
  expect(getPlayedClips()).toEqual(['one', 'two']);
});

test('an app that the system starts while the phone is locked still has its session', async () => {
  const { session, launch } = await signInClient();
  lock();
  await awaitWithFakeTime(session().close());
  await launch();
  expect(session().connection.isOnline()).toBe(true);
});

test('signing out stops background audio and deletes the token', async () => {
  const { signOut } = await signInClient();
  expect(getPlayingClips()).toHaveLength(1);
  await signOut();
  await advanceTime(5 * SECOND);
  expect([os.players.size, os.mediaService, os.keychain.size]).toEqual([0, null, 0]);
});

const findPlayer = (words) => [...os.players].find(({ content }) => content?.words === words);

test('the next clip plays on a player that was loaded during the previous clip', async () => {
  const { sendClipFromBen } = await signInClient();
  sendClipFromBen('one', 2 * SECOND);
  sendClipFromBen('two', 2 * SECOND);
  await advanceTime(SECOND);
  const preloadedPlayer = findPlayer('two');
  await advanceTime(2 * SECOND);
  expect(preloadedPlayer.playing).toBe(true);
});

test('skipping every clip releases the preloaded player', async () => {
  const { session, sendClipFromBen } = await signInClient();
  sendClipFromBen('one', 2 * SECOND);
  sendClipFromBen('two', 2 * SECOND);
  await advanceTime(SECOND);
  session().playback.skipAll();
  await advanceTime();
  expect(findPlayer('two')).toBeUndefined();
});

/** Signs in and holds the talk button for two seconds. */
async function startHold() {
  const app = await signInClient();
  const { pushToTalk } = app.session();
  pushToTalk.press(app.group);
  await advanceTime(2 * SECOND);
  return pushToTalk;
}

test('a released hold gives one haptic, at its start', async () => {
  const pushToTalk = await startHold();
  expect(os.haptics).toEqual(['heavy']);
  pushToTalk.release();
  await advanceTime();
  expect(os.haptics).toEqual(['heavy']);
});

test('a hold that reaches the time limit ends with a warning haptic', async () => {
  await startHold();
  await advanceTime(CLIP.maxMs);
  expect(os.haptics).toEqual(['heavy', 'warning']);
});

test('a hold whose recorder is interrupted ends with a warning haptic', async () => {
  await startHold();
  startPhoneCall();
  await advanceTime(SECOND);
  expect(os.haptics).toEqual(['heavy', 'warning']);
});

test('a cancelled hold ends with a haptic', async () => {
  const pushToTalk = await startHold();
  pushToTalk.cancel();
  await advanceTime();
  expect(os.haptics).toEqual(['heavy', 'medium']);
});

test('the screen stays awake for the duration of a hold', async () => {
  const pushToTalk = await startHold();
  expect(os.keepAwakeTags.size).toBe(1);
  pushToTalk.release();
  await advanceTime();
  expect(os.keepAwakeTags.size).toBe(0);
});

if (isIos) {
  test.each([true, false])(
    'a clip cut by a phone call is heard once afterwards (the system resumes sound: %s)',
    async (resumes) => {
      const { sendClipFromBen } = await signInClient();
      lock();
      sendClipFromBen('one', 3 * SECOND);
      await advanceTime(2 * SECOND);
      const hangUp = startPhoneCall();
      await advanceTime(MINUTE);
      expect(getPlayedClips()).toEqual([]);

      hangUp({ resumes });
      await advanceTime(10 * SECOND);
      expect(getPlayedClips()).toEqual(['one']);
      expect(getPlayingClips()).toHaveLength(1);
    },
  );

  test('Control Centre over the app neither stops a clip nor sounds a tone', async () => {
    const { session, sendClipFromBen } = await signInClient();
    session().settings.change({ autoPlayLocked: false });
    sendClipFromBen('one', 3 * SECOND);
    await advanceTime(SECOND);
    moveAppTo('inactive');
    await advanceTime(3 * SECOND);
    expect([getPlayedClips(), os.tones]).toEqual([['one'], []]);
  });

  test('Control Centre over the app ends a hold, and sends what was said', async () => {
    const { session, group, sent } = await signInClient();
    session().pushToTalk.press(group);
    await advanceTime(2 * SECOND);
    moveAppTo('inactive');
    await advanceTime();
    expect([os.recorders.size, sent()]).toEqual([0, ['hello']]);
  });

  test('unplugging headphones does not stop background audio', async () => {
    const { session } = await signInClient();
    lock();
    getPlayingClips()[0].pause();
    await advanceTime(50);
    expect(getPlayingClips()).toHaveLength(1);
    expect(session().playback.state.getState().paused).toBe(false);
  });
} else {
  test('the media service starts once, and the lock screen names who is talking', async () => {
    const { sendClipFromBen } = await signInClient();
    lock();
    unlock();
    await advanceTime();
    lock();
    sendClipFromBen('one');
    await advanceTime();
    expect(os.mediaService.starts).toBe(1);
    expect(os.mediaService.metadata).toEqual({ title: 'Fleet North', artist: 'Ben' });
  });

  test.each([
    ['its Play', () => os.mediaService.player.play()],
    ['opening the app', unlock],
  ])('the lock screen’s Pause holds the queue until %s', async (_name, resumePlayback) => {
    const { sendClipFromBen } = await signInClient();
    lock();
    os.mediaService.player.pause();
    await advanceTime();
    sendClipFromBen('one');
    await advanceTime(5 * SECOND);
    expect(getPlayingClips()).toEqual([]);
    expect(os.sounds).toEqual([]);
    expect(os.mediaService.metadata.artist).toBe('Listening is paused');

    resumePlayback();
    await advanceTime(2 * SECOND);
    expect(getPlayedClips()).toEqual(['one']);
    expect(getPlayingClips()).toHaveLength(1);
  });

  test('a headset Pause that reaches a clip’s player pauses listening until Play', async () => {
    const { sendClipFromBen } = await signInClient();
    lock();
    sendClipFromBen('one', 3 * SECOND);
    await advanceTime(SECOND);
    getPlayingClips()
      .find(({ content }) => content.words === 'one')
      .mediaSession.pause();
    await advanceTime(10 * SECOND);
    expect(getPlayedClips()).toEqual([]);
    expect(getPlayingClips()).toEqual([]);

    os.mediaService.player.mediaSession.play();
    await advanceTime(4 * SECOND);
    expect(getPlayedClips()).toEqual(['one']);
  });

  test('a headset Pause pauses listening when auto-play when locked is off', async () => {
    const { session, sendClipFromBen } = await signInClient();
    session().settings.change({ autoPlayLocked: false });
    sendClipFromBen('one', 3 * SECOND);
    await advanceTime(SECOND);
    getPlayingClips()[0].mediaSession.pause();
    await advanceTime(10 * SECOND);
    expect(getPlayedClips()).toEqual([]);
    expect(session().playback.state.getState().paused).toBe(true);
  });

  test('opening the app restarts background audio after a car or the media panel stopped it', async () => {
    await signInClient();
    lock();
    os.mediaService.player.stopFromOutside();
    await advanceTime();
    unlock();
    await advanceTime();
    expect(getPlayingClips()).toMatchObject([{ isLoaded: true }]);
  });

  test('Resume in the app, after Pause in the notification, restarts background audio', async () => {
    const { session } = await signInClient();
    os.mediaService.player.pause();
    await advanceTime();
    session().playback.resume();
    await advanceTime();
    expect(getPlayingClips()).toHaveLength(1);
  });
}
