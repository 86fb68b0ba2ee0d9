import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { PredecessorsScreen } from "@/components/reopening/PredecessorsScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function PredecessorsRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <AssignmentRoute screen={PredecessorsScreen} isHiddenOnRemoval />
    </FocusedStateProvider>
  );
}
