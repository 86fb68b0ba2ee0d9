import type { ReactNode } from "react";

import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useGoBack } from "@/hooks/useGoBack";

/** Replaces a form that a link or an old draft opened. */
export function LotWorkUnavailableState({
  hasVehicle,
}: {
  hasVehicle: boolean;
}): ReactNode {
  const goBack = useGoBack();
  return (
    <ScrollContent>
      <EmptyState
        icon="business"
        title={hasVehicle ? "Not your recovery" : "Not in your custody"}
        message={
          hasVehicle
            ? "Whoever towed this vehicle, or a manager, checks it in and takes its inventory."
            : "This vehicle hasn’t been towed, or it has already left."
        }
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </ScrollContent>
  );
}
