import { SECOND } from '@farhail/protocol';

export const ONLINE_USERS_INTERVAL_MS = 10 * SECOND;
// Tolerates one lost announcement.
const ANNOUNCEMENT_TTL_MS = 2.5 * ONLINE_USERS_INTERVAL_MS;

export type RemoteUsers = ReturnType<typeof createRemoteUsers>;

/** The users connected to other servers, from each server's latest announcement. */
export function createRemoteUsers() {
  const announcements = new Map<string, { userIds: Set<string>; expiryTimer: NodeJS.Timeout }>();

  return {
    setServerUsers(serverId: string, userIds: string[]) {
      clearTimeout(announcements.get(serverId)?.expiryTimer);
      const expiryTimer = setTimeout(() => announcements.delete(serverId), ANNOUNCEMENT_TTL_MS);
      announcements.set(serverId, { userIds: new Set(userIds), expiryTimer: expiryTimer.unref() });
    },

    hasUser: (userId: string) =>
      [...announcements.values()].some(({ userIds }) => userIds.has(userId)),
  };
}
