import type { ReactNode } from "react";

import type { IconName } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import type { Tone } from "@/constants/theme";
import type { AssignmentStatus } from "@/lib/api/types";
import { STATUS_LABELS } from "@/lib/assignments/labels";

export const STATUS_APPEARANCE: Record<
  AssignmentStatus,
  { icon: IconName; tone: Tone }
> = {
  Open: { icon: "ellipse-outline", tone: "info" },
  Located: { icon: "locate", tone: "warning" },
  Recovered: { icon: "checkmark-circle", tone: "success" },
  OnHold: { icon: "hand-left", tone: "danger" },
  Closed: { icon: "archive", tone: "neutral" },
};

export function StatusPill({
  status,
}: {
  status: AssignmentStatus;
}): ReactNode {
  return <Pill label={STATUS_LABELS[status]} {...STATUS_APPEARANCE[status]} />;
}
