import type { Message } from '@farhail/protocol';
import type { Device } from '../device';
import type { Connection } from '../net/connection';
import type { ClipSource } from './clipSource';
import type { Queue } from './queue';

interface Parts {
  device: Device;
  connection: Connection;
  queue: Queue;
  source: ClipSource;
}

/** Downloads waiting clips one by one in play order, so that they still play in the next tunnel. */
export function fetchAhead({ device, connection, queue, source }: Parts): void {
  // Null marks a clip that was tried in vain. Playback deals with it when its turn comes.
  let located = new WeakMap<Message, string | null>();
  let busy = false;

  const nextUntried = () => queue.state.getState().waiting.find((clip) => !located.has(clip));

  function prepareNext() {
    const [next] = queue.state.getState().waiting;
    const uri = next && located.get(next);
    if (uri) device.player.prepare?.(uri);
  }

  async function run() {
    prepareNext();
    if (busy) return;
    busy = true;
    for (let clip; (clip = nextUntried());) {
      located.set(clip, await source.locate(clip).catch(() => null));
      prepareNext();
    }
    busy = false;
  }

  queue.state.subscribe(() => void run());
  connection.on('welcome', () => {
    located = new WeakMap();
    void run();
  });
}
