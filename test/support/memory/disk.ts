import type { Clock } from '@farhail/core';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  type MemoryDisk,
} from '../../../dev/headless/memoryStores';
import type { AppProcess } from './appProcess';

const WRITE_METHODS = ['set', 'write', 'copyFrom'];

/** Storage that persists across app launches. It can simulate latency and a full disk. */
export function createFakeDisk(clock: Clock) {
  const disk = {
    files: new Map() as MemoryDisk,
    values: new Map<string, string>(),
    secrets: new Map<string, string>(),
    isFull: false,
    /** The delay before an operation takes effect, and again before it resolves. */
    delayMs: () => 0,

    listFiles: (directory: string) =>
      [...disk.files.keys()].filter((uri) => uri.includes(`/${directory}/`)),
    clearCache: () => disk.listFiles('cache').forEach((uri) => disk.files.delete(uri)),

    attach(app: AppProcess) {
      function waitForDisk() {
        const ms = disk.delayMs();
        return app.deferUntilRunning(
          new Promise<void>((resolve) => (ms ? clock.setTimer(ms, resolve) : resolve())),
        );
      }

      function addLatency<Store extends object>(store: Store): Store {
        const operations = Object.entries(store).map(([name, runOperation]) => [
          name,
          async (...args: unknown[]) => {
            await waitForDisk();
            if (disk.isFull && WRITE_METHODS.includes(name))
              throw new Error('No space left on device.');
            const result = await runOperation(...args);
            await waitForDisk();
            return result;
          },
        ]);
        return { ...store, ...Object.fromEntries(operations.filter(([name]) => name !== 'uri')) };
      }

      return {
        secrets: addLatency(createMemoryKeyValueStore(disk.secrets)),
        storage: addLatency(createMemoryKeyValueStore(disk.values)),
        documents: addLatency(createMemoryFileStore(disk.files, 'documents')),
        cache: addLatency(createMemoryFileStore(disk.files, 'cache')),
      };
    },
  };
  return disk;
}
