import type { ReactNode } from "react";
import { StyleSheet, type FlexStyle } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { StatusPill } from "@/components/assignments/StatusPill";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { ValueCells } from "@/components/ui/ValueCells";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { useMapLink } from "@/hooks/useMapLink";
import {
  ASSET_TYPE_LABELS,
  describeAsset,
  getVinSuffix,
  splitAddress,
  VIN_SUFFIX_LENGTH,
} from "@/lib/assignments/labels";

/** Longer text takes the card's whole width, and its pill or button moves below it. */
const MAX_SHARED_LINE_LENGTH = 36;

/** The asset's identifiers and address. */
export function SummaryCard({ assignment }: AssignmentProps): ReactNode {
  const openMap = useMapLink();
  const { hasLargeText } = useLayout();
  const { street, locality } = splitAddress(assignment.address);
  const assetName = describeAsset(assignment);
  const identifier = assignment.vin ?? assignment.serial_number;

  function getLineStyle(text: string): FlexStyle {
    return hasLargeText || text.length > MAX_SHARED_LINE_LENGTH
      ? styles.fullLine
      : styles.sharedLine;
  }

  return (
    <ListCard>
      <Column gap={10} style={styles.asset}>
        <Column gap={2}>
          <Row gap={SPACING.small} align="flex-start" wrap>
            <Text
              variant="heading"
              role="heading"
              style={getLineStyle(assetName)}
            >
              {assetName}
            </Text>
            <StatusPill status={assignment.status} />
          </Row>
          {identifier ? (
            <Text
              variant="identifier"
              color="secondaryText"
              aria-label={`${assignment.vin ? "VIN" : "Serial number"} ${identifier}`}
              selectable
            >
              {identifier.slice(0, -VIN_SUFFIX_LENGTH)}
              {hasLargeText && "\n"}
              <Text variant="identifier" style={styles.vinSuffix}>
                {getVinSuffix(identifier)}
              </Text>
            </Text>
          ) : null}
        </Column>
        <ValueCells
          cells={[
            { label: "Plate", value: assignment.plate, isIdentifier: true },
            { label: "Colour", value: assignment.colour },
            { label: "Type", value: ASSET_TYPE_LABELS[assignment.asset_type] },
          ]}
        />
      </Column>
      <Row gap={SPACING.small} wrap style={styles.address}>
        <Column gap={0} style={getLineStyle(street)}>
          <Text variant="bodyStrong" selectable>
            {street}
          </Text>
          {locality ? <Text variant="caption">{locality}</Text> : null}
        </Column>
        <Button
          label="Open in maps"
          icon="navigate"
          variant="secondary"
          size="small"
          fill={hasLargeText}
          onPress={() => openMap(assignment)}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  asset: { padding: SPACING.card, paddingBottom: SPACING.gap },
  address: { paddingHorizontal: SPACING.card, paddingVertical: 10 },
  sharedLine: { flex: 1 },
  fullLine: { width: "100%" },
  vinSuffix: { fontSize: 17 },
});
