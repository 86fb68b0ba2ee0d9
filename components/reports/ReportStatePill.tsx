import type { ReactNode } from "react";

import { Pill } from "@/components/ui/Pill";
import type { ConditionReport } from "@/lib/api/types";
import { REPORT_STATE_LABELS } from "@/lib/evidence/reportLabels";

export function ReportStatePill({
  state,
}: Pick<ConditionReport, "state">): ReactNode {
  const label = REPORT_STATE_LABELS[state];
  return state === "submitted" ? (
    <Pill label={label} tone="success" icon="lock-closed" />
  ) : (
    <Pill label={label} tone="warning" icon="create" />
  );
}
