/// <reference types="expo/types" />
import { ExpoRoot } from "expo-router";

import { AdaptersContext } from "@/context/AdaptersContext";
import type { Adapters } from "@/lib/device/adapters";

const routeContext = require.context("../../app", true, /\.tsx?$/);

/** Kept apart from registerApp, so that Fast Refresh never registers the app again. */
export function AppRoot({ adapters }: { adapters: Adapters }): React.ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
