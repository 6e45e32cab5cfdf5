import type { ClientEvents, ServerEvents } from '@farhail/protocol';

/** No response arrived. Unlike an `ApiError`, this says nothing about the request itself. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor() {
    super('Can’t reach Farhail. Check your connection and try again.');
  }
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  timeoutMs: number;
  token?: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** Returns the response body as bytes. */
  binary?: boolean;
  signal?: AbortSignal;
}

/** One socket connection. It never reconnects by itself. */
export interface SocketHandle {
  emit<Name extends keyof ClientEvents>(name: Name, ...args: Parameters<ClientEvents[Name]>): void;
  /** No handler is called after this. */
  disconnect(): void;
}

/** Why the server rejected the token. */
export type UnauthorizedReason = 'refused' | 'accountDeleted';

export interface SocketHandlers {
  onEvent<Name extends keyof ServerEvents>(
    name: Name,
    ...args: Parameters<ServerEvents[Name]>
  ): void;
  onPing(): void;
  onClose(reason: 'lost' | UnauthorizedReason): void;
}

/** HTTP and socket access to one server. */
export interface Transport {
  /** Resolves with any response, and rejects with `NetworkError` when there is none. */
  request(request: HttpRequest): Promise<{ status: number; data: unknown }>;
  openSocket(token: string, handlers: SocketHandlers): SocketHandle;
  /** Makes a URL from a response absolute. */
  resolveUrl(url: string): string;
}
