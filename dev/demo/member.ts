import {
  createClient,
  createServerTransport,
  type Player,
  type ClientSession,
} from '@farhail/core';
import { headlessDevice } from '../headless/device';
import { readFromDisk, type MemoryDisk } from '../headless/memoryStores';
import type { DemoLogin } from './people';
import { signInAs } from './signIn';

/** Signs a demo person in on a headless phone, which hands each clip to `hear` and is done with it. */
export async function signInMember(
  login: DemoLogin,
  serverUrl: string,
  hear: (bytes: Uint8Array, session: ClientSession) => void = () => {},
): Promise<ClientSession> {
  const disk: MemoryDisk = new Map();
  const player: Player = {
    play(uri, _fromMs, { onEnd }) {
      const ending = setTimeout(() => {
        hear(readFromDisk(disk, uri), session());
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
  const device = headlessDevice(disk, {
    player,
    microphone: {
      meterType: 'peak',
      permission: async () => 'denied',
      requestAccess: async () => 'denied',
      open: () => Promise.reject(new Error('Demo people have no microphone.')),
    },
  });
  const client = createClient(device, createServerTransport(serverUrl));

  function session() {
    const state = client.state.getState();
    if (state.phase !== 'signedIn') throw new Error(`The server signed ${login} out.`);
    return state.session;
  }

  await signInAs(login, client, serverUrl);
  await session().profile.acceptRules();
  return session();
}
