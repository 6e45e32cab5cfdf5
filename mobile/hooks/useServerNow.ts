import { SECOND } from '@farhail/protocol';
import { useEffect, useState } from 'react';
import { useClientSession } from '../context/clientSession';

const REFRESH_MS = 30 * SECOND;

/** The server's time, fresh enough for ages and day names. */
export function useServerNow(): number {
  const { scheduler, connection } = useClientSession();
  const [now, setNow] = useState(scheduler.serverNow);
  useEffect(() => {
    const refresh = () => setNow(scheduler.serverNow());
    const timer = setInterval(refresh, REFRESH_MS);
    const unsubscribe = connection.on('welcome', refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [scheduler, connection]);
  return now;
}
