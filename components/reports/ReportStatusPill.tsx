import type { ReactNode } from "react";

import { Pill, type PillProps } from "@/components/ui/Pill";
import {
  REPORT_STATUS_LABELS,
  type ReportStatus,
} from "@/lib/evidence/reportLabels";

const STATUS_APPEARANCE: Record<ReportStatus, Omit<PillProps, "label">> = {
  draft: { tone: "warning", icon: "create" },
  submitted: { tone: "success", icon: "lock-closed" },
  voided: { tone: "neutral", icon: "arrow-undo" },
  replaced: { tone: "neutral", icon: "swap-horizontal" },
};

export function ReportStatusPill({
  status,
}: {
  status: ReportStatus;
}): ReactNode {
  return (
    <Pill label={REPORT_STATUS_LABELS[status]} {...STATUS_APPEARANCE[status]} />
  );
}
