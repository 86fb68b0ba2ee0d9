import type { ReactNode } from "react";

import {
  AgentRouteMapScreen,
  RouteMapScreen,
} from "@/components/runLists/RouteMapScreen";
import { RunListRoute } from "@/components/runLists/RunListRoute";
import { FocusedStateProvider } from "@/context/FocusedStateContext";
import { useIsManager } from "@/hooks/useOfflineState";

export default function RouteMapRoute(): ReactNode {
  const isManager = useIsManager();
  return (
    <FocusedStateProvider>
      <RunListRoute screen={isManager ? RouteMapScreen : AgentRouteMapScreen} />
    </FocusedStateProvider>
  );
}
