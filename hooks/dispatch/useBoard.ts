import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useSession } from "@/context/SessionContext";
import type { Board } from "@/lib/dispatch/board";
import { subscribeToBoard } from "@/lib/dispatch/boardSubscription";

/**
 * The figures of the company, or of one agent. Dispatch stays mounted under every other
 * screen, so they follow the store only during focus, and are null before the first.
 */
export function useBoard(agentId?: string): Board | null {
  const { store } = useSession();
  const [board, setBoard] = useState<Board | null>(null);

  useFocusEffect(
    useCallback(
      () => subscribeToBoard(store, setBoard, agentId),
      [agentId, store],
    ),
  );

  return board;
}
