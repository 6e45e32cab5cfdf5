import { SECOND } from '@farhail/protocol';
import { z } from 'zod';
import type { Disposer, Device } from '../device';
import { parseJson } from './parseJson';

const STORAGE_FORMAT = 1;
const WRITE_RETRY_DELAY_MS = 5 * SECOND;
const Header = z.object({ format: z.int() });

export interface RecordList<Item> {
  /** Skips each invalid record, and calls `onInvalidRecord` for it. */
  load(onInvalidRecord?: () => void): Promise<Item[]>;
  /** Resolves once this snapshot, or a later one, is stored. Queued saves share one write. */
  save(getSnapshot: () => Item[]): Promise<void>;
  /** Saves without waiting. A failed write is retried until it succeeds. */
  scheduleSave(getSnapshot: () => Item[]): void;
}

export type RecordStore = ReturnType<typeof createRecordStore>;

/**
 * Named lists of records under one prefix. Each list is one atomic value: a line with the format
 * version, then a line of JSON per record, so that a corrupt record affects no other.
 */
export function createRecordStore({ storage, clock, logger }: Device, prefix: string) {
  // One write at a time, so that lists reach the disk in the order they changed.
  let writeQueue: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  const getStorageKey = (name: string) => `${prefix}.${name}`;
  const listNames = new Set<string>();

  function openList<Item>(name: string, schema: z.ZodType<Item>): RecordList<Item> {
    let getLatestSnapshot: () => Item[];
    let nextWrite: Promise<void> | null = null;
    let cancelRetry: Disposer | undefined;
    listNames.add(name);

    // `save` logs and retries a failed write.
    const scheduleSave = (getSnapshot: () => Item[]) =>
      void Promise.allSettled([save(getSnapshot)]);

    function save(getSnapshot: () => Item[]): Promise<void> {
      if (isClosed) return Promise.reject(new Error(`List "${name}" cannot be saved after close.`));
      getLatestSnapshot = getSnapshot;
      if (nextWrite) return nextWrite;
      nextWrite = writeQueue.then(() => {
        nextWrite = null;
        cancelRetry?.();
        const lines = [{ format: STORAGE_FORMAT }, ...getLatestSnapshot()].map((line) =>
          JSON.stringify(line),
        );
        return storage.set(getStorageKey(name), lines.join('\n'));
      });
      writeQueue = nextWrite.catch((error: unknown) => {
        logger.error('Record list could not be written', { error, name });
        cancelRetry = clock.setTimer(WRITE_RETRY_DELAY_MS, () => scheduleSave(getLatestSnapshot));
      });
      return nextWrite;
    }

    return {
      save,
      scheduleSave,
      async load(onInvalidRecord) {
        const text = await storage.get(getStorageKey(name));
        if (!text) return [];
        const [firstLine, ...lines] = text.split('\n').map(parseJson);
        const header = Header.safeParse(firstLine).data;
        if (header && header.format > STORAGE_FORMAT) {
          throw new Error(`List "${name}" has unsupported storage format ${header.format}.`);
        }
        // A value with neither a header nor a line break is corrupt as a whole.
        if (!header && lines.length === 0) onInvalidRecord?.();
        return lines.flatMap((line) => {
          const record = schema.safeParse(line);
          if (!record.success) onInvalidRecord?.();
          return record.success ? [record.data] : [];
        });
      },
    };
  }

  /** Returns a list that the server can supply again. If it cannot be read, it loads as empty. */
  function openCache<Item>(name: string, schema: z.ZodType<Item>): RecordList<Item> {
    const list = openList(name, schema);
    return {
      ...list,
      load: (onInvalidRecord) =>
        list.load(onInvalidRecord).catch((error: unknown) => {
          logger.error('Cache list could not be read', { error, name });
          return [];
        }),
    };
  }

  return {
    openList,
    openCache,

    /** Resolves once every write that is queued now has been attempted. */
    waitForWrites: () => writeQueue,

    /** Waits for the queued writes, and rejects later saves. */
    async close() {
      isClosed = true;
      await writeQueue;
    },

    async erase({ keep }: { keep: string[] }) {
      const namesToDelete = [...listNames].filter((name) => !keep.includes(name));
      await Promise.all(namesToDelete.map((name) => storage.remove(getStorageKey(name))));
    },
  };
}
