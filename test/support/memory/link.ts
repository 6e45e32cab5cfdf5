import {
  NetworkError,
  type HttpRequest,
  type SocketHandle,
  type SocketHandlers,
  type Transport,
} from '@farhail/core';
import { SOCKET, type ApiError } from '@farhail/protocol';
import type { MemoryServer } from './server';
import { answerRequest, refusalReply } from './serverRoutes';
import { acceptSocket } from './serverSocket';

/** One phone's way to the in-memory server. Set its fields to make it slow or faulty. */
export function createMemoryLink(server: MemoryServer) {
  const { clock } = server;
  const connections = new Set<{ isDeaf: boolean; reset(): void }>();
  let condition: 'open' | 'cut' | 'silent' = 'open';

  /** Like TCP: in order each way, until it breaks. */
  function connect(onReset: () => void) {
    const close = () => connections.delete(connection);
    const connection = { isDeaf: condition !== 'open', reset: () => close() && onReset() };
    const direction = () => {
      let freeAt = 0;
      let lastDueAt = 0;
      return (deliver: () => void, size = 0) => {
        freeAt = Math.max(freeAt, clock.now()) + size / link.bytesPerMs;
        lastDueAt = Math.max(lastDueAt, freeAt + link.latencyMs());
        clock.setTimer(lastDueAt - clock.now(), () => {
          if (connections.has(connection) && !connection.isDeaf) deliver();
        });
      };
    };
    connections.add(connection);
    if (condition === 'cut') clock.setTimer(0, connection.reset);
    return { up: direction(), down: direction(), reset: connection.reset, close };
  }

  function exchange<Reply extends { status: number; data?: unknown }>(
    answer: () => Reply,
    { signal, timeoutMs, size }: { signal?: AbortSignal; timeoutMs?: number; size?: number },
  ) {
    return new Promise<Reply>((resolve, reject) => {
      const { up, down, reset, close } = connect(() => reject(new NetworkError()));
      const cancelTimeout = timeoutMs ? clock.setTimer(timeoutMs, reset) : null;
      signal?.addEventListener('abort', reset);
      if (signal?.aborted) reset();
      up(() => {
        const reply = answer();
        const arrive = () => {
          close();
          cancelTimeout?.();
          signal?.removeEventListener('abort', reset);
          resolve(reply);
        };
        down(arrive, reply.data instanceof Uint8Array ? reply.data.length : 0);
      }, size);
    });
  }

  function openSocket(token: string, handlers: SocketHandlers): SocketHandle {
    let listener: SocketHandlers | null = handlers;
    let accepted: ReturnType<typeof acceptSocket> | undefined;
    let stopPings = () => {};
    const { up, down, reset } = connect(() => {
      stopPings();
      accepted?.close();
      listener?.onClose('lost');
    });

    function pingLater() {
      stopPings = clock.setTimer(SOCKET.pingIntervalMs, () => {
        down(() => listener?.onPing());
        pingLater();
      });
    }

    function emit(name, payload) {
      const send = () => down(() => listener?.onEvent(name, payload), payload?.clip?.length);
      for (const delayMs of link.getEventDelaysMs(name, payload))
        if (delayMs) clock.setTimer(delayMs, send);
        else send();
    }

    link.dialledAt.push(clock.now());
    up(() => {
      const userId = server.tokens.get(token);
      if (!userId) return down(() => listener?.onClose('refused'));
      accepted = acceptSocket(server, { userId, emit });
      pingLater();
    });

    return {
      emit(name, payload, outcome) {
        const size = payload.bytes?.length ?? 0;
        link.emitted.push({ name, payload, at: clock.now() });
        link.mostUnconfirmed = Math.max(link.mostUnconfirmed, (link.unconfirmed += size));
        up(() => {
          const error = link.refuses(name, payload)?.toErrorBody();
          if (!error) accepted?.events[name]?.(payload);
          else if (name === 'send') emit('ack', { clientId: payload.clientId, error });
          if (!outcome) return;
          down(() => {
            link.unconfirmed -= size;
            if (listener) outcome({ error });
          });
        }, size);
      },
      disconnect() {
        listener = null;
        stopPings();
        // What is already on its way still arrives.
        up(reset);
        clock.setTimer(SOCKET.idleTimeoutMs, reset);
      },
    };
  }

  function request(call: HttpRequest) {
    const route = `${call.method} ${call.path}`;
    link.requests.push(route);
    return exchange(() => {
      const refusal = link.refuses(route, call.body);
      return refusal ? refusalReply(refusal) : answerRequest(server, call);
    }, call);
  }

  const link = {
    transport: { openSocket, request, resolve: (url) => url } satisfies Transport,
    /** One way. */
    latencyMs: () => 10,
    /** For each connection, each way. Only sound and files take room. */
    bytesPerMs: Infinity,
    /** A server event leaves once after each of these delays: none loses it, and two repeat it. */
    getEventDelaysMs: (_name: string, _payload): number[] => [0],
    /** Sees each client event or route, as in `POST /media`, when it arrives, and may refuse it. */
    refuses: (_name: string, _payload): ApiError | undefined => undefined,

    requests: [] as string[],
    emitted: [] as { name: string; payload; at: number }[],
    dialledAt: [] as number[],
    /** Bytes of pieces, now and at the most. */
    unconfirmed: 0,
    mostUnconfirmed: 0,

    put: (url: string, bytes: Uint8Array, signal: AbortSignal) =>
      exchange(
        () => {
          const [mediaKey] = url.split('/').at(-1)!.split('&');
          const earlierParts = server.media.get(mediaKey) ?? new Uint8Array();
          server.media.set(mediaKey, new Uint8Array(Buffer.concat([earlierParts, bytes])));
          return { status: 204, body: '' };
        },
        { signal, size: bytes.length },
      ),

    /** Ends every connection and refuses new ones, like airplane mode. */
    cut() {
      condition = 'cut';
      [...connections].forEach((connection) => connection.reset());
    },
    /** Drops all traffic and closes nothing, like a tunnel. Those connections never recover. */
    silence() {
      condition = 'silent';
      connections.forEach((connection) => (connection.isDeaf = true));
    },
    restore: () => void (condition = 'open'),
  };
  return link;
}
