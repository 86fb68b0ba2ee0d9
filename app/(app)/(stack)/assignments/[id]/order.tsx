import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { AttachmentScreen } from "@/components/attachments/AttachmentScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function AttachmentRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <AssignmentRoute screen={AttachmentScreen} isHiddenOnRemoval />
    </FocusedStateProvider>
  );
}
