import { createHash, randomUUID } from 'node:crypto';
import { ApiError, SOCKET, type Ack, type Message, type ApiErrorBody } from '@farhail/protocol';
import { io } from 'socket.io-client';

const EVENT_TIMEOUT_MS = 30_000;

/** A raw socket that records every event. Resolves after `welcome`, or rejects with an `ApiError`. */
export async function connectPhone(url: string, token?: string, options = {}) {
  const extraHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    extraHeaders,
    ...options,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const getReceivedEvents = (name: string) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload);

  function next(name: string, matches = (_payload) => true) {
    return new Promise((resolve, reject) => {
      function finishWait(settle, value) {
        clearTimeout(timer);
        socket.off(name, onEvent).off('disconnect', onEnd).off('connect_error', onEnd);
        settle(value);
      }
      const onEvent = (payload) => matches(payload) && finishWait(resolve, payload);
      const onEnd = (reason) =>
        finishWait(
          reject,
          reason.data
            ? ApiError.from(reason.data)
            : new Error(`No "${name}" event was received: ${reason}`),
        );
      const timer = setTimeout(onEnd, EVENT_TIMEOUT_MS, 'timeout');
      socket.on(name, onEvent).on('disconnect', onEnd).on('connect_error', onEnd);
    });
  }

  function trySend(request: object): Promise<Ack> {
    if (!socket.connected) return Promise.reject(new Error('The socket is closed.'));
    const labelled = { clientId: randomUUID(), ...request };
    const ack = next('ack', ({ clientId }) => clientId === labelled.clientId);
    socket.emit('send', labelled);
    return ack;
  }

  async function send(request: object): Promise<Message> {
    const ack = await trySend(request);
    if ('error' in ack) throw ApiError.from(ack.error);
    return ack.message;
  }

  const emitWithAck = (name: string, payload?: unknown): Promise<{ error?: ApiErrorBody }> =>
    socket.timeout(EVENT_TIMEOUT_MS).emitWithAck(name, payload);

  return {
    welcome: await next('welcome'),
    socket,
    events,
    /** Returns the payloads of all `name` events so far. */
    getReceivedEvents,
    /** Resolves with the next matching `name` event. */
    next,
    /** Resolves with the first matching `name` event, past or future. */
    async waitFor(name: string, matches = (_payload) => true) {
      const past = getReceivedEvents(name).filter(matches);
      return past.length ? past[0] : next(name, matches);
    },
    /** Emits an event and resolves with its outcome: `{}` or `{ error }`. */
    emitWithAck,
    /** A round trip: whatever the server had sent before it has arrived afterwards. */
    flushPendingEvents: () => emitWithAck('received', { messageId: randomUUID() }),
    /** Resolves with the `ack`. A `clientId` is generated unless given. */
    trySend,
    /** Resolves with the message, or rejects with an `ApiError`. */
    send,
    sendText: (conversationId: string, body: string) =>
      send({ conversationId, kind: 'text', body }),
    /** Emits a clip's chunks without waiting, and returns the fields that `send` needs for it. */
    emitChunks(mediaKey: string, clip: Uint8Array) {
      for (let offset = 0; offset < clip.length; offset += SOCKET.maxChunkBytes)
        socket.emit('piece', {
          mediaKey,
          offset,
          bytes: clip.subarray(offset, offset + SOCKET.maxChunkBytes),
        });
      return {
        kind: 'voice',
        mediaKey,
        size: clip.length,
        sha256: createHash('sha256').update(clip).digest('hex'),
      };
    },
    close: () => void socket.disconnect(),
  };
}
