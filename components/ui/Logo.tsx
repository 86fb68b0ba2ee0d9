import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { LOGO_EYE, LOGO_HOOK, LOGO_TILE_RADIUS } from "@/constants/logo";
import { COLORS } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

/** The app logo: a tow hook on a dark tile. */
export function Logo({ size = 88 }: { size?: number }): ReactNode {
  const { scheme } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect
        width={100}
        height={100}
        rx={LOGO_TILE_RADIUS}
        fill={scheme === "dark" ? COLORS.dark.inset : COLORS.light.primary}
      />
      <Path
        {...LOGO_HOOK}
        fill="none"
        stroke={COLORS.dark.text}
        strokeLinecap="round"
      />
      <Circle {...LOGO_EYE} fill="none" stroke={COLORS.dark.warning} />
    </Svg>
  );
}
