import { memo, type ReactNode } from "react";
import { Text } from "react-native";

import type { MapCircle } from "@/components/map/types";
import { FONTS, MAP_COLORS } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { LabelKind } from "@/lib/map/tiles";

interface MapLabelProps {
  text: string;
  kind: LabelKind | MapCircle["variant"];
}

/** Part of the drawing, so it keeps its size. The list beside a map has the scalable text. */
export const MapLabel = memo(function MapLabel({
  text,
  kind,
}: MapLabelProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        styles[kind],
        { textShadowColor: MAP_COLORS[scheme].land },
      ]}
    >
      {text}
    </Text>
  );
});

const HALO = { textShadowRadius: 3 };
const CAPITALS = { ...HALO, textTransform: "uppercase" } as const;
const PILL = {
  fontFamily: FONTS.bold,
  fontSize: 12,
  paddingHorizontal: 10,
  paddingVertical: 4,
  borderRadius: 12,
  overflow: "hidden",
} as const;

const useStyles = createStylesHook((colors) => ({
  text: { fontFamily: FONTS.semibold, color: colors.secondaryText },
  state: {
    ...CAPITALS,
    fontFamily: FONTS.regular,
    fontSize: 10,
    letterSpacing: 1.4,
  },
  city: {
    ...CAPITALS,
    fontFamily: FONTS.bold,
    fontSize: 12,
    letterSpacing: 0.6,
  },
  town: { ...HALO, fontSize: 11.5, letterSpacing: 0.2 },
  route: {
    fontSize: 9,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  ring: { ...HALO, fontSize: 10 },
  area: { ...PILL, color: colors.text, backgroundColor: colors.surface },
  selectedArea: {
    ...PILL,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
