import throttle from "lodash/throttle";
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
 * Calls `listener` immediately, on each change and every `REFRESH_INTERVAL_MS`. Updates are
 * throttled, because `computeBoard` reads every record and a first sync has many pages.
 */
export function subscribeToBoard(
  store: StoreApi<OfflineState>,
  listener: (board: Board) => void,
  agentId?: string,
): Unsubscribe {
  function updateBoard(): void {
    const state = store.getState();
    listener(
      computeBoard(state, Date.now() + state.serverClockOffsetMs, agentId),
    );
  }

  updateBoard();
  const scheduleUpdate = throttle(updateBoard, BOARD_THROTTLE_MS);
  const refreshTimer = setInterval(updateBoard, REFRESH_INTERVAL_MS);
  const unsubscribe = store.subscribe((state, previousState) => {
    if (BOARD_STATE_KEYS.some((key) => state[key] !== previousState[key]))
      scheduleUpdate();
  });
  return () => {
    clearInterval(refreshTimer);
    scheduleUpdate.cancel();
    unsubscribe();
  };
}
