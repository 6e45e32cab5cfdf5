import type { MemberListChange, ServerEvents } from '@farhail/protocol';
import type { Principal } from '../domain/sessions';
import type { Io } from './io';

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;
/** Per user, so that a former member is no longer addressed without having to leave the room. */
const getMemberListRoom = (conversationId: string, userId: string) =>
  `members:${conversationId}:${userId}`;

export interface Notifier {
  /** Emits to every socket of `userIds`, on any server. Call it after the commit. */
  notify: <Name extends keyof ServerEvents>(
    userIds: readonly string[],
    name: Name,
    ...args: Parameters<ServerEvents[Name]>
  ) => void;
  /** Subscribes the socket of `caller`, on any server, to `members.changed` until it disconnects. */
  subscribeToMemberList: (principal: Principal, conversationId: string) => void;
  /** Emits `members.changed` to the subscribed sockets of `memberIds`. */
  notifyMemberListSubscribers: (memberIds: string[], change: MemberListChange) => void;
  /** Disconnects the sockets of one session, or of a whole account, on any server. */
  disconnectSockets: (target: { sessionId: string } | { userId: string }) => void;
}

export const createNotifier = (io: Io): Notifier => ({
  notify(userIds, name, ...args) {
    // Socket.IO treats an empty room list as a broadcast to all sockets.
    if (userIds.length) io.to(userIds.map(userRoom)).emit(name, ...(args as never));
  },

  subscribeToMemberList({ sessionId, userId }, conversationId) {
    const room = getMemberListRoom(conversationId, userId);
    // The second call reaches even this server's own sockets only through Redis.
    io.local.in(sessionRoom(sessionId)).socketsJoin(room);
    io.in(sessionRoom(sessionId)).socketsJoin(room);
  },

  notifyMemberListSubscribers(memberIds, change) {
    const rooms = memberIds.map((userId) => getMemberListRoom(change.conversationId, userId));
    if (rooms.length) io.to(rooms).emit('members.changed', change);
  },

  disconnectSockets(target) {
    const room = 'sessionId' in target ? sessionRoom(target.sessionId) : userRoom(target.userId);
    // The second call reaches even this server's own sockets only through Redis.
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  },
});
