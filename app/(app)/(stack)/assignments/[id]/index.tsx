import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { AssignmentScreen } from "@/components/assignments/detail/AssignmentScreen";

export default function AssignmentDetailRoute(): ReactNode {
  return <AssignmentRoute screen={AssignmentScreen} isHiddenOnRemoval />;
}
