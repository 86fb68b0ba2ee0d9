import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { LotWorkUnavailableState } from "@/components/lots/LotWorkUnavailableState";
import { InventoryForm } from "@/components/property/InventoryForm";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { canRecordLotWork, findLotTowId } from "@/lib/rules/lotState";

export function InventoryScreen({ assignment }: AssignmentProps): ReactNode {
  const user = useCurrentUser();
  if (canRecordLotWork(user, assignment))
    return <InventoryForm assignment={assignment} />;
  return (
    <Screen title="Inventory">
      <LotWorkUnavailableState hasVehicle={findLotTowId(assignment) !== null} />
    </Screen>
  );
}
