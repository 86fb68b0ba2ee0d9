import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADII, type Tone } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Pill = memo(function Pill({
  label,
  tone = "neutral",
  icon,
}: PillProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Surface`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
});
