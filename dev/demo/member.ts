import {
  createClient,
  createServerTransport,
  type Player,
  type ClientSession,
} from '@farhail/core';
import { createHeadlessDevice } from '../headless/device';
import { readFromDisk, type MemoryDisk } from '../headless/memoryStores';
import type { DemoLogin } from './people';
import { signInAs } from './signIn';

/** Signs a demo person in on a headless phone, which passes each clip to `onClip` instead of playing it. */
export async function signInMember(
  login: DemoLogin,
  serverUrl: string,
  onClip: (bytes: Uint8Array, session: ClientSession) => void = () => {},
): Promise<ClientSession> {
  const disk: MemoryDisk = new Map();
  const player: Player = {
    play(uri, _fromMs, { onEnd }) {
      const ending = setTimeout(() => {
        onClip(readFromDisk(disk, uri), getSession());
        onEnd('finished');
      });
      return {
        stop() {
          clearTimeout(ending);
          return 0;
        },
      };
    },
  };
  const device = createHeadlessDevice(disk, {
    player,
    microphone: {
      meterType: 'peak',
      getPermission: async () => 'denied',
      requestAccess: async () => 'denied',
      open: () => Promise.reject(new Error('Demo people have no microphone.')),
    },
  });
  const client = createClient(device, createServerTransport(serverUrl));

  function getSession() {
    const state = client.state.getState();
    if (state.phase !== 'signedIn') throw new Error(`The server signed ${login} out.`);
    return state.session;
  }

  await signInAs(login, client, serverUrl);
  await getSession().profile.acceptRules();
  return getSession();
}
