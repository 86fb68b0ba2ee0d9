import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { MarkRecoveredScreen } from "@/components/recoveries/MarkRecoveredScreen";

export default function MarkRecoveredRoute(): ReactNode {
  return <AssignmentRoute screen={MarkRecoveredScreen} />;
}
