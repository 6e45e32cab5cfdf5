import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { startLinkProxy } from '../../support/linkProxy';
import type { TestPerson } from '../../support/people';
import {
  createServerStorage,
  startTestServer,
  type ServerStorage,
  type TestServer,
} from '../../support/server';
import { TONES } from './audioProbe';
import { excludeInactiveControlsFromHitTests } from './hitTesting';
import { openPhone, type Phone } from './phone';
import { getWebUrl } from './webApp';

export { expect };
export { createTestGroup, signIn } from '../../support/people';
export { sendTone } from './clips';

type LinkProxy = Awaited<ReturnType<typeof startLinkProxy>>;

interface Fixtures {
  /** This test's own database and media directory. */
  serverStorage: ServerStorage;
  server: TestServer;
  /** A proxy to the server that the test can disconnect. */
  link: LinkProxy;
  /** Opens a phone with a tone of its own: signed in as `person`, or on Sign-in without one. */
  createTestClient(
    person?: TestPerson | null,
    options?: BrowserContextOptions & { via?: { url: string } },
  ): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this pattern, so it must be there even when empty.
  // eslint-disable-next-line no-empty-pattern
  async serverStorage({}, provide) {
    const serverStorage = await createServerStorage();
    await provide(serverStorage);
    await serverStorage.remove();
  },

  async server({ serverStorage }, provide) {
    const server = await startTestServer({ serverStorage, allowedOrigins: [getWebUrl()] });
    await provide(server);
    await server.close();
  },

  async link({ server }, provide) {
    const link = await startLinkProxy(server.url);
    await provide(link);
    await link.close();
  },

  async createTestClient({ browser, server }, provide) {
    const pageErrors: Error[] = [];
    let clientCount = 0;
    await provide((person, { via = server, ...options } = {}) =>
      openPhone(browser, {
        serverUrl: via.url,
        token: person?.token,
        hertz: TONES[clientCount++ % TONES.length],
        initScript: excludeInactiveControlsFromHitTests,
        onPageError: (error) => pageErrors.push(error),
        ...options,
      }),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors, 'errors thrown in the pages').toEqual([]);
  },
});
