import { useWindowDimensions } from "react-native";

import { SIZES } from "@/constants/theme";

const LARGE_TEXT_FONT_SCALE = 1.3;

interface Layout {
  /** The drawer stays open and lists may use two columns. */
  isTablet: boolean;
  /** Rows of text should stack instead of sharing a line. */
  hasLargeText: boolean;
  isLandscape: boolean;
  /** The width beside the drawer. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= SIZES.minTabletWidth;
  return {
    isTablet,
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    isLandscape: width > height,
    contentWidth: isTablet ? width - SIZES.drawerWidth : width,
  };
}
