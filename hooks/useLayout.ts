import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES } from "@/constants/theme";

const LARGE_TEXT_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 360;
const MIN_TABLET_WIDTH = 768;
const MIN_REGULAR_HEIGHT = 480;
const MIN_ILLUSTRATION_HEIGHT = 600;
const MIN_TWO_COLUMN_WIDTH = 700;

interface Layout {
  /** The drawer stays open and lists may use two columns. */
  isTablet: boolean;
  /** Rows of text should stack instead of sharing a line. */
  hasLargeText: boolean;
  /** A small phone, where a button does not fit beside text. */
  hasCompactWidth: boolean;
  /** A phone in landscape, where no footer fits above the keyboard. */
  hasCompactHeight: boolean;
  /** A decorative icon fits without pushing fields or actions out of view. */
  hasIllustrationSpace: boolean;
  /** Two columns of cards fit side by side. */
  hasTwoColumns: boolean;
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
  const hasLargeText = fontScale >= LARGE_TEXT_FONT_SCALE;
  const contentWidth = isTablet ? safeWidth - SIZES.drawerWidth : safeWidth;
  return {
    isTablet,
    hasLargeText,
    hasCompactWidth: contentWidth < MIN_REGULAR_WIDTH,
    hasCompactHeight,
    hasIllustrationSpace: height >= MIN_ILLUSTRATION_HEIGHT && !hasLargeText,
    hasTwoColumns: contentWidth >= MIN_TWO_COLUMN_WIDTH && !hasLargeText,
    isLandscape: width > height,
    contentWidth,
  };
}
