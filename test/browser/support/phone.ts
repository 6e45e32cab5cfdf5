import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { listenTo, TONES } from './audioProbe';
import { webUrl } from './webApp';

// The ear reads every 11 ms through a window of 21, and AAC smears each edge by a frame.
const SLACK_MS = 80;

export interface Note {
  hertz: number;
  ms: number;
}

export interface PhoneOptions extends BrowserContextOptions {
  serverUrl: string;
  /** Without one, the phone opens on Sign-in. */
  token?: string;
  /** What it hums unless told otherwise. */
  hertz?: number;
  /** Runs in each page before the app. */
  initScript?(): void;
  onPageError(error: Error): void;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

function createLocators(page: Page) {
  return {
    /** Hidden tabs stay in the page, so look for things inside their screen. */
    screen: (name: string) => page.getByRole('main', { name, exact: true }),
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
  };
}

function createSystemControls(page: Page) {
  return {
    emptyCache: () => page.evaluate(() => window.farhailPhone.cache.empty()),
    setLocked: (isLocked: boolean) =>
      page.evaluate((isLocked) => window.farhailPhone.screen.setState({ isLocked }), isLocked),
    /** What a phone is told when its network comes back. */
    noticeNetwork: () => page.evaluate(() => dispatchEvent(new Event('online'))),
    isMicrophoneOn: () => page.evaluate(() => window.fakeMicrophone.isMicrophoneOn()),

    /** On a new phone, only what is said after this plays by itself. */
    untilListening: () =>
      page.waitForFunction(() => {
        const session = window.farhailPhone?.services.client.state.getState().session;
        return session?.connection.isOnline() && session.queue.state.getState().hasSynced;
      }),
  };
}

function createTalkControls(page: Page, hertz: number) {
  const talkButton = page.getByRole('button', { name: 'Hold to talk' });
  const release = () => page.mouse.up();
  const hum = (...notes: Note[]) =>
    page.evaluate((notes) => window.fakeMicrophone.playTones(notes), notes);
  const untilGoAhead = () =>
    page.waitForFunction(() => document.body.textContent.includes('Slide here to cancel'));

  async function press() {
    await talkButton.hover();
    await page.mouse.down();
    await untilGoAhead();
  }

  return {
    hertz,
    talkButton,
    untilGoAhead,
    /** Resolves at the go-ahead, with the button still held. */
    press,
    /** The microphone hears silence except during this. */
    hum,
    release,

    /** A whole hold. Resolves with the note that listeners should hear. */
    async talk(ms = 1000, pitch = hertz): Promise<Note> {
      await press();
      await hum({ hertz: pitch, ms });
      await release();
      return { hertz: pitch, ms };
    },
  };
}

async function createAudioAssertions(page: Page) {
  const getPlayedTones = await listenTo(page);

  /** The page has played exactly these notes: in order, never mixed, and whole unless `ms` is left out. */
  async function expectPlayedTones(...notes: Partial<Note>[]) {
    const played = () =>
      getPlayedTones().map(({ hertz, startMs, endMs }, at, spans) => {
        const wantedMs = notes[at]?.ms;
        const isOff = Math.abs(endMs - startMs - wantedMs) > SLACK_MS;
        const isMixed = at > 0 && spans[at - 1].endMs - startMs > SLACK_MS / 2;
        const ms = isOff ? Math.round(endMs - startMs) : wantedMs;
        return { hertz, ms, ...(isMixed && { isMixed }) };
      });
    await expect.poll(played, { intervals: [50] }).toEqual(notes);
  }

  return { getPlayedTones, expectPlayedTones };
}

/** Gives a page that has not loaded yet a tone for a voice, and an ear at its speaker. */
export async function equip(page: Page, hertz = TONES[0]) {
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

/** The app on a phone-sized page with storage of its own. */
export async function openPhone(
  browser: Browser,
  { serverUrl, token, hertz, initScript, onPageError, ...options }: PhoneOptions,
) {
  const localStorage = token ? [{ name: 'phone-1/secrets/farhail.token', value: token }] : [];
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    storageState: { cookies: [], origins: [{ origin: webUrl(), localStorage }] },
    ...options,
  });
  context.on('weberror', (failure) => onPageError(failure.error()));
  // React only logs an error that a boundary has caught.
  context.on('console', (line) => {
    if (line.type() === 'error' && /Error: /.test(line.text())) onPageError(new Error(line.text()));
  });
  await context.addInitScript((url) => (window.farhailServerUrl = url), serverUrl);
  await context.addInitScript(ignoreHotReloads);
  if (initScript) await context.addInitScript(initScript);

  const phone = await equip(await context.newPage(), hertz);
  await phone.page.goto(webUrl());
  if (token) await phone.untilListening();
  return phone;
}
