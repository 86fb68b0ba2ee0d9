import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "@/lib/device/adapters";
import {
  BOARD_STATE_KEYS,
  computeBoard,
  type Board,
} from "@/lib/dispatch/board";
import type { OfflineState } from "@/lib/store/types";

const REFRESH_INTERVAL_MS = 15_000;
export const BOARD_THROTTLE_MS = 500;

/**
 * Calls `listener` with the board now, and again as records change and time passes. A board
 * reads every record, so changes that follow another within `BOARD_THROTTLE_MS`, such as
 * the pages of a first sync, are computed together.
 */
export function subscribeToBoard(
  store: StoreApi<OfflineState>,
  listener: (board: Board) => void,
  agentId?: string,
): Unsubscribe {
  let computedState = store.getState();
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function updateBoard(): void {
    computedState = store.getState();
    listener(
      computeBoard(
        computedState,
        Date.now() + computedState.serverClockOffsetMs,
        agentId,
      ),
    );
  }

  function updateOutdatedBoard(): void {
    const state = store.getState();
    const isOutdated = BOARD_STATE_KEYS.some(
      (key) => state[key] !== computedState[key],
    );
    if (!isOutdated || throttleTimer !== undefined) return;
    updateBoard();
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined;
      updateOutdatedBoard();
    }, BOARD_THROTTLE_MS);
  }

  updateBoard();
  const refreshTimer = setInterval(updateBoard, REFRESH_INTERVAL_MS);
  const unsubscribe = store.subscribe(updateOutdatedBoard);
  return () => {
    clearInterval(refreshTimer);
    clearTimeout(throttleTimer);
    unsubscribe();
  };
}
