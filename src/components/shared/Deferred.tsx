import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a later render, so that they never delay the rest of the frame. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
