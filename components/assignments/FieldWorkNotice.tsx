import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import { isFieldWorkAllowed } from "@/lib/assignments/statusRules";

/** Shown on a screen that records evidence, when a hold or close arrives while it is open. */
export function FieldWorkNotice({ assignment }: AssignmentProps): ReactNode {
  if (isFieldWorkAllowed(assignment)) return null;
  return (
    <Banner
      tone="danger"
      icon="hand-left"
      title={`${STATUS_LABELS[assignment.status]}. Do not recover`}
      message="What you record here is still saved."
    />
  );
}
