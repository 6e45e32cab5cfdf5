import { Account, type Session } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device } from './device';
import { createApi } from './net/api';
import type { Transport } from './net/transport';
import { openClientSession, type ClientSession } from './clientSession';
import { createRecordStore } from './storage/records';

const TOKEN_KEY = 'farhail.token';

export type ClientState =
  | { phase: 'starting' }
  /** The phone's storage would not open. Nothing was overwritten, and `start` tries again. */
  | { phase: 'unreadable' }
  /** `wasRefused` when the server ended the session, and not the user. */
  | { phase: 'signedOut'; wasUnauthorized: boolean }
  | { phase: 'signedIn'; session: ClientSession };

export type Client = ReturnType<typeof createClient>;

type SessionEndReason = 'refused' | 'signedOut' | 'deleted';

/** Who is signed in on this phone, and their radio. */
export function createClient(device: Device, transport: Transport) {
  const state = createStore<ClientState>(() => ({ phase: 'starting' }));
  const lastAccount = createRecordStore(device, 'farhail').openCache('account', Account);
  const anonymous = createApi(transport);
  let starting: Promise<void> | null = null;
  let endSession:
    | ((
        endReason: SessionEndReason,
        request: (session: ClientSession) => Promise<void>,
      ) => Promise<void>)
    | null = null;

  async function startSession({ token, user }: Session) {
    // Ending a session makes the server refuse its token, sometimes before the reply arrives.
    let endReason: SessionEndReason = 'refused';
    let left: Promise<void> | null = null;
    const closeSessionOnce = () => (left ??= closeSession());
    const opening = openClientSession(
      device,
      transport,
      { token, onUnauthorized: () => void closeSessionOnce() },
      user,
    );

    async function closeSession() {
      const session = await opening;
      await session.close();
      // After a refusal the outbox and queue stay, for when the same person signs in again.
      const erased =
        endReason !== 'refused' && session.erase({ keepSaved: endReason === 'signedOut' });
      await Promise.allSettled([
        device.secrets.remove(TOKEN_KEY),
        lastAccount.save(() => []),
        Promise.resolve(erased),
      ]);
      state.setState({ phase: 'signedOut', wasUnauthorized: endReason === 'refused' }, true);
    }

    const session = await opening;
    session.profile.state.subscribe((account) => {
      if (!left) lastAccount.scheduleSave(() => [account]);
    });
    endSession = async (intended, request) => {
      endReason = intended;
      await request(session).catch((error: unknown) => {
        if (left) return;
        endReason = 'refused';
        throw error;
      });
      await closeSessionOnce();
    };
    state.setState({ phase: 'signedIn', session }, true);
  }

  async function storedSession(): Promise<Session | null> {
    const token = await device.secrets.get(TOKEN_KEY);
    if (!token) return null;
    const [stored] = await lastAccount.load();
    const user =
      stored ??
      (await createApi(transport, { token, onUnauthorized() {} })
        .account()
        .catch(() => null));
    return user && { token, user };
  }

  async function resume() {
    if (state.getState().phase === 'signedIn') return;
    state.setState({ phase: 'starting' }, true);
    try {
      const authSession = await storedSession();
      if (authSession) await startSession(authSession);
      else state.setState({ phase: 'signedOut', wasUnauthorized: false }, true);
    } catch {
      state.setState({ phase: 'unreadable' }, true);
    }
  }

  return {
    state,
    logger: device.logger,
    requestCode: anonymous.requestCode,

    /** Bears repeating, as when Android rebuilds the screen of an app that is still running. */
    start: () => (starting ??= resume().finally(() => (starting = null))),

    async signIn(email: string, code: string) {
      const authSession = await anonymous.signIn(email, code);
      // In this order, a crash never pairs one person's token with another's account.
      await device.secrets.remove(TOKEN_KEY);
      await lastAccount.save(() => [authSession.user]);
      await device.secrets.set(TOKEN_KEY, authSession.token);
      await startSession(authSession);
    },

    /** Needs the server, since only it can end the token, its push tone and its location shares. */
    signOut: async () => endSession?.('signedOut', ({ api }) => api.signOut()),
    deleteAccount: async () => endSession?.('deleted', ({ api }) => api.deleteAccount()),
  };
}
