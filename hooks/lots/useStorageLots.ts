import { useOfflineState } from "@/hooks/useOfflineState";
import type { StorageLot } from "@/lib/api/types";

const NO_LOTS: StorageLot[] = [];

/** The company's lots in their order, removed ones included. */
export function useStorageLots(): StorageLot[] {
  return useOfflineState(({ company }) => company?.lots ?? NO_LOTS);
}
