import type { ConfirmationPrompt } from "@/context/OverlayContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { DISCARD_PROMPT } from "@/hooks/useDiscardPrompt";

/** Returns `dismissSheet`, which prompts before it discards input. */
export function useSheetDismissal(
  hasUnsavedInput: boolean,
  onClose: () => void,
  prompt: ConfirmationPrompt = DISCARD_PROMPT,
): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  return async function dismissSheet() {
    if (!hasUnsavedInput || (await requestConfirmation(prompt))) onClose();
  };
}
