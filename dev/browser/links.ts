import type { SystemTools } from '@farhail/mobile/services/types';
import { createNanoEvents } from 'nanoevents';

/** Stand-in for the system's link handling. The page's `?link=` is the link that launched the app. */
export function createBrowserLinks() {
  const launchUrl = new URLSearchParams(location.search).get('link');
  const emitter = createNanoEvents<{ url: (url: string) => void }>();

  const subscribeToLinks: SystemTools['subscribeToLinks'] = (listener) => {
    if (launchUrl) listener(launchUrl);
    return emitter.on('url', listener);
  };

  return { subscribeToLinks, openLink: (url: string) => emitter.emit('url', url) };
}
