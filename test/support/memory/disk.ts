import type { Clock } from '@farhail/core';
import { memoryFiles, memoryKeyValues, type MemoryDisk } from '../../../dev/headless/memoryStores';
import type { AppProcess } from './appProcess';

const WRITES = ['set', 'write', 'copyFrom'];

/** What a phone keeps between runs of the app. It can be slow, and it can be full. */
export function createFakeDisk(clock: Clock) {
  const disk = {
    files: new Map() as MemoryDisk,
    values: new Map<string, string>(),
    secrets: new Map<string, string>(),
    isFull: false,
    /** Passes before an operation takes effect, and again before the app learns that it has. */
    delayMs: () => 0,

    filesUnder: (directory: string) =>
      [...disk.files.keys()].filter((uri) => uri.includes(`/${directory}/`)),
    emptyCache: () => disk.filesUnder('cache').forEach((uri) => disk.files.delete(uri)),

    attach(app: AppProcess) {
      function pause() {
        const ms = disk.delayMs();
        return app.receive(new Promise<void>((go) => (ms ? clock.setTimer(ms, go) : go())));
      }

      function slowed<Store extends object>(store: Store): Store {
        const operations = Object.entries(store).map(([name, operate]) => [
          name,
          async (...args: unknown[]) => {
            await pause();
            if (disk.isFull && WRITES.includes(name)) throw new Error('No space left on device.');
            const result = await operate(...args);
            await pause();
            return result;
          },
        ]);
        return { ...store, ...Object.fromEntries(operations.filter(([name]) => name !== 'uri')) };
      }

      return {
        secrets: slowed(memoryKeyValues(disk.secrets)),
        storage: slowed(memoryKeyValues(disk.values)),
        documents: slowed(memoryFiles(disk.files, 'documents')),
        cache: slowed(memoryFiles(disk.files, 'cache')),
      };
    },
  };
  return disk;
}
