import { getPresenceKey } from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device, Disposer } from '../device';
import type { Connection } from '../net/connection';

export interface ScopePresence {
  onlineCount: number;
  onlineKeys: Set<string>;
}

export const isUserOnline = (presence: ScopePresence | undefined, userId: string): boolean =>
  presence?.onlineKeys.has(getPresenceKey(userId)) ?? false;

interface Dependencies {
  device: Device;
  connection: Connection;
}

/** Who is online, by scope. Only the most recently watched scope of a visible app is kept current. */
export function createPresence({ device, connection }: Dependencies) {
  const state = createStore<Record<string, ScopePresence | undefined>>(() => ({}));
  const watchers = new Set<{ scope: string }>();
  let subscribedScope: string | null = null;

  function updateSubscription() {
    const watchedScope = [...watchers].at(-1)?.scope ?? null;
    const scope = connection.isOnline() && device.lifecycle.isVisible() ? watchedScope : null;
    if (scope === subscribedScope) return;
    subscribedScope = scope;
    connection.emit('presence.watch', { scope });
  }

  function clearState() {
    state.setState({}, true);
  }

  function resubscribe() {
    subscribedScope = null;
    updateSubscription();
  }

  connection.on('presence', ({ scope, onlineCount, onlineKeys }) =>
    state.setState({ [scope]: { onlineCount, onlineKeys: new Set(onlineKeys.split(',')) } }),
  );
  connection.on('resync', resubscribe);
  connection.on('blocks.changed', resubscribe);
  connection.on('contacts.changed', resubscribe);
  connection.state.subscribe(() => {
    clearState();
    resubscribe();
  });

  return {
    state,

    /** `scope` is a conversation id or `CONTACTS_SCOPE`. */
    watchScope(scope: string): Disposer {
      const watcher = { scope };
      watchers.add(watcher);
      updateSubscription();
      return () => {
        watchers.delete(watcher);
        updateSubscription();
      };
    },

    stop: device.lifecycle.onVisibleChange((isVisible) => {
      if (!isVisible) clearState();
      updateSubscription();
    }),
  };
}
