import { useEffect, useState } from "react";

const INPUT_DELAY_MS = 1_200;

/**
 * True for `INPUT_DELAY_MS` after mount. A warning that the network opens, at any moment,
 * disables its buttons with it, so that a tap meant for the screen below does not answer it.
 */
export function useInputDelay(): boolean {
  const [isDelayed, setIsDelayed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDelayed;
}
