import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";

import { useConfirmation } from "@/hooks/useConfirmation";

export const DISCARD_PROMPT = {
  title: "Discard what you entered?",
  message: "It hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
} as const;

/**
 * Asks before the user leaves a screen with unsaved input, by button, gesture or
 * Android back. Returns `allowLeaving`, to call after a save.
 */
export function useDiscardPrompt(
  hasUnsavedInput: boolean,
  onDiscard?: () => Promise<void>,
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const canLeaveRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!canLeaveRef.current) {
      if (!(await requestConfirmation(DISCARD_PROMPT))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    canLeaveRef.current = true;
  }, []);
}
