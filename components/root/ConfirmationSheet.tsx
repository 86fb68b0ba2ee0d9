import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useOverlayStore } from "@/context/OverlayContext";

/** Shows the prompt of `useConfirmation`. */
export function ConfirmationSheet(): ReactNode {
  const store = useOverlayStore();
  const confirmation = useStore(store, (state) => state.confirmation);
  if (!confirmation) return null;

  function resolvePrompt(isConfirmed: boolean): void {
    store.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
  }

  return (
    <Sheet
      title={confirmation.title}
      onClose={() => resolvePrompt(false)}
      footer={
        <>
          <Button
            label={confirmation.cancelLabel ?? "Cancel"}
            variant="secondary"
            fill
            onPress={() => resolvePrompt(false)}
          />
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? "destructive" : "primary"}
            fill
            onPress={() => resolvePrompt(true)}
          />
        </>
      }
    >
      <Text color="secondaryText">{confirmation.message}</Text>
    </Sheet>
  );
}
