import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card, Divider } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { VIN_LENGTH } from "@/constants/limits";
import { useTheme } from "@/context/ThemeContext";
import {
  describeVinReading,
  type VinComparison,
} from "@/lib/towing/vinVerifications";

const UNREAD_CHARACTER = "·";
/** Keeps 17 characters on one line, so that both VINs stay aligned. */
const MAX_VIN_FONT_SCALE = 1.25;

export function VinComparisonCard({
  comparison,
}: {
  comparison: VinComparison;
}): ReactNode {
  const { expected_vin, observed_vin } = comparison;
  return (
    <Card>
      <VinLine
        label="On the order"
        vin={expected_vin}
        expectedVin={expected_vin}
      />
      <Divider />
      <VinLine
        label="On the vehicle"
        vin={observed_vin}
        expectedVin={expected_vin}
      />
      <Text variant="caption">{describeVinReading(comparison)}</Text>
    </Card>
  );
}

interface VinLineProps {
  label: string;
  vin: string;
  expectedVin: string;
}

/** Aligns a suffix with the whole VIN, and marks each character that differs. */
function VinLine({ label, vin, expectedVin }: VinLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={2}>
      <Text variant="label">{label}</Text>
      <Text
        variant="identifier"
        aria-label={[...vin].join(" ")}
        maxFontSizeMultiplier={MAX_VIN_FONT_SCALE}
        style={styles.vin}
      >
        {[...vin.padStart(VIN_LENGTH, UNREAD_CHARACTER)].map(
          (character, index) =>
            character === UNREAD_CHARACTER ||
            character === expectedVin[index] ? (
              character
            ) : (
              <Text
                key={index}
                variant="identifier"
                color="onAlert"
                maxFontSizeMultiplier={MAX_VIN_FONT_SCALE}
                style={[styles.vin, { backgroundColor: colors.alert }]}
              >
                {character}
              </Text>
            ),
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  vin: { fontSize: 22, lineHeight: 30, letterSpacing: 1 },
});
