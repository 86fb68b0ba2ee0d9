import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Flex";
import { getMaxFontScale } from "@/components/ui/longWords";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";

export interface LabelledValue {
  label: string;
  value: string | null;
  /** A plate, VIN or serial number, in which zero must differ from the letter O. */
  isIdentifier?: boolean;
}

export const MISSING_VALUE_TEXT = "—";

/** A label and its value on one line of a `ListCard`; a long value wraps below. */
export function DetailRow({
  label,
  value,
  isIdentifier,
  detail,
}: LabelledValue & { detail?: string }): ReactNode {
  return (
    <Row gap={2} justify="space-between" wrap style={styles.row} accessible>
      <Text variant="caption">{label}</Text>
      <Text
        variant={isIdentifier ? "identifier" : "bodyStrong"}
        maxFontSizeMultiplier={getMaxFontScale(value ?? "")}
        selectable
      >
        {value || MISSING_VALUE_TEXT}
      </Text>
      {detail ? (
        <Text variant="caption" selectable style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  detail: { width: "100%" },
});
