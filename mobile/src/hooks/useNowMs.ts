import { useEffect, useState } from 'react';

import { getNowMs, subscribeToClock } from '@/services/clock';

import { useIsScreenVisible } from './useIsScreenVisible';

const TICK_INTERVAL_MS = 5000;

/** The current time, updated while the screen is visible. */
export function useNowMs(): number {
  const isVisible = useIsScreenVisible();
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const updateNow = (): void => setNowMs(getNowMs());
    updateNow();
    const interval = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = subscribeToClock(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [isVisible]);

  return nowMs;
}
