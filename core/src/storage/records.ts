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
export function createRecordStore({ storage, clock }: Device, prefix: string) {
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

    const scheduleSave = (snapshot: () => Item[]) => void save(snapshot).catch(() => {});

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
      writes = nextWrite.catch(() => {
        cancelRewrite = clock.setTimer(REWRITE_AFTER_MS, () => scheduleSave(latest));
      });
      return nextWrite;
    }

    return {
      save,
      scheduleSave,
      async load(onInvalidRecord) {
        const [header, ...lines] = ((await storage.get(keyOf(name))) ?? '')
          .split('\n')
          .map(parseJson);
        if ((Header.safeParse(header).data?.format ?? 0) > STORAGE_FORMAT) {
          throw new Error(`A newer Farhail stored the ${name} list.`);
        }
        return lines.flatMap((line) => {
          const record = schema.safeParse(line);
          if (!record.success) onInvalidRecord?.();
          return record.success ? [record.data] : [];
        });
      },
    };
  }

  return {
    records,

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
