import { SECOND_MS } from '@inkgrove/domain';
import { useEffect, useState } from 'react';

import { useSession } from './session/useSession';

/** Returns the server-adjusted time, and re-renders every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const { clock } = useSession();
  const [now, setNow] = useState(clock.getTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
