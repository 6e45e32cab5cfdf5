import { ApiError } from '@farhail/protocol';
import type { LogContext, LogLevel } from '../device';

const MAX_ENTRY_LENGTH = 1500;
const MAX_STACK_FRAMES = 6;
const REDACTED = '[redacted]';

/** Context keys whose string values are ids or enum members. Any other string may be user content. */
const SAFE_KEY_PATTERN = /Id$|^(name|kind|reason|phase|status|event|eventName)$/;

/** URLs, signed media paths, email addresses, tokens, and the input that a parser quotes. */
const SENSITIVE_PATTERNS = [/\w+:\/\/\S+/g, /\/media\/\S+/g, /\S+@\S+/g, /[\w-]{40,}/g, /".*"/gs];

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text);
}

function formatErrorSummary(error: Error): string {
  // An `ApiError`'s message is user text, and can name a person or a group.
  return `${error.name}: ${error instanceof ApiError ? error.code : redactText(error.message)}`;
}

function formatError(error: Error): string {
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  const cause = error.cause instanceof Error ? [`cause ${formatErrorSummary(error.cause)}`] : [];
  const stack = frames.slice(0, MAX_STACK_FRAMES).map(redactText);
  return [formatErrorSummary(error), ...cause, ...stack].join(' ');
}

function formatValue(key: string, value: unknown): string {
  if (value instanceof Error) return formatError(value);
  if (typeof value === 'number' || typeof value === 'boolean' || value === null)
    return String(value);
  return typeof value === 'string' && SAFE_KEY_PATTERN.test(key) ? redactText(value) : REDACTED;
}

/** Returns one line that is safe to share: `context` loses all content, tokens and URLs. */
export function formatLogEntry(level: LogLevel, message: string, context: LogContext = {}): string {
  // `error` is the longest value, so it goes last, where truncation costs only stack frames.
  const { error, ...otherValues } = context;
  const fields = Object.entries({ ...otherValues, error })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${formatValue(key, value)}`);
  const line = [level.toUpperCase(), message, ...fields].join(' ');
  return line.replace(/\s+/g, ' ').slice(0, MAX_ENTRY_LENGTH);
}
