import { createContext } from "react";

import { useRequiredContext } from "@/context/useRequiredContext";
import type { AppRuntime } from "@/lib/shifts/appRuntime";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, "RuntimeContext");
}
