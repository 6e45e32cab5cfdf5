import type { Account, AccountPatch } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device } from './device';
import { logUnexpectedError } from './logging/unexpectedErrors';
import type { Api } from './net/api';
import type { Connection } from './net/connection';
import type { PutFile } from './net/fileUpload';

interface Dependencies {
  device: Device;
  api: Api;
  connection: Connection;
  putFile: PutFile;
}

export interface ProfileChange extends Pick<AccountPatch, 'displayName' | 'interestTags'> {
  /** A new photo, or null to remove the current one. */
  avatar?: { uri: string; contentType: string } | null;
}

/** The signed-in user's own record, and this phone's push token on it. */
export function createProfile(
  { device, api, connection, putFile }: Dependencies,
  account: Account,
) {
  const state = createStore<Account>(() => account);
  let pendingPushToken: Promise<string | null> | null = null;
  let isPushTokenSent = false;

  async function registerForPush() {
    // The notification permission prompt waits until the user has a profile.
    if (isPushTokenSent || !state.getState().profileComplete) return;
    pendingPushToken ??= device.push.register().finally(() => (pendingPushToken = null));
    const token = await pendingPushToken;
    if (token) await api.patchAccount({ pushToken: token });
    isPushTokenSent = true;
  }

  function applyAccount(user: Account) {
    state.setState(user);
    // After a failure it is tried again on the next connect.
    registerForPush().catch((error: unknown) =>
      logUnexpectedError(device.logger, 'Push registration failed', error),
    );
  }

  connection.on('welcome', ({ user }) => applyAccount(user));
  connection.on('account', (user) => state.setState(user));

  return {
    state,

    async acceptRules() {
      state.setState(await api.patchAccount({ hasAcceptedRules: true }));
    },

    async save({ avatar, ...fields }: ProfileChange) {
      const avatarKey =
        avatar &&
        (await putFile('photo', {
          ...avatar,
          signal: connection.getAbortSignal(),
          onProgress() {},
        }));
      applyAccount(await api.patchAccount({ ...fields, avatarKey }));
    },
  };
}
