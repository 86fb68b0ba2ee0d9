import type { ReactNode } from "react";

import { DispatchScreen } from "@/components/dispatch/DispatchScreen";
import { HomeScreen } from "@/components/home/HomeScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";
import { useIsManager } from "@/hooks/useOfflineState";

export default function HomeRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      {useIsManager() ? <DispatchScreen /> : <HomeScreen />}
    </FocusedStateProvider>
  );
}
