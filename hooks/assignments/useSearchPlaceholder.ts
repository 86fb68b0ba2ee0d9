import { useLayout } from "@/hooks/useLayout";

const MIN_FULL_PLACEHOLDER_WIDTH = 360;

/** The longest placeholder of the assignment search that fits. An inline search shares its row. */
export function useSearchPlaceholder({ isInline = false } = {}): string {
  const { contentWidth, hasLargeText } = useLayout();
  if (hasLargeText || isInline) return "Search";
  return contentWidth < MIN_FULL_PLACEHOLDER_WIDTH
    ? "Plate, VIN, case, name"
    : "Plate, VIN, case, name, address";
}
