import { SECOND } from '@farhail/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRemoteUsers } from './remoteUsers';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a user who leaves one of two servers stays online', () => {
  const remoteUsers = createRemoteUsers();
  remoteUsers.setServerUsers('east', ['ana']);
  remoteUsers.setServerUsers('west', ['ana']);
  remoteUsers.setServerUsers('east', []);
  expect(remoteUsers.hasUser('ana')).toBe(true);
});

test('the users of a crashed server go offline', () => {
  const remoteUsers = createRemoteUsers();
  remoteUsers.setServerUsers('east', ['ana']);
  vi.advanceTimersByTime(30 * SECOND);
  expect(remoteUsers.hasUser('ana')).toBe(false);
});

test('each announcement restarts the expiry', () => {
  const remoteUsers = createRemoteUsers();
  remoteUsers.setServerUsers('east', ['ana']);
  vi.advanceTimersByTime(20 * SECOND);
  remoteUsers.setServerUsers('east', ['ana']);
  vi.advanceTimersByTime(20 * SECOND);
  expect(remoteUsers.hasUser('ana')).toBe(true);
});
