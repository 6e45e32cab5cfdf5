import type { Clock } from '@farhail/core';
import { memoryFiles, memoryKeyValues, type MemoryDisk } from '../../../dev/headless/memoryStores';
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

    filesUnder: (directory: string) =>
      [...disk.files.keys()].filter((uri) => uri.includes(`/${directory}/`)),
    emptyCache: () => disk.filesUnder('cache').forEach((uri) => disk.files.delete(uri)),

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
        secrets: addLatency(memoryKeyValues(disk.secrets)),
        storage: addLatency(memoryKeyValues(disk.values)),
        documents: addLatency(memoryFiles(disk.files, 'documents')),
        cache: addLatency(memoryFiles(disk.files, 'cache')),
      };
    },
  };
  return disk;
}
