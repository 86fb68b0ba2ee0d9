import { registerRootComponent } from "expo";

import { AppRoot } from "@/components/root/AppRoot";
import type { Adapters } from "@/lib/device/adapters";

export function registerApp(adapters: Adapters): void {
  registerRootComponent(() => <AppRoot adapters={adapters} />);
}
