import type { Readable } from 'node:stream';

/** Bytes in memory, or a file on this machine that is too large for that. */
export type Content = Buffer | { path: string; size: number };

export const getContentSize = (content: Content) =>
  Buffer.isBuffer(content) ? content.length : content.size;

/** `start` and `end` are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Resolves once the file is durably stored. */
  put(key: string, content: Content): Promise<void>;
  /** Null if there is no such file. */
  size(key: string): Promise<number | null>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Resolves even if `key` does not exist. */
  remove(key: string): Promise<void>;
}
