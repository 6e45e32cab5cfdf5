import type { ServerState } from './serverState';

/** The in-memory server's operations on accounts and blocks. */
export function createAccountOperations(state: ServerState) {
  const { accounts, blocks } = state;

  return {
    /** Returns the id of the user `displayName`, who signs in as `<name>@example.com` with any code. */
    getOrCreateUser(displayName: string): string {
      const known = [...accounts.values()].find((account) => account.displayName === displayName);
      if (known) return known.id;
      const id = state.createId();
      accounts.set(id, {
        id,
        displayName,
        email: `${displayName}@example.com`,
        avatarUrl: null,
        interestTags: [],
        userCode: 'ABCD2345',
        profileComplete: true,
        hasAcceptedRules: true,
        createdAt: state.getTimestamp(),
      });
      return id;
    },

    setBlocked(userId: string, blockedIds: string[]) {
      blocks.set(userId, blockedIds);
      state.createEmitter(userId)('blocks.changed', { blockedIds });
    },
  };
}
