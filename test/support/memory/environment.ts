import type { Device } from '@farhail/core';
import { readFromDisk } from '../../../dev/headless/memoryStores';
import { createSeededRandom } from './seededRandom';
import { createMemoryLink } from './link';
import { createFakePhone } from './phone';
import { createMemoryServer } from './server';
import { createFakeTime } from './time';

// Enough for several round trips at the default latency.
const DEFAULT_STEP_MS = 200;

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;
export type TestClient = Awaited<ReturnType<TestEnvironment['createTestClient']>>;

/** The in-memory server and any number of phones, on one fake clock. */
export function createTestEnvironment(seed = 1) {
  const random = createSeededRandom(seed);
  const time = createFakeTime();
  const server = createMemoryServer(time, random);
  const advanceTime = (ms = DEFAULT_STEP_MS) => time.advanceTime(ms);

  /** Advances the fake clock, without which no request completes, and returns `promise`. */
  async function awaitWithFakeTime<Value>(promise: Promise<Value>): Promise<Value> {
    promise.catch(() => {});
    await advanceTime();
    return promise;
  }

  /** Returns a signed-in, synced client. The same `name` again gives that user a second one. */
  async function createTestClient(name: string, deviceOverrides?: Partial<Device>) {
    const link = createMemoryLink(server);
    const upload: Device['upload'] = ({ uri, url, signal }) =>
      link.put(url, readFromDisk(phone.disk.files, uri), signal);
    const phone = createFakePhone({
      clock: time,
      transport: link.transport,
      random,
      deviceOverrides: { upload, ...deviceOverrides },
    });
    const signIn = (userName: string) =>
      awaitWithFakeTime(phone.client.signIn(`${userName}@example.com`, '000000'));
    await phone.launch();
    await signIn(name);

    return Object.assign(phone, {
      name,
      id: server.getOrCreateUser(name),
      link,
      signIn,
      restart: () => awaitWithFakeTime(phone.launch()),

      /** Records for `holdMs`, releases the button, and advances the clock. */
      async talk(conversationId: string, words: string, holdMs = 1000) {
        phone.microphone.words = words;
        phone.session.pushToTalk.press(conversationId);
        await advanceTime(holdMs);
        phone.session.pushToTalk.release();
        await advanceTime();
      },

      /** Restores the link and emits the network change event. */
      async reconnect() {
        link.restore();
        phone.noticeNetworkChange();
        await advanceTime();
      },
    });
  }

  return { random, time, server, advanceTime, awaitWithFakeTime, createTestClient };
}

/** Ana and Ben, each with a phone, and Cy without one. All three are in North and in South. */
export async function createGroupFixture() {
  const environment = createTestEnvironment();
  const { server } = environment;
  const userIds = ['Ana', 'Ben', 'Cy'].map(server.getOrCreateUser);
  const south = server.insertGroup('South', userIds);
  await environment.advanceTime();
  const north = server.insertGroup('North', userIds);
  const cy = server.getOrCreateUser('Cy');
  return {
    ...environment,
    north,
    south,
    cy,
    ana: await environment.createTestClient('Ana'),
    ben: await environment.createTestClient('Ben'),
    /** Sends a clip as Cy. */
    sendClip: (conversationId: string, words: string, durationMs?: number) =>
      server.sendClip(conversationId, cy, words, durationMs),
  };
}
