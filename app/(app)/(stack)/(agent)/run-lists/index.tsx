import type { ReactNode } from "react";

import { RunListsScreen } from "@/components/runLists/RunListsScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function RunListsRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <RunListsScreen />
    </FocusedStateProvider>
  );
}
