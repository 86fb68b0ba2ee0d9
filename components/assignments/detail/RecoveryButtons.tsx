import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { TowButton } from "@/components/towing/TowButton";
import { TowRequestButton } from "@/components/towRequests/TowRequestButton";
import { Button } from "@/components/ui/Button";
import { useAssignmentConfirmation } from "@/hooks/confirmations/useAssignmentConfirmation";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { isVehicleReleased } from "@/lib/rules/custody";
import { canRequestTow } from "@/lib/rules/towRequests";

export function MarkRecoveredButton({
  assignment,
}: AssignmentProps): ReactNode {
  const router = useRouter();
  const confirmation = useAssignmentConfirmation(assignment);
  return (
    <Button
      label="Mark Recovered"
      variant={getActiveTowEvent(assignment) ? "primary" : "secondary"}
      fill
      disabled={
        confirmation.state.status === "rejected" ||
        isVehicleReleased(assignment)
      }
      onPress={() => router.push(`/assignments/${assignment.id}/recover`)}
    />
  );
}

interface RecoveryButtonsProps extends AssignmentProps {
  /** Rendered last. When set, the tow button uses the secondary variant. */
  primaryButton: ReactNode;
}

/** The bottom bar of an Open or Located assignment. */
export function RecoveryButtons({
  assignment,
  primaryButton,
}: RecoveryButtonsProps): ReactNode {
  const user = useCurrentUser();
  return (
    <>
      {canRequestTow(user, assignment) ? (
        <TowRequestButton assignment={assignment} />
      ) : (
        <MarkRecoveredButton assignment={assignment} />
      )}
      <TowButton
        assignment={assignment}
        variant={primaryButton ? "secondary" : "primary"}
      />
      {primaryButton}
    </>
  );
}
