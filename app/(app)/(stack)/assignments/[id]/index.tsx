import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { AssignmentScreen } from "@/components/assignments/detail/AssignmentScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function AssignmentDetailRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <AssignmentRoute screen={AssignmentScreen} isHiddenOnRemoval />
    </FocusedStateProvider>
  );
}
