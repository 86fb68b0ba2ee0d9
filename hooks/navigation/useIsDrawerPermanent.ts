import { usePathname } from "expo-router";

import { useHasTableLayout } from "@/hooks/assignmentList/useHasTableLayout";
import { useLayout } from "@/hooks/useLayout";

/** True on a tablet, except beside the table and its map, which need the whole width. */
export function useIsDrawerPermanent(): boolean {
  const { isTablet } = useLayout();
  const hasTableLayout = useHasTableLayout();
  const pathname = usePathname();
  return isTablet && !(hasTableLayout && pathname === "/assignments");
}
