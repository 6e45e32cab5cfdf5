import type { Device } from '@farhail/core';
import { readFromDisk } from '../../../dev/headless/memoryStores';
import { createSeededRandom } from './seededRandom';
import { createMemoryLink } from './link';
import { createFakePhone } from './phone';
import { createMemoryServer } from './server';
import { createFakeTime } from './time';

// Enough for several round trips on a link that nobody has slowed.
const A_MOMENT_MS = 200;

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;
export type TestClient = Awaited<ReturnType<TestEnvironment['phoneOf']>>;

/** The in-memory server and any number of phones, on one fake clock. */
export function createTestEnvironment(seed = 1) {
  const random = createSeededRandom(seed);
  const time = createFakeTime();
  const server = createMemoryServer(time, random);
  const advanceTime = (ms = A_MOMENT_MS) => time.advanceTime(ms);

  /** Lets a moment pass, since no request is answered while fake time stands still. */
  async function awaitWithFakeTime<Value>(work: Promise<Value>): Promise<Value> {
    work.catch(() => {});
    await advanceTime();
    return work;
  }

  /** A new phone, signed in and caught up. The same name again gives that person a second one. */
  async function createTestClient(name: string, parts?: Partial<Device>) {
    const link = createMemoryLink(server);
    const upload: Device['upload'] = ({ uri, url, signal }) =>
      link.put(url, readFromDisk(phone.disk.files, uri), signal);
    const phone = createFakePhone({
      clock: time,
      transport: link.transport,
      random,
      parts: { upload, ...parts },
    });
    const signIn = (as: string) =>
      awaitWithFakeTime(phone.client.signIn(`${as}@example.com`, '000000'));
    await phone.launch();
    await signIn(name);

    return Object.assign(phone, {
      name,
      id: server.person(name),
      link,
      signIn,
      restart: () => awaitWithFakeTime(phone.launch()),

      /** Holds the button, lets go, and waits a moment. */
      async talk(conversationId: string, words: string, holdMs = 1000) {
        phone.microphone.words = words;
        phone.session.pushToTalk.press(conversationId);
        await advanceTime(holdMs);
        phone.session.pushToTalk.release();
        await advanceTime();
      },

      /** The network is back, and the phone says so. */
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
  const everyone = ['Ana', 'Ben', 'Cy'].map(server.person);
  const south = server.group('South', everyone);
  await environment.advanceTime();
  const north = server.group('North', everyone);
  const cy = server.person('Cy');
  return {
    ...environment,
    north,
    south,
    cy,
    ana: await environment.createTestClient('Ana'),
    ben: await environment.createTestClient('Ben'),
    /** Cy talks. */
    sendClip: (conversationId: string, words: string, durationMs?: number) =>
      server.sendClip(conversationId, cy, words, durationMs),
  };
}
