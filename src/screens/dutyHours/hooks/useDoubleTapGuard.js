import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns a press handler that calls `onPress`, except for the second tap of a double tap. */
export function useDoubleTapGuard(onPress) {
  const lastPressTimeRef = useRef(0);

  return function handlePress() {
    const isDoubleTap = Date.now() - lastPressTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    lastPressTimeRef.current = Date.now();
    if (!isDoubleTap) onPress();
  };
}
