import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useSession } from "@/context/SessionContext";
import {
  BOARD_STATE_KEYS,
  computeBoard,
  type Board,
} from "@/lib/dispatch/board";

const REFRESH_INTERVAL_MS = 15_000;

/**
 * The figures of the company, or of one agent. Dispatch stays mounted under every other
 * screen, so they follow the store only during focus, and are null before the first.
 */
export function useBoard(agentId?: string): Board | null {
  const { store } = useSession();
  const [board, setBoard] = useState<Board | null>(null);

  useFocusEffect(
    useCallback(() => {
      function updateBoard(): void {
        const state = store.getState();
        setBoard(
          computeBoard(state, Date.now() + state.serverClockOffsetMs, agentId),
        );
      }

      updateBoard();
      const timer = setInterval(updateBoard, REFRESH_INTERVAL_MS);
      const unsubscribe = store.subscribe((state, previousState) => {
        if (BOARD_STATE_KEYS.some((key) => state[key] !== previousState[key]))
          updateBoard();
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [agentId, store]),
  );

  return board;
}
