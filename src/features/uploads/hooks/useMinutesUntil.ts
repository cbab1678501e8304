import { useEffect, useState } from 'react';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/src/domain/units';
import { useServices } from '@/src/shared/hooks/useServices';

const UPDATE_INTERVAL_MS = 10 * MS_PER_SECOND;

/** Counts down to `time`, rounding up. It is 0 once that time has passed. */
export function useMinutesUntil(time: string): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    let cancelTimer = clock.setTimer(updateTime, UPDATE_INTERVAL_MS);
    function updateTime(): void {
      setNowMs(clock.getTimeMs());
      cancelTimer = clock.setTimer(updateTime, UPDATE_INTERVAL_MS);
    }
    return () => cancelTimer();
  }, [clock]);

  return Math.max(0, Math.ceil((Date.parse(time) - nowMs) / MS_PER_MINUTE));
}
