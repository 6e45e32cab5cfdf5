import type { Message, ServerEvents } from '@farhail/protocol';
import type { Server, Socket } from 'socket.io';
import type { Recipients } from '../domain/recipients';
import type { Caller } from '../domain/sessions';

/** What servers say to each other. It travels as JSON, so a clip is base64. */
interface PeerEvents {
  deliver: (message: Message, audience: Recipients, clip: string | null) => void;
  whichAreConnected: (sessionIds: string[], answer: (connected: string[]) => void) => void;
  onlineUsers: (serverId: string, userIds: string[]) => void;
  recover: () => void;
}

/** Nothing that a phone sends is trusted to match the protocol's types. */
type Unchecked = Record<string, (...args: unknown[]) => void>;

export type Io = Server<Unchecked, ServerEvents, PeerEvents, Caller>;
export type ClientSocket = Socket<Unchecked, ServerEvents, PeerEvents, Caller>;
