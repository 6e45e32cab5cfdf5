import type { Message, ServerEvents } from '@farhail/protocol';
import type { Server, Socket } from 'socket.io';
import type { Recipients } from '../domain/recipients';
import type { Principal } from '../domain/sessions';

/** Server-to-server events. They are encoded as JSON, so `clip` is base64. */
interface PeerEvents {
  deliver: (message: Message, recipients: Recipients, clip: string | null) => void;
  whichAreConnected: (sessionIds: string[], acknowledge: (connected: string[]) => void) => void;
  onlineUsers: (serverId: string, userIds: string[]) => void;
  revokeMediaKeys: (mediaKeys: string[]) => void;
  recover: () => void;
}

/** Client payloads are `unknown` until a schema has validated them. */
type UnvalidatedEvents = Record<string, (...args: unknown[]) => void>;

export type Io = Server<UnvalidatedEvents, ServerEvents, PeerEvents, Principal>;
export type ClientSocket = Socket<UnvalidatedEvents, ServerEvents, PeerEvents, Principal>;
