import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { Tone } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import type { DamageSeverity } from "@/lib/evidence/reportLabels";

export const SEVERITY_TONES: Record<DamageSeverity, Tone> = {
  minor: "neutral",
  moderate: "warning",
  severe: "danger",
};

interface DamageNumberProps {
  number: number;
  severity: DamageSeverity;
}

/** The number that links a list row to its diagram marker. */
export function DamageNumber({
  number,
  severity,
}: DamageNumberProps): ReactNode {
  const { colors } = useTheme();
  const tone = SEVERITY_TONES[severity];
  return (
    <View
      style={[styles.circle, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Text variant="captionStrong" color={tone} allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: "center",
    justifyContent: "center",
  },
});
