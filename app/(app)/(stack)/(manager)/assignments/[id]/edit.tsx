import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { AssignmentFormScreen } from "@/components/assignments/form/AssignmentFormScreen";

export default function EditAssignmentRoute(): ReactNode {
  return <AssignmentRoute screen={AssignmentFormScreen} />;
}
