import { useEffect, useState } from "react";

/**
 * True for `delayMs` after mount. Disable a control with it, so that a tap aimed at
 * whatever it has just covered does not press it.
 */
export function useInputDelay(delayMs: number): boolean {
  const [isDelayed, setIsDelayed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isDelayed;
}
