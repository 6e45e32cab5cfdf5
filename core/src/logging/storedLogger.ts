import { MINUTE } from '@farhail/protocol';
import pLimit from 'p-limit';
import type { Device, LogContext, Logger, LogLevel } from '../device';
import { formatLogEntry } from './formatLogEntry';

const LOG_KEY = 'farhail.log';
export const MAX_LOG_LENGTH = 50_000;
// An entry is logged once per window, so that a retry loop cannot push out all others.
const DUPLICATE_WINDOW_MS = MINUTE;

export interface StoredLogger extends Logger {
  /** Waits for pending writes. Never rejects. */
  flush(): Promise<void>;
  /** Waits for pending writes, then returns the log: one entry per line, oldest first. */
  readLog(): Promise<string>;
}

/** Removes the oldest lines of `log` until it fits `MAX_LOG_LENGTH`. */
function truncateLog(log: string): string {
  if (log.length <= MAX_LOG_LENGTH) return log;
  return log.slice(log.indexOf('\n', log.length - MAX_LOG_LENGTH) + 1);
}

/** Returns a logger that keeps its newest entries in `storage`, across restarts. */
export function createStoredLogger({
  storage,
  clock,
}: Pick<Device, 'storage' | 'clock'>): StoredLogger {
  const storageQueue = pLimit(1);
  const entriesInWindow = new Set<string>();
  let windowIndex = 0;
  let unwrittenText = '';

  function appendEntry(level: LogLevel, message: string, context?: LogContext) {
    const now = clock.now();
    const currentWindowIndex = Math.floor(now / DUPLICATE_WINDOW_MS);
    if (currentWindowIndex !== windowIndex) entriesInWindow.clear();
    windowIndex = currentWindowIndex;

    const entry = formatLogEntry(level, message, context);
    if (entriesInWindow.has(entry)) return;
    entriesInWindow.add(entry);
    unwrittenText += `${new Date(now).toISOString()} ${entry}\n`;
  }

  async function writeEntries() {
    const text = unwrittenText;
    if (!text) return;
    unwrittenText = '';
    try {
      const storedText = (await storage.get(LOG_KEY)) ?? '';
      await storage.set(LOG_KEY, truncateLog(storedText + text));
    } catch (error) {
      // The entries stay in memory, and the next entry retries the write.
      unwrittenText = truncateLog(text + unwrittenText);
      appendEntry('error', 'Log could not be written', { error });
    }
  }

  const createMethod = (level: LogLevel) => (message: string, context?: LogContext) => {
    appendEntry(level, message, context);
    void storageQueue(writeEntries);
  };

  return {
    error: createMethod('error'),
    warn: createMethod('warn'),
    info: createMethod('info'),
    flush: () => storageQueue(writeEntries),
    readLog: () =>
      storageQueue(async () => truncateLog(((await storage.get(LOG_KEY)) ?? '') + unwrittenText)),
  };
}
