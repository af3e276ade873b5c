import { useDeferredValue, type PropsWithChildren } from 'react';

/** For what starts out of view or is slow to draw: it is mounted just after the rest of the screen has painted. */
export function Later({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
