import { createClient, createServerTransport, systemClock, type Device } from '@farhail/core';
import { Paths } from 'expo-file-system';
import { createMicrophone } from './audio/microphone';
import { createPlayer } from './audio/player';
import { createAudioSession } from './audio/session';
import { createBackgroundAudio } from './audio/backgroundAudio';
import { crypto } from './crypto';
import { createFileStore } from './files';
import { secrets, storage } from './keyValue';
import { lifecycle } from './lifecycle';
import { locator } from './location';
import { createMediaTools } from './media';
import { createPushGateway } from './push';
import { streetMapFor } from './streetMap';
import { system } from './system';
import type { Services } from './types';
import { upload } from './upload';

/** Creates the native adapters. None plays audio or requests a permission until it is used. */
export function phoneDevice(): Device {
  const audioSession = createAudioSession();
  return {
    clock: systemClock,
    logger: console,
    random: Math.random,
    crypto,
    lifecycle,
    secrets,
    storage,
    documents: createFileStore(Paths.document),
    cache: createFileStore(Paths.cache),
    upload,
    microphone: createMicrophone(audioSession),
    player: createPlayer(audioSession),
    backgroundAudio: createBackgroundAudio(audioSession),
    push: createPushGateway(),
    locator,
  };
}

/** The entry point starts the client. */
export function phoneServices(serverUrl: string, device = phoneDevice()): Services {
  return {
    client: createClient(device, createServerTransport(serverUrl)),
    StreetMap: streetMapFor(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    media: createMediaTools(device.microphone),
    system,
  };
}
