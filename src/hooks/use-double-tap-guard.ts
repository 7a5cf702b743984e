import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that is true when it was last called within a double tap. A write finishes
 * between the two taps, so the second one would act on whatever replaced the control.
 */
export function useDoubleTapGuard(): () => boolean {
  const lastTapMsRef = useRef(-Infinity);
  return () => {
    const nowMs = performance.now();
    if (nowMs - lastTapMsRef.current < DOUBLE_TAP_INTERVAL_MS) return true;
    lastTapMsRef.current = nowMs;
    return false;
  };
}
