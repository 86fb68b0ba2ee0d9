import { createContext } from "react";

import { useRequiredContext } from "@/context/useRequiredContext";
import type { Adapters } from "@/lib/device/adapters";

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, "AdaptersContext");
}
