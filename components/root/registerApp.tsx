import { registerRootComponent } from "expo";

import { AppRoot } from "@/components/root/AppRoot";
import type { Adapters } from "@/lib/device/adapters";
import { createAppRuntime } from "@/lib/shifts/appRuntime";

export function registerApp(adapters: Adapters): void {
  const runtime = createAppRuntime(adapters);
  registerRootComponent(() => (
    <AppRoot adapters={adapters} runtime={runtime} />
  ));
}
