import { useEffect, useState } from 'react';
import { serverNow } from '../../libs/clock';

/** The server's time in epoch milliseconds, ticking. */
export default function useNow(everyMs = 1_000) {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  return now;
}
