import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AuthorizationForm } from "@/components/releases/AuthorizationForm";
import { ReleaseUnavailableScreen } from "@/components/releases/ReleaseUnavailableScreen";
import { findLotPlacement } from "@/lib/rules/lotState";

export function AuthorizationScreen({
  assignment,
}: AssignmentProps): ReactNode {
  // Evaluated once, so that a pulled event does not replace a form with unsaved input.
  const [towId] = useState(() => findLotPlacement(assignment)?.event.tow_id);
  return towId ? (
    <AuthorizationForm assignment={assignment} towId={towId} />
  ) : (
    <ReleaseUnavailableScreen
      title="Authorization"
      state={assignment.handovers.length > 0 ? "handed_over" : "not_stored"}
    />
  );
}
