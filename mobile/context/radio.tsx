import type { Radio } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { refresh } from '../utils/refresh';

const RadioContext = createContext<Radio | null>(null);

// The radio's socket knows best whether the server is there, so its `welcome` is the only retry.
const createQueries = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: 30 * SECOND,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** One account's radio and server data. Key it by account, so that the next one starts empty. */
export function RadioProvider({ radio, children }: { radio: Radio; children: ReactNode }) {
  const [queries] = useState(createQueries);

  useEffect(() => radio.connection.on('welcome', () => void refresh(queries)), [radio, queries]);
  useEffect(() => radio.connection.on('resync', () => void refresh(queries)), [radio, queries]);
  // Screens let go of their queries after this clean-up, and each would start a timer.
  useEffect(() => () => queueMicrotask(() => queries.clear()), [queries]);

  return (
    <RadioContext value={radio}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </RadioContext>
  );
}

export function useRadio(): Radio {
  const radio = use(RadioContext);
  if (!radio) throw new Error('useRadio works only on signed-in screens.');
  return radio;
}
