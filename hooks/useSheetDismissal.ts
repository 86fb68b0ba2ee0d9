import { useConfirmation } from "@/hooks/useConfirmation";
import { DISCARD_PROMPT } from "@/hooks/useDiscardPrompt";

/** Returns `dismissSheet`, which prompts before it discards input. */
export function useSheetDismissal(
  hasUnsavedInput: boolean,
  onClose: () => void,
): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  return async function dismissSheet() {
    if (!hasUnsavedInput || (await requestConfirmation(DISCARD_PROMPT)))
      onClose();
  };
}
