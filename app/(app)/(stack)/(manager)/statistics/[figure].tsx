import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SamplesScreen } from "@/components/statistics/SamplesScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";
import { isFigureName } from "@/lib/statistics/figures";
import { parseScopeParams, type ScopeParams } from "@/lib/statistics/scope";

export default function SamplesRoute(): ReactNode {
  const { figure, ...params } = useLocalSearchParams<
    ScopeParams & { figure: string }
  >();
  if (!isFigureName(figure)) return <Redirect href="/statistics" />;
  return (
    <FocusedStateProvider>
      <SamplesScreen scope={parseScopeParams(params)} figureName={figure} />
    </FocusedStateProvider>
  );
}
