import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/theme";

interface ChipGroupProps {
  labels: readonly string[];
  selectedLabels: string[];
  onSelect(label: string): void;
}

/** Wrapping chips, each of which enters its text in one tap. */
export function ChipGroup({
  labels,
  selectedLabels,
  onSelect,
}: ChipGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {labels.map((label) => (
        <Chip
          key={label}
          role="checkbox"
          label={label}
          isSelected={selectedLabels.includes(label)}
          onPress={() => onSelect(label)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.small },
});
