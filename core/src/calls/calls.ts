import { CALL_RING_MS, SECOND, type QuickCall } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import type { Device, Disposer } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import type { Settings } from '../settings';
import type { Scheduler } from '../time/scheduler';

// The server resends each ringing call after `welcome`. An omitted call has ended.
const RESEND_TIMEOUT_MS = 5 * SECOND;

export interface CallsState {
  /** Ringing for this user, oldest first. */
  incoming: QuickCall[];
  /** Placed from this phone. One that was declined or missed stays until `hangUp`. */
  outgoing: QuickCall | null;
}

interface Dependencies {
  device: Device;
  userId: string;
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  settings: Settings;
}

export type Calls = ReturnType<typeof createCalls>;

/** Quick calls. Answering one ends it, and selects its conversation on both clients. */
export function createCalls({
  device,
  userId,
  api,
  connection,
  scheduler,
  settings,
}: Dependencies) {
  const state = createStore<CallsState>(() => ({ incoming: [], outgoing: null }));
  const events = createNanoEvents<{ connected: (call: QuickCall) => void }>();
  const timeouts = new Map<string, Disposer>();
  // Responses and events arrive in any order, and an ended call must not ring again.
  const endedCalls = new Map<string, QuickCall>();
  let firstWelcomeTime: number | null = null;

  const isPlacedHere = ({ id }: QuickCall) => state.getState().outgoing?.id === id;
  const excludeIncoming = ({ id }: QuickCall) =>
    state.getState().incoming.filter((call) => call.id !== id);

  function scheduleTimeout(delayMs: number, call: QuickCall) {
    timeouts.get(call.id)?.();
    timeouts.set(
      call.id,
      scheduler.runAfter(delayMs, () => void handleTimeout(call)),
    );
  }

  async function handleTimeout(call: QuickCall) {
    if (!isPlacedHere(call)) return state.setState({ incoming: excludeIncoming(call) });
    // Cancelling an ended call has no effect, and the response has its final state.
    applyCallUpdate((await sendReply(call, 'cancel')) ?? { ...call, state: 'missed' });
  }

  /** Resolves with null if the request fails. The call then expires on the server. */
  const sendReply = ({ conversationId }: QuickCall, action: 'decline' | 'cancel') =>
    api.replyToCall(conversationId, { action }).catch((error: unknown) => {
      logUnexpectedError(device.logger, 'Call reply failed', error);
      return null;
    });

  function endCall(call: QuickCall) {
    endedCalls.set(call.id, call);
    timeouts.get(call.id)?.();
    timeouts.delete(call.id);
    state.setState({ incoming: excludeIncoming(call) });
  }

  function hangUp() {
    const { outgoing } = state.getState();
    state.setState({ outgoing: null });
    if (!outgoing || endedCalls.has(outgoing.id)) return;
    endCall({ ...outgoing, state: 'missed' });
    // After a failed cancel the call still rings, and a new call request returns it again.
    void sendReply(outgoing, 'cancel').then((reply) => reply ?? endedCalls.delete(outgoing.id));
  }

  function connectCall(call: QuickCall) {
    endCall(call);
    hangUp();
    settings.selectConversation(call.conversationId);
    events.emit('connected', call);
  }

  /** Returns whether this user placed `call` before the app started, so no `placeCall` here tracks it. */
  function wasPlacedBeforeLaunch({ caller, expiresAt }: QuickCall): boolean {
    if (caller.id !== userId || firstWelcomeTime === null) return false;
    return Date.parse(expiresAt) - CALL_RING_MS < firstWelcomeTime;
  }

  function applyCallUpdate(call: QuickCall) {
    if (call.state === 'ringing') {
      if (endedCalls.has(call.id)) return;
      scheduleTimeout(Date.parse(call.expiresAt) - scheduler.serverNow() + SECOND, call);
      const { incoming, outgoing } = state.getState();
      const isNewIncoming = call.caller.id !== userId && !incoming.some(({ id }) => id === call.id);
      if (isNewIncoming) state.setState({ incoming: [...incoming, call] });
      if (!outgoing && wasPlacedBeforeLaunch(call)) state.setState({ outgoing: call });
    } else if (call.state === 'answered' && isPlacedHere(call)) {
      connectCall(call);
    } else {
      endCall(call);
      if (isPlacedHere(call)) state.setState({ outgoing: call });
    }
  }

  connection.on('call', applyCallUpdate);
  connection.on('welcome', ({ serverTime }) => {
    firstWelcomeTime ??= Date.parse(serverTime);
    const { incoming, outgoing } = state.getState();
    for (const call of [...incoming, outgoing])
      if (call?.state === 'ringing') scheduleTimeout(RESEND_TIMEOUT_MS, call);
  });

  return {
    state,
    /** This phone placed or answered a call, and has selected its conversation. */
    onConnected: (handler: (call: QuickCall) => void): Disposer => events.on('connected', handler),
    hangUp,
    /** Dismisses a call on this phone only. For the caller it rings until it expires. */
    ignore: endCall,

    async placeCall(conversationId: string) {
      const call = await api.startQuickCall(conversationId);
      state.setState({ outgoing: call });
      applyCallUpdate(call.state === 'ringing' ? (endedCalls.get(call.id) ?? call) : call);
    },

    async answer(call: QuickCall) {
      try {
        connectCall(await api.replyToCall(call.conversationId, { action: 'answer' }));
      } catch (error) {
        if (isPermanentApiError(error)) endCall(call);
        throw error;
      }
    },

    decline(call: QuickCall) {
      endCall(call);
      void sendReply(call, 'decline');
    },
  };
}
