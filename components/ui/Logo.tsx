import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { COLORS } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

/** The mark: a tow hook with an amber eye on an ink tile. */
export function Logo({ size = 88 }: { size?: number }): ReactNode {
  const { scheme } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect
        width={100}
        height={100}
        rx={26}
        fill={scheme === "dark" ? COLORS.dark.inset : COLORS.light.primary}
      />
      <Path
        d="M54 33v12c0 7 13 8 13 20a16.5 16.5 0 0 1-33 0v-5"
        fill="none"
        stroke={COLORS.dark.text}
        strokeWidth={6.5}
        strokeLinecap="round"
      />
      <Circle
        cx={54}
        cy={24}
        r={7.5}
        fill="none"
        stroke={COLORS.dark.warning}
        strokeWidth={6}
      />
    </Svg>
  );
}
