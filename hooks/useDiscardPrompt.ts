import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";

import type { ConfirmationPrompt } from "@/context/OverlayContext";
import { useConfirmation } from "@/hooks/useConfirmation";

export const DISCARD_PROMPT = {
  title: "Discard what you entered?",
  message: "It hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
} as const;

/**
 * Shows `prompt` before the user leaves the screen by button, gesture or Android
 * back. Returns `allowLeaving`, to call after a save.
 */
export function useLeavePrompt(
  isEnabled: boolean,
  prompt: ConfirmationPrompt,
  onLeave?: () => Promise<void>,
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const canLeaveRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (!canLeaveRef.current) {
      if (!(await requestConfirmation(prompt))) return;
      await onLeave?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    canLeaveRef.current = true;
  }, []);
}

export function useDiscardPrompt(
  hasUnsavedInput: boolean,
  onDiscard?: () => Promise<void>,
): () => void {
  return useLeavePrompt(hasUnsavedInput, DISCARD_PROMPT, onDiscard);
}
