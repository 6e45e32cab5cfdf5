import type { Clock } from '@farhail/core';
import type { SeededRandom } from './seededRandom';
import { createAccountOperations } from './serverAccounts';
import { createGroupOperations } from './serverGroups';
import { createMessageOperations } from './serverMessages';
import { createServerState } from './serverState';
import { createServerViews } from './serverViews';

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** The in-memory server's state and operations. It has groups only, and validates only membership. */
export function createMemoryServer(clock: Clock, random: SeededRandom) {
  const state = createServerState(clock, random);
  const views = createServerViews(state);
  return {
    ...state,
    ...views,
    ...createAccountOperations(state),
    ...createGroupOperations(state, views),
    ...createMessageOperations(state, views),
  };
}
