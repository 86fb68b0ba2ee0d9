import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { UndoCheckInButton } from "@/components/lots/UndoCheckInButton";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useCurrentUser } from "@/hooks/useOfflineState";
import {
  listTargetLots,
  type PlacementEventType,
} from "@/lib/lots/custodyEventForm";
import type { LotStatus } from "@/lib/lots/lotEntries";
import { canRecordLotWork } from "@/lib/rules/lotState";

/** The custody events that the user may record next. */
export function LotButtons({
  assignment,
  status,
}: AssignmentProps & { status: LotStatus }): ReactNode {
  const router = useRouter();
  const user = useCurrentUser();
  const lots = useStorageLots();

  function openForm(eventType: PlacementEventType): void {
    router.push(`/assignments/${assignment.id}/lot?event=${eventType}`);
  }

  if (status === "released" || !canRecordLotWork(user, assignment)) return null;
  if (status !== "stored")
    return (
      <Button
        label="Check in"
        icon="log-in"
        size="small"
        variant={status === "arriving" ? "primary" : "secondary"}
        onPress={() => openForm("check_in")}
      />
    );
  if (user.role !== "manager") return null;
  return (
    <Row gap={SPACING.small} wrap>
      <Button
        label="Move"
        icon="swap-horizontal"
        size="small"
        variant="secondary"
        fill
        onPress={() => openForm("move")}
      />
      {listTargetLots("transfer", assignment, lots).length > 0 && (
        <Button
          label="Transfer"
          icon="arrow-redo"
          size="small"
          variant="secondary"
          fill
          onPress={() => openForm("transfer")}
        />
      )}
      <UndoCheckInButton assignment={assignment} />
    </Row>
  );
}
