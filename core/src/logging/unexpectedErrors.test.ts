import { expect, test } from 'vitest';
import { createFakeLogger } from '../../../test/support/memory/logger';
import { NetworkError } from '../net/transport';
import { logUnexpectedError } from './unexpectedErrors';

function getLoggedLevels(error) {
  const entries = [];
  logUnexpectedError(createFakeLogger(entries), 'Request failed', error);
  return entries.map(({ level }) => level);
}

test('an unexpected error is logged as an error', () => {
  expect(getLoggedLevels(new TypeError())).toEqual(['error']);
});

test('a request error is not logged', () => {
  expect(getLoggedLevels(new NetworkError())).toEqual([]);
});

test('a request error with a cause is logged as a warning', () => {
  const error = Object.assign(new NetworkError(), { cause: new Error() });
  expect(getLoggedLevels(error)).toEqual(['warn']);
});
