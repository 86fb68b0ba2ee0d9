/// <reference types="expo/types" />
import { ExpoRoot } from "expo-router";

import { AdaptersContext } from "@/context/AdaptersContext";
import { RuntimeContext } from "@/context/RuntimeContext";
import type { Adapters } from "@/lib/device/adapters";
import type { AppRuntime } from "@/lib/shifts/appRuntime";

const routeContext = require.context("../../app", true, /\.tsx?$/);

/** Kept apart from registerApp, so that Fast Refresh never registers the app again. */
export function AppRoot({
  adapters,
  runtime,
}: {
  adapters: Adapters;
  runtime: AppRuntime;
}): React.ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    </AdaptersContext>
  );
}
