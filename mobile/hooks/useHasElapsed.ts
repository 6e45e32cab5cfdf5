import { useEffect, useState } from 'react';
import { useClientSession } from '../context/clientSession';

/** Returns whether `delayMs` has passed since the component mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const { scheduler } = useClientSession();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => scheduler.runAfter(delayMs, () => setHasElapsed(true)), [scheduler, delayMs]);
  return hasElapsed;
}
