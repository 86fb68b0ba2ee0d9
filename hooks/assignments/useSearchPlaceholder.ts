import { useLayout } from "@/hooks/useLayout";

const MIN_FULL_PLACEHOLDER_WIDTH = 360;

/** The longest placeholder of the assignment search that fits on one line. */
export function useSearchPlaceholder(): string {
  const { contentWidth, hasLargeText } = useLayout();
  if (hasLargeText) return "Search";
  return contentWidth < MIN_FULL_PLACEHOLDER_WIDTH
    ? "Plate, VIN, case, name"
    : "Plate, VIN, case, name, address";
}
