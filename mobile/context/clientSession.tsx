import type { ClientSession } from '@farhail/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useErrorLogger } from '../hooks/useErrorLogger';
import { createQueryClient, subscribeToInvalidations } from '../utils/queries';
import { subscribeToReceipts } from '../utils/receiptQueries';

const ClientSessionContext = createContext<ClientSession | null>(null);

/** Provides one account's session and query cache. Key it by account, so that the next one starts empty. */
export function ClientSessionProvider({
  session,
  children,
}: {
  session: ClientSession;
  children: ReactNode;
}) {
  const logError = useErrorLogger();
  const [queries] = useState(() => createQueryClient((error) => logError('Query failed', error)));

  useEffect(() => subscribeToInvalidations(queries, session.connection), [session, queries]);
  useEffect(() => subscribeToReceipts(queries, session), [session, queries]);
  // Screens unsubscribe from their queries after this cleanup, and each would start a timer.
  useEffect(() => () => queueMicrotask(() => queries.clear()), [queries]);

  return (
    <ClientSessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ClientSessionContext>
  );
}

export function useClientSession(): ClientSession {
  const session = use(ClientSessionContext);
  if (!session) throw new Error('useClientSession needs a ClientSessionProvider');
  return session;
}
