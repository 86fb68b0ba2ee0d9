import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({
  width = "100%",
  height,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: RADII.cell,
        backgroundColor: colors.inset,
      }}
    />
  );
}

/** A loading placeholder for a screen's cards. */
export function SkeletonCards({ count = 4 }: { count?: number }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" height={18} />
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock height={46} />
        </Card>
      ))}
    </Column>
  );
}
