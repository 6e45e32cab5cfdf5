import { SECOND } from '@farhail/protocol';
import { z } from 'zod';
import type { Disposer, Device } from '../device';
import { parseJson } from './parseJson';

const STORAGE_FORMAT = 1;
const REWRITE_AFTER_MS = 5 * SECOND;
const Header = z.object({ format: z.int() });

export interface Records<Item> {
  /** Leaves out what cannot be read, and says so through `onDamage`. */
  load(onInvalidRecord?: () => void): Promise<Item[]>;
  /** Resolves once `snapshot`, or a later one, is stored. Saves made meanwhile share one write. */
  save(snapshot: () => Item[]): Promise<void>;
  /** Saves without waiting. A list that could not be written is tried again until it is. */
  scheduleSave(snapshot: () => Item[]): void;
}

export type RecordStore = ReturnType<typeof createRecordStore>;

/**
 * Named lists of records under one prefix. Each list is one atomic value: a line with the format
 * version, then a line of JSON per record, so that a damaged record costs no other.
 */
export function createRecordStore({ storage, clock, logger }: Device, prefix: string) {
  // One write at a time, so that lists reach the disk in the order they changed.
  let writes: Promise<unknown> = Promise.resolve();
  let closed = false;
  const keyOf = (name: string) => `${prefix}.${name}`;
  const names = new Set<string>();

  function records<Item>(name: string, schema: z.ZodType<Item>): Records<Item> {
    let latest: () => Item[];
    let nextWrite: Promise<void> | null = null;
    let cancelRewrite: Disposer | undefined;
    names.add(name);

    // `save` logs and retries a failed write.
    const scheduleSave = (snapshot: () => Item[]) => void Promise.allSettled([save(snapshot)]);

    function save(snapshot: () => Item[]): Promise<void> {
      if (closed) return Promise.reject(new Error('The account is signed out.'));
      latest = snapshot;
      if (nextWrite) return nextWrite;
      nextWrite = writes.then(() => {
        nextWrite = null;
        cancelRewrite?.();
        const lines = [{ format: STORAGE_FORMAT }, ...latest()].map((line) => JSON.stringify(line));
        return storage.set(keyOf(name), lines.join('\n'));
      });
      writes = nextWrite.catch((error: unknown) => {
        logger.error('Record list could not be written', { error, name });
        cancelRewrite = clock.setTimer(REWRITE_AFTER_MS, () => scheduleSave(latest));
      });
      return nextWrite;
    }

    return {
      save,
      scheduleSave,
      async load(onInvalidRecord) {
        const text = await storage.get(keyOf(name));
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
  function openCache<Item>(name: string, schema: z.ZodType<Item>): Records<Item> {
    const list = records(name, schema);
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
    records,
    openCache,

    /** Finishes the writes already asked for, and takes no more. */
    async close() {
      closed = true;
      await writes;
    },

    async erase({ keep }: { keep: string[] }) {
      const doomed = [...names].filter((name) => !keep.includes(name));
      await Promise.all(doomed.map((name) => storage.remove(keyOf(name))));
    },
  };
}
