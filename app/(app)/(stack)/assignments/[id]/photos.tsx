import type { ReactNode } from "react";

import { AssignmentRoute } from "@/components/assignments/AssignmentRoute";
import { PhotosScreen } from "@/components/photos/PhotosScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function PhotosRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <AssignmentRoute screen={PhotosScreen} isHiddenOnRemoval />
    </FocusedStateProvider>
  );
}
