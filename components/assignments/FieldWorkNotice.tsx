import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RemovalNotice } from "@/components/assignments/RemovalNotice";
import { Banner } from "@/components/ui/Banner";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import { isFieldWorkAllowed, isRemoved } from "@/lib/rules/statusRules";

/** Shown on a screen that records evidence, when a hold, close or removal arrives while it is open. */
export function FieldWorkNotice({ assignment }: AssignmentProps): ReactNode {
  if (isFieldWorkAllowed(assignment)) return null;
  if (isRemoved(assignment)) return <RemovalNotice assignment={assignment} />;
  // Work in the lot goes on after the close.
  if (assignment.status === "Closed" && assignment.recovery) return null;
  return (
    <Banner
      tone="danger"
      icon="hand-left"
      title={`${STATUS_LABELS[assignment.status]}. Do not recover`}
      message="What you record here is still saved."
    />
  );
}
