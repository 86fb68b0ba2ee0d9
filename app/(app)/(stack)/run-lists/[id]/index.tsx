import type { ReactNode } from "react";

import { ReadOnlyRunListScreen } from "@/components/runLists/ReadOnlyRunListScreen";
import { RunListRoute } from "@/components/runLists/RunListRoute";
import { RunListScreen } from "@/components/runLists/RunListScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";
import { useIsManager } from "@/hooks/useOfflineState";

export default function RunListDetailRoute(): ReactNode {
  const isManager = useIsManager();
  return (
    <FocusedStateProvider>
      <RunListRoute
        screen={isManager ? ReadOnlyRunListScreen : RunListScreen}
      />
    </FocusedStateProvider>
  );
}
