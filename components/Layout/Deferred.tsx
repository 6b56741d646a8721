import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Renders `children` after the rest of the screen, in slices that do not block touches. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
