/** Values that explain an entry, such as `error`, ids and counts. Never message content. */
export type LogContext = Record<string, unknown>;

export type LogLevel = 'error' | 'warn' | 'info';

/** `message` is a constant string; variable values go in `context`. No method throws. */
export type Logger = Record<LogLevel, (message: string, context?: LogContext) => void>;
