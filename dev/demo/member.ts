import { createClient, createServerTransport, type Player, type Radio } from '@farhail/core';
import { headlessDevice } from '../headless/device';
import { readFromDisk, type MemoryDisk } from '../headless/memoryStores';
import type { DemoLogin } from './people';
import { signInAs } from './signIn';

/** Signs a demo person in on a headless phone, which hands each clip to `hear` and is done with it. */
export async function signInMember(
  login: DemoLogin,
  serverUrl: string,
  hear: (bytes: Uint8Array, radio: Radio) => void = () => {},
): Promise<Radio> {
  const disk: MemoryDisk = new Map();
  const player: Player = {
    play(uri, _fromMs, { onEnd }) {
      const ending = setTimeout(() => {
        hear(readFromDisk(disk, uri), radio());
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
      permission: async () => 'denied',
      askPermission: async () => 'denied',
      open: () => Promise.reject(new Error('Demo people have no microphone.')),
    },
  });
  const client = createClient(device, createServerTransport(serverUrl));

  function radio() {
    const state = client.state.getState();
    if (state.phase !== 'signedIn') throw new Error(`The server signed ${login} out.`);
    return state.radio;
  }

  await signInAs(login, client, serverUrl);
  return radio();
}
