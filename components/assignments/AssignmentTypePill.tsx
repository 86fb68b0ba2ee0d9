import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Row } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import type { AssignmentType } from "@/lib/api/types";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";

const TYPE_ICONS: Record<AssignmentType, IconName> = {
  involuntary: "calendar",
  voluntary: "key",
  impound: "business",
};

/** Takes a line of its own, and renders nothing for the usual involuntary assignment. */
export function AssignmentTypePill({ assignment }: AssignmentProps): ReactNode {
  const label = describeAssignmentType(assignment);
  if (!label) return null;
  return (
    <Row>
      <Pill label={label} icon={TYPE_ICONS[assignment.assignment_type]} />
    </Row>
  );
}
