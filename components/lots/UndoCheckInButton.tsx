import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Button } from "@/components/ui/Button";
import { useAdapters } from "@/context/AdaptersContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSaveOperations } from "@/hooks/useSave";
import type { CustodyEvent } from "@/lib/api/types";
import { buildCheckInReversal } from "@/lib/lots/custodyEventForm";
import { findLotPlacement } from "@/lib/rules/lotState";

/** Not after a transfer, which shows that the vehicle did reach a lot. */
export function UndoCheckInButton({ assignment }: AssignmentProps): ReactNode {
  const { generateId } = useAdapters();
  const requestConfirmation = useConfirmation();
  const saveOperations = useSaveOperations();
  const placementEvent = findLotPlacement(assignment)?.event;
  const isTransferred = assignment.custody_events.some(
    ({ event_type, tow_id }) =>
      event_type === "transfer" && tow_id === placementEvent?.tow_id,
  );

  async function undoCheckIn(event: CustodyEvent): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Undo this check-in?",
      message:
        "Use this if the wrong vehicle or lot was chosen. It shows as arriving again, and the history keeps both entries. To let it leave, use Hand over.",
      confirmLabel: "It isn’t in this lot",
      isDestructive: true,
    });
    if (isConfirmed)
      await saveOperations(
        [buildCheckInReversal(generateId(), event)],
        "Check-in undone",
      );
  }

  if (!placementEvent || isTransferred) return null;
  return (
    <Button
      label="Undo check-in"
      icon="arrow-undo"
      size="small"
      variant="secondary"
      fill
      onPress={() => undoCheckIn(placementEvent)}
    />
  );
}
