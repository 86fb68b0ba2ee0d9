import type { ReactNode } from "react";

import { DispatchScreen } from "@/components/dispatch/DispatchScreen";
import { HomeScreen } from "@/components/home/HomeScreen";
import { useIsManager } from "@/hooks/useOfflineState";

export default function HomeRoute(): ReactNode {
  return useIsManager() ? <DispatchScreen /> : <HomeScreen />;
}
