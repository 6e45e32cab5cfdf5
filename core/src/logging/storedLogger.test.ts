import { randomBytes } from 'node:crypto';
import { ApiError } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { createMemoryKeyValueStore } from '../../../dev/headless/memoryStores';
import { systemClock } from '../device';
import { createStoredLogger, MAX_LOG_LENGTH } from './storedLogger';

const createLogger = (storage = createMemoryKeyValueStore()) =>
  createStoredLogger({ storage, clock: { ...systemClock, now: () => 0 } });

test('an entry has its time, level, values, error and stack', async () => {
  const logger = createLogger();
  logger.error('Sync failed', { error: new TypeError('x is undefined'), attemptCount: 2 });
  expect(await logger.readLog()).toContain(
    '1970-01-01T00:00:00.000Z ERROR Sync failed attemptCount=2 error=TypeError: x is undefined at ',
  );
});

test('entries survive a restart, in order', async () => {
  const storage = createMemoryKeyValueStore();
  const firstLogger = createLogger(storage);
  firstLogger.info('First');
  await firstLogger.readLog();
  const secondLogger = createLogger(storage);
  secondLogger.warn('Second');
  expect(await secondLogger.readLog()).toMatch(/INFO First\n.*WARN Second\n$/);
});

test('a repeated entry is logged once a minute', async () => {
  let now = 0;
  const logger = createStoredLogger({
    storage: createMemoryKeyValueStore(),
    clock: { ...systemClock, now: () => now },
  });
  for (now of [0, 2000, 4000, 60_000]) logger.warn('Retry failed');
  expect((await logger.readLog()).match(/Retry failed/g)).toHaveLength(2);
});

test('a full log drops its oldest entries whole', async () => {
  const storage = createMemoryKeyValueStore();
  const logger = createLogger(storage);
  for (let index = 0; index < 5000; index++) logger.info('Entry', { index });
  expect(await logger.readLog()).toMatch(/^1970-.*index=4999\n$/s);
  expect((await storage.get('farhail.log')).length).toBeLessThanOrEqual(MAX_LOG_LENGTH);
});

test('an entry that could not be written is still readable', async () => {
  const storage = createMemoryKeyValueStore();
  vi.spyOn(storage, 'set').mockRejectedValue(new Error('No space left on device.'));
  const logger = createLogger(storage);
  logger.info('Entry');
  expect(await logger.readLog()).toContain('INFO Entry');
});

test.each([
  ['a string value', { body: 'SECRET' }],
  ['an object value', { message: { body: 'SECRET' } }],
  ['a thrown string', { error: 'SECRET' }],
  ['a token', { error: new Error(`Bearer SECRET${randomBytes(28).toString('base64url')}`) }],
  ['a signed URL', { error: new Error('GET https://farhail.example/file?sig=SECRET failed') }],
  ['a signed path', { error: new Error('Failed', { cause: new Error('/media/1?sig=SECRET') }) }],
  ['an email address', { error: new Error('No account for SECRET@example.com') }],
  ['quoted input', { error: new SyntaxError('"{"body":"SECRET"" is not valid JSON') }],
  ['the text of an API error', { error: new ApiError('conflict', 'SECRET is a member.') }],
])('the log omits %s', async (_, context) => {
  const logger = createLogger();
  logger.error('Failure', context);
  const log = await logger.readLog();
  expect(log).toContain('Failure');
  expect(log).not.toContain('SECRET');
});
