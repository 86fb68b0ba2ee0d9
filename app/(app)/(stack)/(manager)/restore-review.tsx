import type { ReactNode } from "react";

import { RestoreReviewScreen } from "@/components/restores/RestoreReviewScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function RestoreReviewRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <RestoreReviewScreen />
    </FocusedStateProvider>
  );
}
