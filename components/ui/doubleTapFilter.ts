import type { GestureResponderEvent } from "react-native";

import { SIZES } from "@/constants/theme";

export const DOUBLE_TAP_INTERVAL_MS = 600;

interface Tap {
  pageX: number;
  pageY: number;
  /** The time of the touch itself, which a slow render does not delay. */
  timeStamp: number;
  isRepeatable: boolean;
}

/** Shared by all controls, because the first tap often unmounts its own. */
let lastAcceptedTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    !(first.isRepeatable && second.isRepeatable) &&
    second.timeStamp - first.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
      SIZES.touchTarget
  );
}

/**
 * Returns false for the second half of a double tap, on whichever control it lands.
 * A press without a position, such as TalkBack's, is always accepted.
 */
export function acceptPress(
  event: GestureResponderEvent | undefined,
  isRepeatable: boolean,
): boolean {
  if (event?.nativeEvent.pageX === undefined) return true;
  const { pageX, pageY } = event.nativeEvent;
  const tap = { pageX, pageY, timeStamp: event.timeStamp, isRepeatable };
  if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}
