import {
  ApiError,
  SECOND,
  SOCKET,
  type ClientEvents,
  type AckCallback,
  type ServerEvents,
} from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';
import { computeBackoffMs } from '../time/backoff';
import type { Scheduler } from '../time/scheduler';
import type { Credentials } from './api';
import { NetworkError, type SocketHandle, type Transport } from './transport';

const DIAL_TIMEOUT_MS = 15 * SECOND;

/** `connecting` is a first try that has not failed yet, so it needs no warning. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export type Connection = ReturnType<typeof createConnection>;

type Question = Exclude<keyof ClientEvents, 'send'>;

interface Dependencies {
  device: Device;
  transport: Transport;
  scheduler: Scheduler;
  credentials: Credentials;
}

/** Keeps one socket to the server: dials, notices a dead link, and dials again with backoff. */
export function createConnection({ device, transport, scheduler, credentials }: Dependencies) {
  const state = createStore<{ link: ConnectionStatus }>(() => ({ link: 'connecting' }));
  const events = createNanoEvents<ServerEvents>();
  const unanswered = new Set<(error: Error) => void>();
  const silence = scheduler.createTimer(lose);
  const retry = scheduler.createTimer(openSocket);
  let line: SocketHandle | null = null;
  let lifetime = new AbortController();
  let failures = 0;
  let closed = false;

  const isOnline = () => state.getState().link === 'online';
  const isOffline = () => state.getState().link === 'offline';

  function noteSignOfLife() {
    // This comes first: a socket that was silent for too long, by a suspension or by a clock that
    // jumped ahead, is given up, and the next one brings the server's time.
    scheduler.tick();
    if (line) silence.set(SOCKET.idleTimeoutMs);
  }

  function openSocket() {
    retry.clear();
    silence.set(DIAL_TIMEOUT_MS);
    line = transport.openSocket(credentials.token, {
      onPing: noteSignOfLife,
      onClose: (reason) => (reason === 'lost' ? lose() : credentials.onUnauthorized(reason)),
      onEvent(name, ...args) {
        noteSignOfLife();
        if (line) events.emit(name, ...args);
      },
    });
  }

  function disconnect(link: Exclude<ConnectionStatus, 'online'>) {
    silence.clear();
    retry.clear();
    line?.disconnect();
    line = null;
    lifetime.abort();
    lifetime = new AbortController();
    unanswered.forEach((fail) => fail(new NetworkError()));
    state.setState({ link });
  }

  function lose() {
    disconnect('offline');
    retry.set(computeBackoffMs(++failures, device.random()));
  }

  function reconnect() {
    if (closed) return;
    disconnect(isOffline() ? 'offline' : 'connecting');
    failures = 0;
    openSocket();
  }

  /** Waits for an answer that can only come over the present socket. */
  function whileOnline<Answer>(
    start: (resolve: (answer: Answer) => void, reject: (error: Error) => void) => void,
  ) {
    let fail: (error: Error) => void;
    return new Promise<Answer>((resolve, reject) => {
      fail = reject;
      if (!isOnline()) throw new NetworkError();
      unanswered.add(fail);
      start(resolve, reject);
    }).finally(() => unanswered.delete(fail));
  }

  const emit: SocketHandle['emit'] = (name, ...args) => {
    if (isOnline()) line?.emit(name, ...args);
  };

  events.on('welcome', ({ serverTime }) => {
    failures = 0;
    scheduler.setServerTime(serverTime);
    state.setState({ link: 'online' });
  });

  return {
    state,
    isOnline,
    whileOnline,
    on: <Name extends keyof ServerEvents>(name: Name, handler: ServerEvents[Name]) =>
      events.on(name, handler),
    /** Dropped while offline. */
    emit,

    ask: <Name extends Question>(name: Name, payload: Parameters<ClientEvents[Name]>[0]) =>
      whileOnline<void>((resolve, reject) => {
        const outcome: AckCallback = ({ error }) =>
          error ? reject(ApiError.from(error)) : resolve();
        emit<Question>(name, ...([payload, outcome] as Parameters<ClientEvents[Question]>));
      }),

    /** Aborts when the present socket ends, so that requests do not hang on a dead network. */
    signal: () => lifetime.signal,

    /** Dials now, unless a socket is open or is a first try. Any other try may be into a tunnel. */
    connect() {
      if (!line || isOffline()) reconnect();
    },

    /** A socket rarely survives a change of network, and only dialling anew finds out quickly. */
    reconnect,

    close() {
      closed = true;
      disconnect('offline');
    },
  };
}
