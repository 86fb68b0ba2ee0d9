import { memo, type ReactNode } from "react";
import { View } from "react-native";

import {
  MISSING_VALUE_TEXT,
  type LabelledValue,
} from "@/components/ui/DetailRow";
import { Text } from "@/components/ui/Text";
import { RADII } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";

const ValueCell = memo(function ValueCell({
  label,
  value,
  isIdentifier,
}: LabelledValue): ReactNode {
  return (
    <View style={useStyles().cell}>
      <Text variant="label">{label}</Text>
      <Text variant={isIdentifier && value ? "identifier" : "bodyStrong"}>
        {value || MISSING_VALUE_TEXT}
      </Text>
    </View>
  );
});

/** Inset label and value cells, which wrap instead of truncating. */
export function ValueCells({ cells }: { cells: LabelledValue[] }): ReactNode {
  return (
    <View style={useStyles().row}>
      {cells.map((cell) => (
        <ValueCell key={cell.label} {...cell} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  cell: {
    flexGrow: 1,
    minWidth: "30%",
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
}));
