import { useCallback } from "react";

import {
  useOverlayStore,
  type ConfirmationPrompt,
} from "@/context/OverlayContext";

/** Returns `requestConfirmation`, which resolves to whether the user confirmed. */
export function useConfirmation(): (
  prompt: ConfirmationPrompt,
) => Promise<boolean> {
  const store = useOverlayStore();
  return useCallback(
    (prompt) =>
      new Promise((resolve) => {
        store.getState().confirmation?.resolve(false);
        store.setState({ confirmation: { ...prompt, resolve } });
      }),
    [store],
  );
}
