import { useLayout } from "@/hooks/useLayout";

/** The longest placeholder of the assignment search that fits. An inline search shares its row. */
export function useSearchPlaceholder({ isInline = false } = {}): string {
  const { hasCompactWidth, hasLargeText } = useLayout();
  if (hasLargeText || isInline) return "Search";
  return hasCompactWidth
    ? "Plate, VIN, case, name"
    : "Plate, VIN, case, name, address";
}
