const DEVICE_ID_KEY = 'farhail.dev.phone';

/** Acquires a lock for the lifetime of the page. Resolves with false if unavailable or aborted. */
function acquireLock(name: string, options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch((error: DOMException) =>
        error.name === 'AbortError' ? resolve(false) : reject(error),
      );
  });
}

/**
 * Waits for the lock of `deviceId`, or resolves with false once a running page reports it in use.
 * The page before a reload releases its lock, and the original of a duplicated tab replies.
 */
function reacquireLock(deviceId: string): Promise<boolean> {
  const channel = new BroadcastChannel(deviceId);
  const abortController = new AbortController();
  channel.onmessage = ({ data }) => data === 'inUse' && abortController.abort();
  channel.postMessage('query');
  return acquireLock(deviceId, { signal: abortController.signal }).finally(() => channel.close());
}

/** Reports `deviceId` as in use, to the pages that wait for it now and to any that query later. */
function broadcastInUse(deviceId: string): void {
  const channel = new BroadcastChannel(deviceId);
  channel.onmessage = ({ data }) => data === 'query' && channel.postMessage('inUse');
  channel.postMessage('inUse');
}

async function lockFirstFreeId(prefix: string): Promise<string> {
  for (let number = 1; ; number++) {
    const deviceId = `${prefix}-${number}`;
    if (await acquireLock(deviceId, { ifAvailable: true })) return deviceId;
  }
}

/**
 * Returns this tab's device id: the one it had before a reload, or else the first with `prefix` that
 * no open tab has. So two tabs share no state, and reopening a closed tab restarts its phone.
 */
export async function acquireDeviceId(prefix: string): Promise<string> {
  const storedId = sessionStorage.getItem(DEVICE_ID_KEY);
  const deviceId =
    storedId && (await reacquireLock(storedId)) ? storedId : await lockFirstFreeId(prefix);
  sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
  broadcastInUse(deviceId);
  return deviceId;
}
