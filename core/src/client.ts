import { Account, type Session } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device } from './device';
import { isRequestError } from './logging/unexpectedErrors';
import { createApi } from './net/api';
import type { Transport, UnauthorizedReason } from './net/transport';
import { openClientSession, type ClientSession } from './clientSession';
import { createRecordStore } from './storage/records';

const TOKEN_KEY = 'farhail.token';

export type ClientState =
  | { phase: 'starting' }
  /** Storage could not be read. Nothing was overwritten, and `start` retries. */
  | { phase: 'unreadable' }
  /** `endReason` is null if no session has ended since launch. */
  | { phase: 'signedOut'; endReason: SessionEndReason | null }
  | { phase: 'signedIn'; session: ClientSession };

export type Client = ReturnType<typeof createClient>;

export type SessionEndReason = UnauthorizedReason | 'signedOut';

/** Tracks the signed-in account and owns its `ClientSession`. */
export function createClient(device: Device, transport: Transport) {
  const state = createStore<ClientState>(() => ({ phase: 'starting' }));
  const accountCache = createRecordStore(device, 'farhail').openCache('account', Account);
  const anonymousApi = createApi(transport);
  let starting: Promise<void> | null = null;
  let endSession:
    | ((
        endReason: SessionEndReason,
        request: (session: ClientSession) => Promise<void>,
      ) => Promise<void>)
    | null = null;

  async function startSession({ token, user }: Session) {
    let isSigningOut = false;
    let closing: Promise<void> | null = null;
    const closeSessionOnce = (endReason: SessionEndReason) => (closing ??= closeSession(endReason));
    const opening = openClientSession(device, transport, { token, onUnauthorized }, user);

    function onUnauthorized(reason: UnauthorizedReason) {
      // Signing out makes the server reject the token, sometimes before the response arrives.
      void closeSessionOnce(isSigningOut && reason === 'refused' ? 'signedOut' : reason);
    }

    async function closeSession(endReason: SessionEndReason) {
      const logError = (error: unknown) =>
        device.logger.error('Session data could not be erased', { error, endReason });
      const session = await opening;
      await session.close();
      // After a plain 401 all data stays, for when the same user signs in again.
      if (endReason !== 'refused')
        await session.erase({ keepSaved: endReason === 'signedOut' }).catch(logError);
      // The token goes last, so that after a crash the server reports a deletion again.
      await device.secrets.remove(TOKEN_KEY).catch(logError);
      await accountCache.save(() => []).catch(logError);
      state.setState({ phase: 'signedOut', endReason }, true);
    }

    const session = await opening;
    session.profile.state.subscribe((account) => {
      if (!closing) accountCache.scheduleSave(() => [account]);
    });
    endSession = async (endReason, request) => {
      isSigningOut = endReason === 'signedOut';
      try {
        await request(session);
      } catch (error) {
        isSigningOut = false;
        // If `closing` is set, a 401 has already ended the session, with a reason of its own.
        if (!closing) throw error;
      }
      await closeSessionOnce(endReason);
    };
    state.setState({ phase: 'signedIn', session }, true);
  }

  async function loadStoredSession(): Promise<Session | null> {
    const token = await device.secrets.get(TOKEN_KEY);
    if (!token) return null;
    const [cachedUser] = await accountCache.load();
    if (cachedUser) return { token, user: cachedUser };
    try {
      return {
        token,
        user: await createApi(transport, { token, onUnauthorized() {} }).getAccount(),
      };
    } catch (error) {
      if (isRequestError(error)) return null;
      throw error;
    }
  }

  async function resumeSession() {
    if (state.getState().phase === 'signedIn') return;
    state.setState({ phase: 'starting' }, true);
    try {
      const authSession = await loadStoredSession();
      if (authSession) await startSession(authSession);
      else state.setState({ phase: 'signedOut', endReason: null }, true);
    } catch (error) {
      device.logger.error('Stored session could not be opened', { error });
      state.setState({ phase: 'unreadable' }, true);
    }
  }

  return {
    state,
    logger: device.logger,
    requestCode: anonymousApi.requestCode,

    /** Idempotent: Android can recreate the activity of an app that is still running. */
    start: () => (starting ??= resumeSession().finally(() => (starting = null))),

    async signIn(email: string, code: string, deviceName?: string) {
      const authSession = await anonymousApi.signIn(email, code, deviceName);
      // In this order, a crash never pairs one person's token with another's account.
      await device.secrets.remove(TOKEN_KEY);
      await accountCache.save(() => [authSession.user]);
      await device.secrets.set(TOKEN_KEY, authSession.token);
      await startSession(authSession);
    },

    /** Needs the server, since only it can revoke the token, its push token and its location shares. */
    signOut: async () => endSession?.('signedOut', ({ api }) => api.signOut()),
    deleteAccount: async () => endSession?.('accountDeleted', ({ api }) => api.deleteAccount()),
  };
}
