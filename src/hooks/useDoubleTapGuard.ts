import { useCallback, useRef } from 'react';

import { useServices } from '../services/useServices';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that registers a tap and tells whether it repeats the previous one. */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = useServices();
  const lastTapTimeRef = useRef(-Infinity);
  return useCallback(() => {
    const now = clock.getTime();
    if (Math.abs(now - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return true;
    lastTapTimeRef.current = now;
    return false;
  }, [clock]);
}
