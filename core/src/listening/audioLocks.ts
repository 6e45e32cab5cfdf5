import type { Disposer } from '../device';

/** Tracks what keeps clips from playing. Calls `onChange` whenever a lock is acquired or released. */
export function createAudioLocks(onChange: () => void) {
  const muteLocks = new Set<object>();
  const queueLocks = new Set<object>();
  let revokeAudioFocus: Disposer | null = null;

  function acquireLock(locks: Set<object>): Disposer {
    const lock = {};
    locks.add(lock);
    onChange();
    return () => {
      if (locks.delete(lock)) onChange();
    };
  }

  return {
    isMuted: () => muteLocks.size > 0,
    isQueueLocked: () => queueLocks.size > 0,
    isAudioFocusTaken: () => revokeAudioFocus !== null,
    revokeAudioFocus: () => revokeAudioFocus?.(),
    acquireQueueLock: () => acquireLock(queueLocks),

    acquireMuteLock(): Disposer {
      const releaseLock = acquireLock(muteLocks);
      revokeAudioFocus?.();
      return releaseLock;
    },

    acquireAudioFocus(onRevoked: () => void): Disposer {
      const releaseLock = acquireLock(queueLocks);
      revokeAudioFocus?.();
      const releaseAudioFocus = () => {
        if (revokeAudioFocus === revoke) revokeAudioFocus = null;
        releaseLock();
      };
      const revoke = () => {
        onRevoked();
        releaseAudioFocus();
      };
      revokeAudioFocus = revoke;
      onChange();
      return releaseAudioFocus;
    },
  };
}
