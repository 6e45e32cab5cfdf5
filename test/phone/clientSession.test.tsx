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
  playingNow,
  receivePush,
  takeCall,
  tapNotification,
  unlock,
} from './nativeHarness';

/** The real radio on the real adapters, signed in as Ana, who shares a group with Ben. */
async function signedIn() {
  const server = createMemoryServer(os.time, createSeededRandom(1));
  const ben = server.person('Ben');
  const group = server.group('Fleet North', [server.person('Ana'), ben]);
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
    benSays: (...clip) => server.sendClip(group, ben, ...clip),
    sent: () =>
      server
        .messagesIn(group)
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
  const { benSays } = await signedIn();
  const timer = jest.fn();
  lock({ freezeTimers: true });
  setTimeout(timer, 0);
  await advanceTime(5 * MINUTE);

  benSays('short', SECOND);
  benSays('long', 10 * SECOND);
  await advanceTime(12 * SECOND);

  expect(getPlayedClips()).toEqual(['short', 'long']);
  expect(timer).not.toHaveBeenCalled();
  expect(os.tones).toEqual([]);
});

test('with timers frozen, standby alone notices a dead link, reconnects and plays what was missed', async () => {
  const { link, session, benSays } = await signedIn();
  lock({ freezeTimers: true });
  link.silence();
  benSays('missed');
  await advanceTime(30 * SECOND);
  expect(session().connection.isOnline()).toBe(false);
  await advanceTime(2 * MINUTE);

  link.restore();
  await advanceTime(90 * SECOND);
  expect(getPlayedClips()).toEqual(['missed']);
});

test('with timers frozen, standby alone sends the outbox, once and in order', async () => {
  const { link, session, group, talk, sent } = await signedIn();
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
  const { benSays } = await signedIn();
  lock({ freezeTimers: true });
  benSays('corrupt', SECOND, new Uint8Array(10));
  benSays('next');
  await advanceTime(10 * SECOND);
  expect(getPlayedClips()).toEqual(['next']);
});

test('locking in mid-hold turns the microphone off and sends what was said', async () => {
  const { session, group, sent } = await signedIn();
  session().pushToTalk.press(group);
  await advanceTime(2 * SECOND);
  lock();
  await advanceTime();
  expect(os.recorders.size).toBe(0);
  expect(sent()).toEqual(['hello']);
});

test('a full-length hold on an app too busy to end it is still short enough to send', async () => {
  const { session, group, server } = await signedIn();
  session().settings.change({ autoPlayLocked: false });
  session().pushToTalk.press(group);
  await advanceTime(CLIP.maxMs - 100);
  await stallJavaScript(3 * SECOND);
  await advanceTime(2 * SECOND);

  const [{ mediaKey }] = server.messagesIn(group);
  expect(decodeClip(server.media.get(mediaKey)).durationMs).toBeLessThan(CLIP.maxMs + 800);
});

test('three clips made offline on one recorder path survive an emptied cache, in order', async () => {
  const { link, talk, sent } = await signedIn();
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
  const { session, group, launch, benSays } = await signedIn();
  session().playback.pause();
  benSays('stored');
  await advanceTime();
  lock();
  await awaitWithFakeTime(session().close());
  benSays('missed');
  await receivePush({ kind: 'clip', conversationId: group });
  expect(getPlayedClips()).toEqual([]);

  tapNotification();
  await launch();
  await advanceTime(3 * SECOND);
  expect(getPlayedClips()).toEqual(['stored', 'missed']);
  expect(os.tones).toEqual(['clip.wav']);
});

test('with locked auto-play off, clips wait behind one tone, and its tap resumes even a paused queue', async () => {
  const { session, benSays } = await signedIn();
  session().settings.change({ autoPlayLocked: false });
  session().playback.pause();
  lock();
  benSays('one');
  benSays('two');
  await advanceTime(5 * SECOND);
  expect(playingNow()).toEqual([]);
  expect(os.tones).toEqual(['clip.wav']);

  tapNotification();
  await advanceTime(3 * SECOND);
  expect(getPlayedClips()).toEqual(['one', 'two']);
});

test('an app that the system starts while the phone is locked still has its session', async () => {
  const { session, launch } = await signedIn();
  lock();
  await awaitWithFakeTime(session().close());
  await launch();
  expect(session().connection.isOnline()).toBe(true);
});

test('signing out ends standby and takes the token off the phone', async () => {
  const { signOut } = await signedIn();
  expect(playingNow()).toHaveLength(1);
  await signOut();
  await advanceTime(5 * SECOND);
  expect([os.players.size, os.mediaService, os.keychain.size]).toEqual([0, null, 0]);
});

const findPlayer = (words) => [...os.players].find(({ content }) => content?.words === words);

test('the next clip plays on a player that was loaded during the previous clip', async () => {
  const { benSays } = await signedIn();
  benSays('one', 2 * SECOND);
  benSays('two', 2 * SECOND);
  await advanceTime(SECOND);
  const preloadedPlayer = findPlayer('two');
  await advanceTime(2 * SECOND);
  expect(preloadedPlayer.playing).toBe(true);
});

test('skipping every clip releases the preloaded player', async () => {
  const { session, benSays } = await signedIn();
  benSays('one', 2 * SECOND);
  benSays('two', 2 * SECOND);
  await advanceTime(SECOND);
  session().playback.skipAll();
  await advanceTime();
  expect(findPlayer('two')).toBeUndefined();
});

/** Signs in and holds the talk button for two seconds. */
async function startHold() {
  const app = await signedIn();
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
  takeCall();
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
      const { benSays } = await signedIn();
      lock();
      benSays('one', 3 * SECOND);
      await advanceTime(2 * SECOND);
      const hangUp = takeCall();
      await advanceTime(MINUTE);
      expect(getPlayedClips()).toEqual([]);

      hangUp({ resumes });
      await advanceTime(10 * SECOND);
      expect(getPlayedClips()).toEqual(['one']);
      expect(playingNow()).toHaveLength(1);
    },
  );

  test('Control Centre over the app neither stops a clip nor sounds a tone', async () => {
    const { session, benSays } = await signedIn();
    session().settings.change({ autoPlayLocked: false });
    benSays('one', 3 * SECOND);
    await advanceTime(SECOND);
    moveAppTo('inactive');
    await advanceTime(3 * SECOND);
    expect([getPlayedClips(), os.tones]).toEqual([['one'], []]);
  });

  test('Control Centre over the app ends a hold, and sends what was said', async () => {
    const { session, group, sent } = await signedIn();
    session().pushToTalk.press(group);
    await advanceTime(2 * SECOND);
    moveAppTo('inactive');
    await advanceTime();
    expect([os.recorders.size, sent()]).toEqual([0, ['hello']]);
  });

  test('unplugging headphones does not end standby', async () => {
    const { session } = await signedIn();
    lock();
    playingNow()[0].pause();
    await advanceTime(50);
    expect(playingNow()).toHaveLength(1);
    expect(session().playback.state.getState().paused).toBe(false);
  });
} else {
  test('the media service starts once, and the lock screen names who is talking', async () => {
    const { benSays } = await signedIn();
    lock();
    unlock();
    await advanceTime();
    lock();
    benSays('one');
    await advanceTime();
    expect(os.mediaService.starts).toBe(1);
    expect(os.mediaService.metadata).toEqual({ title: 'Fleet North', artist: 'Ben' });
  });

  test.each([
    ['its Play', () => os.mediaService.player.play()],
    ['opening the app', unlock],
  ])('the lock screen’s Pause holds the queue until %s', async (_name, goOn) => {
    const { benSays } = await signedIn();
    lock();
    os.mediaService.player.pause();
    await advanceTime();
    benSays('one');
    await advanceTime(5 * SECOND);
    expect(playingNow()).toEqual([]);
    expect(os.sounds).toEqual([]);
    expect(os.mediaService.metadata.artist).toBe('Listening is paused');

    goOn();
    await advanceTime(2 * SECOND);
    expect(getPlayedClips()).toEqual(['one']);
    expect(playingNow()).toHaveLength(1);
  });

  test('a headset Pause that reaches a clip’s player pauses listening until Play', async () => {
    const { benSays } = await signedIn();
    lock();
    benSays('one', 3 * SECOND);
    await advanceTime(SECOND);
    playingNow()
      .find(({ content }) => content.words === 'one')
      .mediaSession.pause();
    await advanceTime(10 * SECOND);
    expect(getPlayedClips()).toEqual([]);
    expect(playingNow()).toEqual([]);

    os.mediaService.player.mediaSession.play();
    await advanceTime(4 * SECOND);
    expect(getPlayedClips()).toEqual(['one']);
  });

  test('a headset Pause pauses listening when auto-play when locked is off', async () => {
    const { session, benSays } = await signedIn();
    session().settings.change({ autoPlayLocked: false });
    benSays('one', 3 * SECOND);
    await advanceTime(SECOND);
    playingNow()[0].mediaSession.pause();
    await advanceTime(10 * SECOND);
    expect(getPlayedClips()).toEqual([]);
    expect(session().playback.state.getState().paused).toBe(true);
  });

  test('opening the app brings standby back after a car or the media panel stopped it', async () => {
    await signedIn();
    lock();
    os.mediaService.player.stopFromOutside();
    await advanceTime();
    unlock();
    await advanceTime();
    expect(playingNow()).toMatchObject([{ isLoaded: true }]);
  });

  test('Resume in the app, after Pause in the notification, brings standby back', async () => {
    const { session } = await signedIn();
    os.mediaService.player.pause();
    await advanceTime();
    session().playback.resume();
    await advanceTime();
    expect(playingNow()).toHaveLength(1);
  });
}
