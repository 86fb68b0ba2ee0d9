import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { VinComparisonCard } from "@/components/vin/VinComparisonCard";
import { useLayout } from "@/hooks/useLayout";
import type { VinComparison } from "@/lib/towing/vinVerifications";

interface VinMismatchSheetProps {
  mismatch: VinComparison;
  onContinue(): void;
  onCheckAgain(): void;
  onClose(): void;
}

export function VinMismatchSheet({
  mismatch,
  onContinue,
  onCheckAgain,
  onClose,
}: VinMismatchSheetProps): ReactNode {
  const { hasLargeText } = useLayout();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet
      title="The VIN didn’t match"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Hook anyway"
            variant="destructiveSecondary"
            fill={hasLargeText}
            onPress={() => closeAndRun(onContinue)}
          />
          <Button
            label="Check again"
            fill
            onPress={() => closeAndRun(onCheckAgain)}
          />
        </>
      }
    >
      <Banner tone="danger" title="This may be the wrong vehicle." />
      <VinComparisonCard comparison={mismatch} />
    </Sheet>
  );
}
