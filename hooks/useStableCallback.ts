import { useCallback, useLayoutEffect, useRef } from "react";

/** An event handler for a memoized child. It keeps its identity, and calls the latest `callback`. */
export function useStableCallback<Values extends unknown[]>(
  callback: (...values: Values) => void,
): (...values: Values) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
}
