import {
  createClient,
  createServerTransport,
  createStoredLogger,
  systemClock,
  type Device,
  type StoredLogger,
} from '@farhail/core';
import { Paths } from 'expo-file-system';
import { createMicrophone } from './audio/microphone';
import { createPlayer } from './audio/player';
import { createAudioSession } from './audio/session';
import { createBackgroundAudio } from './audio/backgroundAudio';
import { createRingtone } from './audio/ringtone';
import { createSpeechSynthesizer } from './audio/speech';
import { createTonePlayer } from './audio/tones';
import { crypto } from './crypto';
import { createFileStore } from './files';
import { createHapticTrigger } from './haptics';
import { manageImageCache } from './imageCache';
import { createKeepScreenAwake } from './keepAwake';
import { secrets, storage } from './keyValue';
import { lifecycle } from './lifecycle';
import { createLocationProvider } from './location';
import { createMediaTools } from './media';
import { createPushGateway } from './push';
import { createStreetMap } from './streetMap';
import { createSystemTools } from './system';
import type { Services } from './types';
import { upload } from './upload';

/** Creates the native adapters. None plays audio or requests a permission until it is used. */
export function createNativeDevice(): Device & { logger: StoredLogger } {
  const logger = createStoredLogger({ storage, clock: systemClock });
  const audioSession = createAudioSession();
  return {
    clock: systemClock,
    logger,
    random: Math.random,
    crypto,
    lifecycle,
    secrets,
    storage,
    documents: createFileStore(Paths.document),
    cache: createFileStore(Paths.cache),
    upload,
    microphone: createMicrophone(audioSession, logger),
    player: createPlayer(audioSession, logger),
    playTone: createTonePlayer(audioSession, logger),
    speech: createSpeechSynthesizer(audioSession, logger),
    backgroundAudio: createBackgroundAudio(audioSession, logger),
    push: createPushGateway(createRingtone(audioSession), logger),
    locator: createLocationProvider(logger),
    triggerHaptic: createHapticTrigger(logger),
    keepScreenAwake: createKeepScreenAwake(logger),
  };
}

/** The entry point starts the client. */
export function createNativeServices(serverUrl: string, device = createNativeDevice()): Services {
  const client = createClient(device, createServerTransport(serverUrl));
  manageImageCache(client, device.logger);
  return {
    client,
    logger: device.logger,
    StreetMap: createStreetMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN, device.logger),
    media: createMediaTools(device.microphone),
    system: createSystemTools(device),
  };
}
