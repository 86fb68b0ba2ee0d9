import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { PropertyScreen } from "@/components/property/PropertyScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function PropertyRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <AssignmentRoute screen={PropertyScreen} isHiddenOnRemoval />
    </FocusedStateProvider>
  );
}
