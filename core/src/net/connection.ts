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

const CONNECT_TIMEOUT_MS = 15 * SECOND;

/** `connecting` is a first attempt that has not failed yet, so it needs no warning. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export type Connection = ReturnType<typeof createConnection>;

type AckedEventName = Exclude<keyof ClientEvents, 'send'>;

interface Dependencies {
  device: Device;
  transport: Transport;
  scheduler: Scheduler;
  credentials: Credentials;
}

/** Keeps one socket to the server, and reconnects with backoff after a close or an idle timeout. */
export function createConnection({ device, transport, scheduler, credentials }: Dependencies) {
  const state = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  const events = createNanoEvents<ServerEvents>();
  const pendingRequests = new Set<(error: Error) => void>();
  const idleTimer = scheduler.createTimer(handleDisconnect);
  const reconnectTimer = scheduler.createTimer(openSocket);
  let socket: SocketHandle | null = null;
  let socketAbortController = new AbortController();
  let failureCount = 0;
  let isClosed = false;

  const isOnline = () => state.getState().status === 'online';
  const isOffline = () => state.getState().status === 'offline';

  function resetIdleTimer() {
    // Overdue timers run first: after a suspension or a clock jump, `idleTimer` closes the socket,
    // and the next `welcome` supplies the server's time.
    scheduler.tick();
    if (socket) idleTimer.set(SOCKET.idleTimeoutMs);
  }

  function openSocket() {
    reconnectTimer.clear();
    idleTimer.set(CONNECT_TIMEOUT_MS);
    // The server can send events before `welcome`. They are deferred until after it, since `emit`
    // would drop a reply to them, and `welcome` would overwrite them with older data.
    const deferredEvents: (() => void)[] = [];
    socket = transport.openSocket(credentials.token, {
      onPing: resetIdleTimer,
      onClose: (reason) =>
        reason === 'lost' ? handleDisconnect() : credentials.onUnauthorized(reason),
      onEvent(name, ...args) {
        resetIdleTimer();
        if (!socket) return;
        const dispatchEvent = () => events.emit(name, ...args);
        if (name !== 'welcome' && !isOnline()) return void deferredEvents.push(dispatchEvent);
        dispatchEvent();
        deferredEvents.splice(0).forEach((dispatchDeferredEvent) => dispatchDeferredEvent());
      },
    });
  }

  function disconnect(status: Exclude<ConnectionStatus, 'online'>) {
    idleTimer.clear();
    reconnectTimer.clear();
    socket?.disconnect();
    socket = null;
    socketAbortController.abort();
    socketAbortController = new AbortController();
    pendingRequests.forEach((rejectRequest) => rejectRequest(new NetworkError()));
    state.setState({ status });
  }

  function handleDisconnect() {
    disconnect('offline');
    reconnectTimer.set(computeBackoffMs(++failureCount, device.random()));
  }

  function reconnect() {
    if (isClosed) return;
    disconnect(isOffline() ? 'offline' : 'connecting');
    failureCount = 0;
    openSocket();
  }

  /** Runs `start` as a promise executor, and rejects with `NetworkError` if the socket closes. */
  function whileOnline<Result>(
    start: (resolve: (result: Result) => void, reject: (error: Error) => void) => void,
  ) {
    let rejectRequest: (error: Error) => void;
    return new Promise<Result>((resolve, reject) => {
      rejectRequest = reject;
      if (!isOnline()) throw new NetworkError();
      pendingRequests.add(rejectRequest);
      start(resolve, reject);
    }).finally(() => pendingRequests.delete(rejectRequest));
  }

  const emit: SocketHandle['emit'] = (name, ...args) => {
    if (isOnline()) socket?.emit(name, ...args);
  };

  events.on('welcome', ({ serverTime }) => {
    failureCount = 0;
    scheduler.setServerTime(serverTime);
    state.setState({ status: 'online' });
  });

  return {
    state,
    isOnline,
    whileOnline,
    on: <Name extends keyof ServerEvents>(name: Name, handler: ServerEvents[Name]) =>
      events.on(name, handler),
    /** Dropped while offline. */
    emit,

    emitWithAck: <Name extends AckedEventName>(
      name: Name,
      payload: Parameters<ClientEvents[Name]>[0],
    ) =>
      whileOnline<void>((resolve, reject) => {
        const onAck: AckCallback = ({ error }) =>
          error ? reject(ApiError.from(error)) : resolve();
        emit<AckedEventName>(
          name,
          ...([payload, onAck] as Parameters<ClientEvents[AckedEventName]>),
        );
      }),

    /** Aborts when the current socket closes, so that requests do not hang without a network. */
    getAbortSignal: () => socketAbortController.signal,

    /** Connects now, unless online or on the first attempt. A later attempt may be stalled. */
    connect() {
      if (!socket || isOffline()) reconnect();
    },

    /** Replaces the socket. After a network change this is faster than the idle timeout. */
    reconnect,

    close() {
      isClosed = true;
      disconnect('offline');
    },
  };
}
