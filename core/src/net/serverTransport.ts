import type { ApiErrorBody } from '@farhail/protocol';
import { create, isAxiosError } from 'axios';
import { io } from 'socket.io-client';
import { clipFrameParser } from './clipFrameParser';
import { getUnauthorizedReason } from './responses';
import { NetworkError, type Transport } from './transport';

const createAuthHeader = (token: string) => ({ Authorization: `Bearer ${token}` });

export function createServerTransport(serverUrl: string): Transport {
  const baseURL = serverUrl.replace(/\/+$/, '');
  const http = create({ baseURL, allowAbsoluteUrls: false, maxRedirects: 0, validateStatus: null });

  return {
    resolveUrl: (url) => baseURL + url,

    request: ({ method, path, timeoutMs, token, query, body, binary, signal }) =>
      http
        .request<unknown>({
          method,
          url: path,
          params: query,
          data: body,
          signal,
          // On a phone this timeout is native, so it also fires while JavaScript timers are frozen.
          timeout: timeoutMs,
          headers: token ? createAuthHeader(token) : {},
          responseType: binary ? 'arraybuffer' : 'json',
        })
        .catch((error: unknown) => {
          throw isAxiosError(error) ? new NetworkError() : error;
        }),

    openSocket(token, { onEvent, onPing, onClose }) {
      const socket = io(baseURL, {
        transports: ['websocket'],
        forceNew: true,
        // Socket.IO's own retries run on timers that a locked phone freezes.
        reconnection: false,
        extraHeaders: createAuthHeader(token),
        // Browsers cannot set a header on a WebSocket.
        auth: { token, clipFrames: true },
        parser: clipFrameParser,
      });
      socket.onAny(onEvent);
      socket.io.on('ping', onPing);
      socket.on('disconnect', () => onClose('lost'));
      socket.on('connect_error', (error: Error & { data?: ApiErrorBody }) =>
        onClose(error.data?.code === 'unauthorized' ? getUnauthorizedReason(error.data) : 'lost'),
      );
      return {
        emit: (name: string, ...args: unknown[]) => void socket.emit(name, ...args),
        disconnect() {
          socket.io.off('ping', onPing);
          socket.offAny().off().disconnect();
        },
      };
    },
  };
}
