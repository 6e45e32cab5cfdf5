import type { ServerEvents } from '@farhail/protocol';
import type { Io } from './io';

export const userRoom = (userId: string) => `user:${userId}`;
/** Those of a person's phones that have the app in view. */
export const watchingRoom = (userId: string) => `watching:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export interface Notifier {
  /** Reaches every phone of these people, on any server. Call it after the commit. */
  notify: <Name extends keyof ServerEvents>(
    userIds: readonly string[],
    name: Name,
    ...args: Parameters<ServerEvents[Name]>
  ) => void;
  /** Ends the sockets of one phone, or of a whole account, on any server. */
  hangUp: (whom: { sessionId: string } | { userId: string }) => void;
}

export const createNotifier = (io: Io): Notifier => ({
  notify(userIds, name, ...args) {
    // To Socket.IO, no rooms at all means everybody.
    if (userIds.length) io.to(userIds.map(userRoom)).emit(name, ...(args as never));
  },

  hangUp(whom) {
    const room = 'sessionId' in whom ? sessionRoom(whom.sessionId) : userRoom(whom.userId);
    // The second call reaches even this server's own sockets only by way of Redis.
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  },
});
