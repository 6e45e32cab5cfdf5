import type { Radio } from '@farhail/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createQueries, followServer } from '../utils/queries';

const RadioContext = createContext<Radio | null>(null);

/** One account's radio and server data. Key it by account, so that the next one starts empty. */
export function RadioProvider({ radio, children }: { radio: Radio; children: ReactNode }) {
  const [queries] = useState(createQueries);

  useEffect(() => followServer(queries, radio.connection), [radio, queries]);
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
