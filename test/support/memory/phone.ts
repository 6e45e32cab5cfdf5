import { createHash, randomInt } from 'node:crypto';
import {
  createClient,
  type Client,
  type Clock,
  type Device,
  type UserNotice,
  type BackgroundAudioEvents,
  type Transport,
} from '@farhail/core';
import type { PushAlert } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createHeadlessDevice } from '../../../dev/headless/device';
import { createAppProcess } from './appProcess';
import { createSeededRandom, type SeededRandom } from './seededRandom';
import { createFakeDisk } from './disk';
import { createFakeLogger, type LogEntry } from './logger';
import { createFakeMicrophone, createFakeSpeaker, type decodeClip, type encodeClip } from './sound';

export interface PhoneOptions {
  clock: Clock;
  transport: Transport;
  random?: SeededRandom;
  encode?: typeof encodeClip;
  decode?: typeof decodeClip;
  /** Replaces these fake device adapters. */
  deviceOverrides?: Partial<Device>;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Runs the real client on a fake device, with controls for its lifecycle and system events. */
export function createFakePhone({
  clock,
  transport,
  random = createSeededRandom(randomInt(2 ** 31)),
  encode,
  decode,
  deviceOverrides,
}: PhoneOptions) {
  const disk = createFakeDisk(clock);
  const microphone = createFakeMicrophone(clock, encode);
  const speaker = createFakeSpeaker(clock, disk.files, decode);
  let app = createAppProcess(clock);
  let system = createNanoEvents();
  let isVisible = true;

  const emitSystemEvent = (event: string, value?: unknown) =>
    app.run(() => system.emit(event, value));

  const createDevice = (): Device =>
    createHeadlessDevice(disk.files, {
      ...disk.attach(app),
      microphone: microphone.attach(app),
      player: speaker.attach(app),
      clock: { now: () => clock.now() + phone.clockAheadMs, setTimer: app.setTimer },
      logger: createFakeLogger(phone.logEntries),
      random: random.next,
      crypto: {
        randomUuid: random.uuid,
        // Web Crypto answers from another thread, which fake time cannot wait for.
        sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
      },
      lifecycle: {
        isVisible: () => isVisible,
        onVisibleChange: (handler) => system.on('visible', handler),
        onNetworkChange: (handler) => system.on('network', handler),
      },
      backgroundAudio: {
        start: (events) => void (phone.backgroundAudio = events),
        stop: () => void (phone.backgroundAudio = null),
        setLockScreenMetadata: (...lines) => void (phone.lockScreen = lines),
      },
      push: {
        register: async () => phone.pushToken,
        onTap: (handler) => system.on('tap', handler),
        onReceive: (handler) => system.on('push', handler),
        show: (alert) => void phone.tones.push(alert),
        dismiss() {},
      },
      triggerHaptic: async (kind) => void phone.haptics.push(kind),
      ...deviceOverrides,
    });

  const phone = {
    disk,
    microphone,
    speaker,
    client: undefined as unknown as Client,
    pushToken: `push-${random.uuid()}`,
    clockAheadMs: 0,
    /** Set while the background audio session is on. */
    backgroundAudio: null as BackgroundAudioEvents | null,
    lockScreen: [] as string[],
    /** Every notification that sounded. */
    tones: [] as PushAlert[],
    haptics: [] as string[],
    notices: [] as UserNotice[],
    /** Every entry logged, across launches. */
    logEntries: [] as LogEntry[],

    isSignedIn: () => !app.isDead() && phone.client?.state.getState().phase === 'signedIn',

    get session() {
      const state = phone.client.state.getState();
      if (state.phase !== 'signedIn') throw new Error(`The app is ${state.phase}.`);
      return state.session;
    },

    /** Starts the app, after killing it if it runs. */
    launch() {
      phone.kill();
      app = createAppProcess(clock);
      system = createNanoEvents();
      isVisible = true;
      phone.client = createClient(createDevice(), app.connect(transport));
      phone.client.state.subscribe((state) => {
        if (state.phase === 'signedIn')
          state.session.sessionEvents.on('notice', (notice) => phone.notices.push(notice));
      });
      return phone.client.start();
    },

    /** Terminates the app process without running any cleanup. */
    kill() {
      app.setState('dead');
      speaker.interrupt();
      microphone.isOn = false;
      phone.backgroundAudio = null;
    },

    lock: () => emitSystemEvent('visible', (isVisible = false)),
    /** As on locked Android: events still arrive, but no timer fires. */
    freezeTimers: () => app.setState('timersFrozen'),
    /** As on iOS: nothing runs, and the socket stays open. */
    suspend: () => app.setState('suspended'),

    unlock() {
      app.setState('running');
      emitSystemEvent('visible', (isVisible = true));
    },

    noticeNetworkChange: () => emitSystemEvent('network'),

    receivePush(alert: PushAlert) {
      phone.tones.push(alert);
      emitSystemEvent('push', alert);
    },

    tapPush(alert: PushAlert) {
      phone.unlock();
      emitSystemEvent('tap', alert);
    },
  };
  return phone;
}
