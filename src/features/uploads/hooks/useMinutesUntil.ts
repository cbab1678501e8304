import { useEffect, useState } from 'react';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/src/domain/units';
import { useServices } from '@/src/shared/hooks/useServices';

const UPDATE_INTERVAL_MS = 10 * MS_PER_SECOND;

/** Counts down to `time`, rounding up. It is 0 once that time has passed. */
export function useMinutesUntil(time: string): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(
    () => clock.setTimer(() => setNowMs(clock.getTimeMs()), UPDATE_INTERVAL_MS),
    [clock, nowMs],
  );

  return Math.max(0, Math.ceil((Date.parse(time) - nowMs) / MS_PER_MINUTE));
}
