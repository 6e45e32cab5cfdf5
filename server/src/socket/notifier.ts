import type { MemberListChange, ServerEvents } from '@farhail/protocol';
import type { Principal } from '../domain/sessions';
import type { Io } from './io';

export const getUserRoom = (userId: string) => `user:${userId}`;
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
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
  /** Subscribes the socket of `principal`, on any server, to `members.changed` until it disconnects. */
  subscribeToMemberList: (principal: Principal, conversationId: string) => void;
  /** Emits `members.changed` to the subscribed sockets of `memberIds`. */
  notifyMemberListSubscribers: (memberIds: string[], change: MemberListChange) => void;
  /** Disconnects the sockets of one session, or of a whole account, on any server. */
  disconnectSockets: (target: { sessionId: string } | { userId: string }) => void;
}

export const createNotifier = (io: Io): Notifier => ({
  notify(userIds, name, ...args) {
    // Socket.IO treats an empty room list as a broadcast to all sockets.
    if (userIds.length) io.to(userIds.map(getUserRoom)).emit(name, ...(args as never));
  },

  subscribeToMemberList({ sessionId, userId }, conversationId) {
    const room = getMemberListRoom(conversationId, userId);
    // The second call reaches even this server's own sockets only through Redis.
    io.local.in(getSessionRoom(sessionId)).socketsJoin(room);
    io.in(getSessionRoom(sessionId)).socketsJoin(room);
  },

  notifyMemberListSubscribers(memberIds, change) {
    const rooms = memberIds.map((userId) => getMemberListRoom(change.conversationId, userId));
    if (rooms.length) io.to(rooms).emit('members.changed', change);
  },

  disconnectSockets(target) {
    const room =
      'sessionId' in target ? getSessionRoom(target.sessionId) : getUserRoom(target.userId);
    // The second call reaches even this server's own sockets only through Redis.
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  },
});
