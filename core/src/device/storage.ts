/** Keys use only letters, digits, dots and dashes. Each write is atomic. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Files under one root. Paths are relative to it, because iOS moves an app's folder on update. */
export interface FileStore {
  /** The address that players, images and uploads take. */
  uri(path: string): string;
  exists(path: string): Promise<boolean>;
  read(path: string): Promise<Uint8Array>;
  getSize(path: string): Promise<number>;
  /** Reads `length` bytes at `offset`, without loading the rest of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Makes missing folders, replaces an existing file, and never leaves half a file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `write`, from a picked or captured file that is too large to read into memory. */
  copyFrom(uri: string, path: string): Promise<void>;
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** A folder's files, oldest first. A missing folder is empty. */
  list(directory: string): Promise<{ name: string; size: number }[]>;
}

export interface Upload {
  uri: string;
  url: string;
  contentType: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Streams a file in one `PUT`. Resolves with any answer, and rejects when there is none. */
export type Uploader = (upload: Upload) => Promise<{ status: number; body: string }>;
