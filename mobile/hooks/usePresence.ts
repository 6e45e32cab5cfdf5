import { isUserOnline } from '@farhail/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

/** Keeps the presence of `scope` current while the screen is focused. Null watches nothing. */
export function usePresenceSubscription(scope: string | null) {
  const { presence } = useClientSession();
  useFocusEffect(
    useCallback(() => (scope ? presence.watchScope(scope) : undefined), [presence, scope]),
  );
}

/** Undefined until the server has reported it, and while offline. */
export const useOnlineCount = (scope: string) =>
  useStore(useClientSession().presence.state, (scopes) => scopes[scope]?.onlineCount);

export const useIsOnline = (scope: string | null, userId: string) =>
  useStore(
    useClientSession().presence.state,
    (scopes) => scope !== null && isUserOnline(scopes[scope], userId),
  );
