import { useEffect, useState } from "react";

/**
 * True for `delayMs` after mount. Use it to disable a control, so that it ignores a tap
 * meant for the view that it replaced.
 */
export function useInputDelay(delayMs: number): boolean {
  const [isDelayed, setIsDelayed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isDelayed;
}
