import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { StatisticsScreen } from "@/components/statistics/StatisticsScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";
import { parseScopeParams, type ScopeParams } from "@/lib/statistics/scope";

export default function StatisticsRoute(): ReactNode {
  const params = useLocalSearchParams<ScopeParams>();
  return (
    <FocusedStateProvider>
      <StatisticsScreen scope={parseScopeParams(params)} />
    </FocusedStateProvider>
  );
}
