import { MIB } from '@farhail/protocol';
import { pino, type Logger } from 'pino';

const MAX_BUFFERED_BYTES = 4 * MIB;

/**
 * Logs to standard output, and drops the lines that it cannot take. Pino's default destination
 * retries a failed write synchronously and forever, so a full disk would block the event loop.
 */
export function createStdoutLogger(): Logger {
  const { stdout, stderr } = process;
  stdout.once('error', (error: Error) => stderr.write(`Dropping log lines: ${error.message}\n`));
  // Without a listener, a write error would end the process. There is nowhere left to report it.
  for (const stream of [stdout, stderr]) stream.on('error', () => {});

  const destination = {
    write(line: string) {
      if (stdout.writableLength < MAX_BUFFERED_BYTES) stdout.write(line);
    },
  };
  return pino({}, destination);
}
