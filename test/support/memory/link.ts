import {
  NetworkError,
  type HttpRequest,
  type SocketHandle,
  type SocketHandlers,
  type Transport,
} from '@farhail/core';
import { SOCKET, type ApiError } from '@farhail/protocol';
import type { MemoryServer } from './server';
import { handleRequest, createErrorResponse } from './serverRoutes';
import { acceptSocket } from './serverSocket';
import { copyPayload, toResponseData } from './wireFormat';

/** One client's network link to the in-memory server. Set its fields to make it slow or faulty. */
export function createMemoryLink(server: MemoryServer) {
  const { clock } = server;
  const connections = new Set<{ dropsTraffic: boolean; reset(): void }>();
  let condition: 'open' | 'cut' | 'silent' = 'open';

  /** Opens a connection that, like TCP, delivers in order in each direction until it is reset. */
  function connect(onReset: () => void) {
    const close = () => connections.delete(connection);
    const connection = { dropsTraffic: condition !== 'open', reset: () => close() && onReset() };
    const createChannel = () => {
      let freeAt = 0;
      let lastDueAt = 0;
      return (deliver: () => void, size = 0) => {
        freeAt = Math.max(freeAt, clock.now()) + size / link.bytesPerMs;
        lastDueAt = Math.max(lastDueAt, freeAt + link.latencyMs());
        clock.setTimer(lastDueAt - clock.now(), () => {
          if (connections.has(connection) && !connection.dropsTraffic) deliver();
        });
      };
    };
    connections.add(connection);
    if (condition === 'cut') clock.setTimer(0, connection.reset);
    return { up: createChannel(), down: createChannel(), reset: connection.reset, close };
  }

  function simulateRequest<Reply extends { status: number; data?: unknown }>(
    createResponse: () => Reply,
    { signal, timeoutMs, size }: { signal?: AbortSignal; timeoutMs?: number; size?: number },
  ) {
    return new Promise<Reply>((resolve, reject) => {
      const { up, down, reset, close } = connect(() => reject(new NetworkError()));
      const cancelTimeout = timeoutMs ? clock.setTimer(timeoutMs, reset) : null;
      signal?.addEventListener('abort', reset);
      if (signal?.aborted) reset();
      up(() => {
        const reply = createResponse();
        const deliverResponse = () => {
          close();
          cancelTimeout?.();
          signal?.removeEventListener('abort', reset);
          resolve(reply);
        };
        down(deliverResponse, reply.data instanceof ArrayBuffer ? reply.data.byteLength : 0);
      }, size);
    });
  }

  function openSocket(token: string, handlers: SocketHandlers): SocketHandle {
    let listener: SocketHandlers | null = handlers;
    let serverSocket: ReturnType<typeof acceptSocket> | undefined;
    let stopPings = () => {};
    const { up, down, reset } = connect(() => {
      stopPings();
      serverSocket?.close();
      listener?.onClose('lost');
    });

    function schedulePing() {
      stopPings = clock.setTimer(SOCKET.pingIntervalMs, () => {
        down(() => listener?.onPing());
        schedulePing();
      });
    }

    function emit(name, payload) {
      const delaysMs = link.getEventDelaysMs(name, payload);
      const received = copyPayload(payload);
      const send = () => down(() => listener?.onEvent(name, received), payload?.clip?.length);
      for (const delayMs of delaysMs)
        if (delayMs) clock.setTimer(delayMs, send);
        else send();
    }

    link.connectAttemptTimes.push(clock.now());
    up(() => {
      const userId = server.tokens.get(token);
      if (!userId) return down(() => listener?.onClose('refused'));
      serverSocket = acceptSocket(server, { userId, emit });
      schedulePing();
    });

    return {
      emit(name, payload, onAck) {
        const size = payload.bytes?.length ?? 0;
        link.emitted.push({ name, payload, at: clock.now() });
        link.maxUnconfirmedBytes = Math.max(
          link.maxUnconfirmedBytes,
          (link.unconfirmedBytes += size),
        );
        const received = copyPayload(payload);
        up(() => {
          const apiError =
            link.getInjectedError(name, received) ?? serverSocket?.handleEvent(name, received);
          const error = apiError?.toErrorBody();
          if (error && name === 'send') emit('ack', { clientId: payload.clientId, error });
          if (!onAck) return;
          down(() => {
            link.unconfirmedBytes -= size;
            if (listener) onAck({ error });
          });
        }, size);
      },
      disconnect() {
        listener = null;
        stopPings();
        // Data in flight is still delivered.
        up(reset);
        clock.setTimer(SOCKET.idleTimeoutMs, reset);
      },
    };
  }

  function request(call: HttpRequest) {
    const route = `${call.method} ${call.path}`;
    link.requests.push(route);
    const body = copyPayload(call.body);
    return simulateRequest(() => {
      const apiError = link.getInjectedError(route, body);
      const { status, data } = apiError
        ? createErrorResponse(apiError)
        : handleRequest(server, { ...call, body });
      return { status, data: toResponseData(data, call.binary) };
    }, call);
  }

  const link = {
    transport: { openSocket, request, resolveUrl: (url) => url } satisfies Transport,
    /** The one-way latency. */
    latencyMs: () => 10,
    /** Per connection and direction. Only clips and files count. */
    bytesPerMs: Infinity,
    /** A server event is sent once after each delay: `[]` drops it, and two delays duplicate it. */
    getEventDelaysMs: (_name: string, _payload): number[] => [0],
    /** Called with each client event or route, such as `POST /media`. A returned error rejects it. */
    getInjectedError: (_name: string, _payload): ApiError | undefined => undefined,

    requests: [] as string[],
    emitted: [] as { name: string; payload; at: number }[],
    connectAttemptTimes: [] as number[],
    /** The current and the peak size of unacknowledged upload chunks. */
    unconfirmedBytes: 0,
    maxUnconfirmedBytes: 0,

    put: (url: string, bytes: Uint8Array, signal: AbortSignal) =>
      simulateRequest(
        () => {
          const [mediaKey] = url.split('/').at(-1)!.split('&');
          const earlierParts = server.media.get(mediaKey) ?? new Uint8Array();
          server.media.set(mediaKey, new Uint8Array(Buffer.concat([earlierParts, bytes])));
          return { status: 204, body: '' };
        },
        { signal, size: bytes.length },
      ),

    /** Ends every connection and rejects new ones, like airplane mode. */
    cut() {
      condition = 'cut';
      [...connections].forEach((connection) => connection.reset());
    },
    /** Drops all traffic and closes nothing. Those connections never recover. */
    silence() {
      condition = 'silent';
      connections.forEach((connection) => (connection.dropsTraffic = true));
    },
    restore: () => void (condition = 'open'),
  };
  return link;
}
