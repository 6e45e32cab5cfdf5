import type { LogContext, Logger, LogLevel } from '@farhail/core';

export interface LogEntry {
  level: LogLevel;
  message: string;
  context?: LogContext;
}

/** Returns a logger that appends to `entries`. */
export function createFakeLogger(entries: LogEntry[] = []): Logger {
  const createMethod = (level: LogLevel) => (message: string, context?: LogContext) =>
    void entries.push({ level, message, context });
  return { error: createMethod('error'), warn: createMethod('warn'), info: createMethod('info') };
}
