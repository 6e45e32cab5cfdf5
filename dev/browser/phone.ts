import './app.css';
import { createClient, createServerTransport, type Device } from '@farhail/core';
import type { Services } from '@farhail/mobile/services/types';
import { createStore } from 'zustand/vanilla';
import { commonDeviceAdapters } from '../commonDeviceAdapters';
import { browserSpeech, createBrowserTonePlayer } from './audio/cues';
import { createBrowserMicrophone } from './audio/microphone';
import { createBrowserPlayer } from './audio/player';
import { createSpeaker } from './audio/speaker';
import { createBrowserHostProps, suppressClickAfterMapDrag } from './input';
import { createBrowserLifecycle } from './lifecycle';
import { createBrowserLinks } from './links';
import { createLocalPush } from './localPush';
import { createBrowserLocationProvider } from './locator';
import { createBrowserLogger } from './logger';
import { createBrowserMediaTools } from './media';
import { createBrowserKeyValueStore, openBrowserFiles } from './stores';
import { browserUpload } from './upload';

export type BrowserPhone = Awaited<ReturnType<typeof openBrowserPhone>>;

/** A browser tab standing in for a phone: the app's services, and the system around them. */
export async function openBrowserPhone(name: string, serverUrl: string) {
  const speaker = createSpeaker();
  const push = createLocalPush(`${name}:${crypto.randomUUID()}`, speaker.chime);
  const { screen, lifecycle } = createBrowserLifecycle();
  const { subscribeToLinks, openLink } = createBrowserLinks();
  const shareSheet = createStore<{ text: string | null }>(() => ({ text: null }));
  const [documents, cache] = await Promise.all([
    openBrowserFiles(`${name}/documents`),
    openBrowserFiles(`${name}/cache`),
  ]);

  const storage = createBrowserKeyValueStore(`${name}/storage`);
  const logger = createBrowserLogger(storage);

  const device: Device = {
    ...commonDeviceAdapters,
    lifecycle,
    secrets: createBrowserKeyValueStore(`${name}/secrets`),
    storage,
    logger,
    documents,
    cache,
    upload: browserUpload,
    microphone: createBrowserMicrophone(speaker.context),
    player: createBrowserPlayer(speaker),
    playTone: createBrowserTonePlayer(speaker),
    speech: browserSpeech,
    push: push.gateway,
    locator: createBrowserLocationProvider(),
  };

  const services: Services = {
    client: createClient(device, createServerTransport(serverUrl)),
    logger,
    media: createBrowserMediaTools(device.microphone),
    hostProps: createBrowserHostProps(),
    system: {
      deviceName: 'Browser',
      openSettings: () => screen.setState({ showsSettings: true }),
      triggerHaptic: device.triggerHaptic,
      keepScreenAwake: device.keepScreenAwake,
      subscribeToLinks,
      copyText: (text) => navigator.clipboard.writeText(text),
      shareText: async (text) => shareSheet.setState({ text }),
    },
  };

  suppressClickAfterMapDrag();
  speaker.state.subscribe((now, before) => {
    const state = services.client.state.getState();
    if (before.isBlocked && !now.isBlocked && state.phase === 'signedIn')
      state.session.retryPendingWork();
  });

  return { services, serverUrl, speaker, push, screen, shareSheet, openLink, cache };
}
