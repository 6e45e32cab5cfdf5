const OWN_PHONE_KEY = 'farhail.dev.phone';
// After a reload the last page lets go within moments. The original of a duplicated tab never does.
const HANDOVER_MS = 3000;

/** Takes a lock for the life of the page, and resolves with whether that worked. */
function holdLock(name: string, options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(name, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/**
 * Names the phone that this tab is: the one it was before a reload, or else the first of its family
 * that no open tab has. So two tabs share no state, and reopening a closed tab restarts its phone.
 */
export async function claimPhone(family: string): Promise<string> {
  const own = sessionStorage.getItem(OWN_PHONE_KEY);
  if (own && (await holdLock(own, { signal: AbortSignal.timeout(HANDOVER_MS) }))) return own;

  for (let number = 1; ; number++) {
    const name = `${family}-${number}`;
    if (!(await holdLock(name, { ifAvailable: true }))) continue;
    sessionStorage.setItem(OWN_PHONE_KEY, name);
    return name;
  }
}
