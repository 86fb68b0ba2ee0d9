import type { ReactNode } from "react";

import { ProminentBanner } from "@/components/ui/ProminentBanner";
import { VinComparisonCard } from "@/components/vin/VinComparisonCard";
import { isVinMatch, type VinComparison } from "@/lib/towing/vinVerifications";

interface VinResultProps {
  comparison: VinComparison;
  assetDescription: string;
}

export function VinResult({
  comparison,
  assetDescription,
}: VinResultProps): ReactNode {
  return (
    <>
      {isVinMatch(comparison) ? (
        <ProminentBanner
          tone="success"
          icon="checkmark-circle"
          title="VIN matches"
          message={`This is the ${assetDescription} on the order.`}
        />
      ) : (
        <ProminentBanner
          tone="danger"
          icon="close-circle"
          title="VIN does not match"
          message="Do not take this vehicle. Read the VIN again, or call the office."
        />
      )}
      <VinComparisonCard comparison={comparison} />
    </>
  );
}
