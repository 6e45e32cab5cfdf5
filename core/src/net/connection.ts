import {
  Refusal,
  SECOND,
  SOCKET,
  type ClientEvents,
  type Outcome,
  type ServerEvents,
} from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';
import { backoffMs } from '../time/backoff';
import type { Scheduler } from '../time/scheduler';
import type { Credentials } from './api';
import { Unreachable, type Line, type Transport } from './transport';

const DIAL_TIMEOUT_MS = 15 * SECOND;

/** `connecting` is a first try that has not failed yet, so it needs no warning. */
export type Link = 'connecting' | 'online' | 'offline';

export type Connection = ReturnType<typeof createConnection>;

type Question = Exclude<keyof ClientEvents, 'send'>;

interface Parts {
  device: Device;
  transport: Transport;
  scheduler: Scheduler;
  credentials: Credentials;
}

/** Keeps one socket to the server: dials, notices a dead link, and dials again with backoff. */
export function createConnection({ device, transport, scheduler, credentials }: Parts) {
  const state = createStore<{ link: Link }>(() => ({ link: 'connecting' }));
  const events = createNanoEvents<ServerEvents>();
  const unanswered = new Set<(error: Error) => void>();
  const silence = scheduler.alarm(lose);
  const retry = scheduler.alarm(dial);
  let line: Line | null = null;
  let lifetime = new AbortController();
  let failures = 0;
  let closed = false;

  const isOnline = () => state.getState().link === 'online';
  const isOffline = () => state.getState().link === 'offline';

  function noteSignOfLife() {
    // This comes first: a socket that was silent for too long, by a suspension or by a clock that
    // jumped ahead, is given up, and the next one brings the server's time.
    scheduler.tick();
    if (line) silence.set(SOCKET.silenceLimitMs);
  }

  function dial() {
    retry.clear();
    silence.set(DIAL_TIMEOUT_MS);
    line = transport.dial(credentials.token, {
      onPing: noteSignOfLife,
      onClose: (reason) => (reason === 'refused' ? credentials.onRefused() : lose()),
      onEvent(name, ...args) {
        noteSignOfLife();
        if (line) events.emit(name, ...args);
      },
    });
  }

  function hangUp(link: Exclude<Link, 'online'>) {
    silence.clear();
    retry.clear();
    line?.hangUp();
    line = null;
    lifetime.abort();
    lifetime = new AbortController();
    unanswered.forEach((fail) => fail(new Unreachable()));
    state.setState({ link });
  }

  function lose() {
    hangUp('offline');
    retry.set(backoffMs(++failures, device.random()));
  }

  function redial() {
    if (closed) return;
    hangUp(isOffline() ? 'offline' : 'connecting');
    failures = 0;
    dial();
  }

  /** Waits for an answer that can only come over the present socket. */
  function whileOnline<Answer>(
    start: (resolve: (answer: Answer) => void, reject: (error: Error) => void) => void,
  ) {
    let fail: (error: Error) => void;
    return new Promise<Answer>((resolve, reject) => {
      fail = reject;
      if (!isOnline()) throw new Unreachable();
      unanswered.add(fail);
      start(resolve, reject);
    }).finally(() => unanswered.delete(fail));
  }

  const emit: Line['emit'] = (name, ...args) => {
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
        const outcome: Outcome = ({ error }) => (error ? reject(Refusal.from(error)) : resolve());
        emit<Question>(name, ...([payload, outcome] as Parameters<ClientEvents[Question]>));
      }),

    /** Aborts when the present socket ends, so that requests do not hang on a dead network. */
    signal: () => lifetime.signal,

    /** Dials now, unless a socket is open or is a first try. Any other try may be into a tunnel. */
    connect() {
      if (!line || isOffline()) redial();
    },

    /** A socket rarely survives a change of network, and only dialling anew finds out quickly. */
    redial,

    close() {
      closed = true;
      hangUp('offline');
    },
  };
}
