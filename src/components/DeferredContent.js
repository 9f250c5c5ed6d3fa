import { useDeferredValue } from 'react';

/** Mounts `children` in a second, interruptible render. For content below the first screenful. */
export function DeferredContent({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
