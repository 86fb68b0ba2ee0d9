import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES } from "@/constants/theme";

const LARGE_TEXT_FONT_SCALE = 1.3;
const MIN_TABLET_WIDTH = 768;
const MIN_REGULAR_HEIGHT = 480;

interface Layout {
  /** The drawer stays open and lists may use two columns. */
  isTablet: boolean;
  /** Rows of text should stack instead of sharing a line. */
  hasLargeText: boolean;
  /** A phone in landscape, where no footer fits above the keyboard. */
  hasCompactHeight: boolean;
  isLandscape: boolean;
  /** The width beside the drawer and inside the safe area. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const hasCompactHeight = height < MIN_REGULAR_HEIGHT;
  const isTablet = width >= MIN_TABLET_WIDTH && !hasCompactHeight;
  return {
    isTablet,
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    hasCompactHeight,
    isLandscape: width > height,
    contentWidth: isTablet ? safeWidth - SIZES.drawerWidth : safeWidth,
  };
}
