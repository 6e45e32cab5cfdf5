/** Keys use only letters, digits, dots and dashes. Each write is atomic. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Files under one root. Paths are relative to it, because iOS moves an app's directory on update. */
export interface FileStore {
  /** Returns the absolute URI, for players, images and uploads. */
  uri(path: string): string;
  exists(path: string): Promise<boolean>;
  read(path: string): Promise<Uint8Array>;
  getSize(path: string): Promise<number>;
  /** Reads `length` bytes at `offset`, without loading the rest of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Writes atomically. Creates missing directories, and replaces an existing file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `write`, from a picked or captured file that is too large to read into memory. */
  copyFrom(uri: string, path: string): Promise<void>;
  /** Removes a file, or a directory recursively. Does nothing if `path` is missing. */
  remove(path: string): Promise<void>;
  /** Lists the files of `directory`, oldest first. A missing directory is empty. */
  list(directory: string): Promise<{ name: string; size: number }[]>;
}

export interface Upload {
  uri: string;
  url: string;
  contentType: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Streams a file in one `PUT`. Resolves with any response, and rejects when there is none. */
export type Uploader = (upload: Upload) => Promise<{ status: number; body: string }>;
