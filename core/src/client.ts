import { Account, type Session } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device } from './device';
import { createApi } from './net/api';
import type { Transport } from './net/transport';
import { openRadio, type Radio } from './radio';
import { createShelf } from './storage/records';

const TOKEN_KEY = 'farhail.token';

export type ClientState =
  | { phase: 'starting' }
  /** The phone's storage would not open. Nothing was overwritten, and `start` tries again. */
  | { phase: 'unreadable' }
  /** `wasRefused` when the server ended the session, and not the user. */
  | { phase: 'signedOut'; wasRefused: boolean }
  | { phase: 'signedIn'; radio: Radio };

export type Client = ReturnType<typeof createClient>;

type Farewell = 'refused' | 'signedOut' | 'deleted';

/** Who is signed in on this phone, and their radio. */
export function createClient(device: Device, transport: Transport) {
  const state = createStore<ClientState>(() => ({ phase: 'starting' }));
  const lastAccount = createShelf(device, 'farhail').records('account', Account);
  const anonymous = createApi(transport);
  let starting: Promise<void> | null = null;
  let endSession:
    ((farewell: Farewell, request: (radio: Radio) => Promise<void>) => Promise<void>) | null = null;

  async function enter({ token, user }: Session) {
    // Ending a session makes the server refuse its token, sometimes before the reply arrives.
    let farewell: Farewell = 'refused';
    let left: Promise<void> | null = null;
    const leaveOnce = () => (left ??= leave());
    const opening = openRadio(
      device,
      transport,
      { token, onRefused: () => void leaveOnce() },
      user,
    );

    async function leave() {
      const radio = await opening;
      await radio.close();
      // After a refusal the outbox and queue stay, for when the same person signs in again.
      const erased = farewell !== 'refused' && radio.erase({ keepSaved: farewell === 'signedOut' });
      await Promise.allSettled([
        device.secrets.remove(TOKEN_KEY),
        lastAccount.save(() => []),
        Promise.resolve(erased),
      ]);
      state.setState({ phase: 'signedOut', wasRefused: farewell === 'refused' }, true);
    }

    const radio = await opening;
    radio.profile.state.subscribe((account) => {
      if (!left) lastAccount.saveSoon(() => [account]);
    });
    endSession = async (intended, request) => {
      farewell = intended;
      await request(radio).catch((error: unknown) => {
        if (left) return;
        farewell = 'refused';
        throw error;
      });
      await leaveOnce();
    };
    state.setState({ phase: 'signedIn', radio }, true);
  }

  async function storedSession(): Promise<Session | null> {
    const token = await device.secrets.get(TOKEN_KEY);
    if (!token) return null;
    const [stored] = await lastAccount.load();
    const user =
      stored ??
      (await createApi(transport, { token, onRefused() {} })
        .account()
        .catch(() => null));
    return user && { token, user };
  }

  async function resume() {
    if (state.getState().phase === 'signedIn') return;
    state.setState({ phase: 'starting' }, true);
    try {
      const session = await storedSession();
      if (session) await enter(session);
      else state.setState({ phase: 'signedOut', wasRefused: false }, true);
    } catch {
      state.setState({ phase: 'unreadable' }, true);
    }
  }

  return {
    state,
    requestCode: anonymous.requestCode,

    /** Bears repeating, as when Android rebuilds the screen of an app that is still running. */
    start: () => (starting ??= resume().finally(() => (starting = null))),

    async signIn(email: string, code: string) {
      const session = await anonymous.signIn(email, code);
      // In this order, a crash never pairs one person's token with another's account.
      await device.secrets.remove(TOKEN_KEY);
      await lastAccount.save(() => [session.user]);
      await device.secrets.set(TOKEN_KEY, session.token);
      await enter(session);
    },

    /** Needs the server, since only it can end the token, its push tone and its location shares. */
    signOut: async () => endSession?.('signedOut', ({ api }) => api.signOut()),
    deleteAccount: async () => endSession?.('deleted', ({ api }) => api.deleteAccount()),
  };
}
