import { useLayout } from "@/hooks/useLayout";
import { useIsManager } from "@/hooks/useOfflineState";

/** Whether the assignment list is a table with a map. Large text does not fit its columns. */
export function useHasTableLayout(): boolean {
  const { isTablet, hasLargeText } = useLayout();
  return useIsManager() && isTablet && !hasLargeText;
}
