import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { attachAudioProbe, TONES } from './audioProbe';
import { getWebUrl } from './webApp';

// The probe reads a 21 ms window every 11 ms, and AAC smears each edge by a frame.
const DURATION_TOLERANCE_MS = 80;

export interface Tone {
  hertz: number;
  ms: number;
}

export interface PhoneOptions extends BrowserContextOptions {
  serverUrl: string;
  /** Without one, the phone opens on Sign-in. */
  token?: string;
  /** The default frequency of its recordings. */
  hertz?: number;
  /** Runs in each page before the app. */
  initScript?(): void;
  onPageError(error: Error): void;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

function createLocators(page: Page) {
  return {
    /** Hidden tabs stay in the page, so locators need their screen as a scope. */
    screen: (name: string) => page.getByRole('main', { name, exact: true }),
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
  };
}

function createSystemControls(page: Page) {
  return {
    clearCache: () => page.evaluate(() => window.farhailPhone.cache.empty()),
    setLocked: (isLocked: boolean) =>
      page.evaluate((isLocked) => window.farhailPhone.screen.setState({ isLocked }), isLocked),
    /** Simulates the system's network change event. */
    dispatchOnlineEvent: () => page.evaluate(() => dispatchEvent(new Event('online'))),
    isMicrophoneOn: () => page.evaluate(() => window.fakeMicrophone.isMicrophoneOn()),

    /** A new phone autoplays only the clips sent after its first sync. */
    waitUntilSynced: () =>
      page.waitForFunction(() => {
        const session = window.farhailPhone?.services.client.state.getState().session;
        return session?.connection.isOnline() && session.queue.state.getState().hasSynced;
      }),
  };
}

function createTalkControls(page: Page, hertz: number) {
  const talkButton = page.getByRole('button', { name: 'Hold to talk' });
  const release = () => page.mouse.up();
  const playInputTones = (...tones: Tone[]) =>
    page.evaluate((tones) => window.fakeMicrophone.playTones(tones), tones);
  const waitUntilRecording = () =>
    page.waitForFunction(() => document.body.textContent.includes('Slide here to cancel'));

  async function press() {
    await talkButton.hover();
    await page.mouse.down();
    await waitUntilRecording();
  }

  return {
    hertz,
    talkButton,
    waitUntilRecording,
    /** Resolves when the recording starts, with the button still held. */
    press,
    /** The microphone's input is silent except during this. */
    playInputTones,
    release,

    /** Records and sends a clip. Resolves with the tone that listeners should play. */
    async talk(ms = 1000, pitch = hertz): Promise<Tone> {
      await press();
      await playInputTones({ hertz: pitch, ms });
      await release();
      return { hertz: pitch, ms };
    },
  };
}

async function createAudioAssertions(page: Page) {
  const getPlayedTones = await attachAudioProbe(page);

  /** Asserts that exactly `tones` have played, in order, without overlap, and for `ms` if it is set. */
  async function expectPlayedTones(...tones: Partial<Tone>[]) {
    const describePlayedTones = () =>
      getPlayedTones().map(({ hertz, startMs, endMs }, index, spans) => {
        const expectedMs = tones[index]?.ms;
        const isOutOfTolerance = Math.abs(endMs - startMs - expectedMs) > DURATION_TOLERANCE_MS;
        const isOverlapping =
          index > 0 && spans[index - 1].endMs - startMs > DURATION_TOLERANCE_MS / 2;
        const ms = isOutOfTolerance ? Math.round(endMs - startMs) : expectedMs;
        return { hertz, ms, ...(isOverlapping && { isOverlapping }) };
      });
    await expect.poll(describePlayedTones, { intervals: [50] }).toEqual(tones);
  }

  return { getPlayedTones, expectPlayedTones };
}

/** Installs the fake microphone and the audio probe in `page`, which must not have loaded yet. */
export async function createPhoneControls(page: Page, hertz = TONES[0]) {
  return {
    page,
    context: page.context(),
    ...createLocators(page),
    ...createSystemControls(page),
    ...createTalkControls(page, hertz),
    ...(await createAudioAssertions(page)),
  };
}

/** Runs in the page, so that a file saved during a run against a dev server does not reload it. */
function ignoreHotReloads() {
  window.WebSocket = class extends WebSocket {
    constructor(...args) {
      super(...args);
      if (/\/(hot|message)$/.test(this.url))
        this.addEventListener('message', (event) => event.stopImmediatePropagation());
    }
  };
}

/** Opens the app in a phone-sized page with its own storage. */
export async function openPhone(
  browser: Browser,
  { serverUrl, token, hertz, initScript, onPageError, ...options }: PhoneOptions,
) {
  const localStorage = token ? [{ name: 'phone-1/secrets/farhail.token', value: token }] : [];
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    storageState: { cookies: [], origins: [{ origin: getWebUrl(), localStorage }] },
    ...options,
  });
  context.on('weberror', (webError) => onPageError(webError.error()));
  // React only logs an error that a boundary has caught.
  context.on('console', (message) => {
    if (message.type() === 'error' && /Error: /.test(message.text()))
      onPageError(new Error(message.text()));
  });
  await context.addInitScript((url) => (window.farhailServerUrl = url), serverUrl);
  await context.addInitScript(ignoreHotReloads);
  if (initScript) await context.addInitScript(initScript);

  const phone = await createPhoneControls(await context.newPage(), hertz);
  await phone.page.goto(getWebUrl());
  if (token) await phone.waitUntilSynced();
  return phone;
}
