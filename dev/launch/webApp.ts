import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import type { Addresses } from './addresses';
import { runExpo } from './expo';

const LOOK_EVERY_MS = 250;

/** Metro bundles on the first request, so making it here spares the browser a long blank page. */
async function buildPage(url: string) {
  let page: Response | null;
  while (!(page = await fetch(url).catch(() => null))) await sleep(LOOK_EVERY_MS);

  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!script) throw new Error(`Expo serves no app at ${url}.`);
  const bundle = await fetch(new URL(script, url));
  if (bundle.ok) return void (await bundle.arrayBuffer());
  const { message } = (await bundle.json()) as { message: string };
  throw new Error(`The app does not build: ${stripVTControlCharacters(message)}`);
}

/** Expo's dev server, which serves the app to browsers and phones and reloads it on each change. */
export function startWebApp({ isLoopback, webPort, serverUrl }: Addresses) {
  const expo = runExpo(['start', isLoopback ? '--localhost' : '--lan', '--port', `${webPort}`], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
  return { ...expo, build: () => buildPage(`http://127.0.0.1:${webPort}`) };
}
