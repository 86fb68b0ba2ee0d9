import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from "react";

/**
 * Mounts `children` after the screen's first frame. For the sections that a phone shows
 * only after scrolling, and never for a warning.
 */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
