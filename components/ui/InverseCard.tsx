import type { PropsWithChildren, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Column } from "@/components/ui/Flex";
import { RADII, SPACING } from "@/constants/theme";
import { ColorSchemeContext, useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";

/** A card that is dark in both themes. */
export function InverseCard({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Column style={[styles.card, scheme === "dark" && styles.darkCard, style]}>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  darkCard: { borderColor: colors.border, backgroundColor: colors.surface },
}));
