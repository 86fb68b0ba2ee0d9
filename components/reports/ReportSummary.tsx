import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { DamageDiagram } from "@/components/reports/damage/DamageDiagram";
import {
  DamageNumber,
  SEVERITY_TONES,
} from "@/components/reports/damage/DamageNumber";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { ValueCells } from "@/components/ui/ValueCells";
import { SPACING } from "@/constants/theme";
import { hasDamageDiagram, type DamageEntry } from "@/lib/evidence/damage";
import { STEP_INDEXES, type ReportContent } from "@/lib/evidence/reportForm";
import {
  DAMAGE_SEVERITY_LABELS,
  describeFuelLevel,
  describeOdometer,
  ODOMETER_UNITS,
  UNREADABLE_LABEL,
} from "@/lib/evidence/reportLabels";

const EMPTY_VALUE_TEXT = "Nothing entered yet";

interface ReportSummaryProps extends AssignmentProps {
  content: ReportContent;
  /** False for a draft, in which an empty value means that the field is not filled in yet. */
  isComplete: boolean;
  onEditStep?(stepIndex: number): void;
}

export function ReportSummary({
  assignment,
  content,
  isComplete,
  onEditStep,
}: ReportSummaryProps): ReactNode {
  const { damage_items, personal_property, property_list, notes } = content;

  function getSectionProps(
    title: string,
    stepIndex: number,
  ): { title: string; accessory: ReactNode } {
    const accessory = onEditStep && (
      <View style={styles.editButton}>
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${title.toLowerCase()}`}
          variant="plain"
          size="small"
          onPress={() => onEditStep(stepIndex)}
        />
      </View>
    );
    return { title, accessory };
  }

  return (
    <>
      <Card {...getSectionProps("Basics", STEP_INDEXES.basics)}>
        <BasicsSummary content={content} isComplete={isComplete} />
      </Card>
      <Card {...getSectionProps("Damage", STEP_INDEXES.damage)}>
        {damage_items.length > 0 ? (
          <DamageSummary assignment={assignment} items={damage_items} />
        ) : (
          <Text>{isComplete ? "No damage recorded" : EMPTY_VALUE_TEXT}</Text>
        )}
      </Card>
      <Card {...getSectionProps("Personal property", STEP_INDEXES.property)}>
        <Text selectable>
          {personal_property === false
            ? "None found"
            : property_list || EMPTY_VALUE_TEXT}
        </Text>
      </Card>
      {notes ? (
        <Card {...getSectionProps("General notes", STEP_INDEXES.property)}>
          <Text selectable>{notes}</Text>
        </Card>
      ) : null}
    </>
  );
}

function BasicsSummary({
  content,
  isComplete,
}: Pick<ReportSummaryProps, "content" | "isComplete">): ReactNode {
  const { odometer, odometer_unit, fuel_pct, keys_present } = content;
  const keysText = keys_present ? "Yes" : "No";

  function getOdometerText(): string | null {
    if (odometer_unit === "none") return ODOMETER_UNITS.none.label;
    if (odometer !== null) return describeOdometer(odometer, odometer_unit);
    return isComplete || content.is_odometer_unreadable
      ? UNREADABLE_LABEL
      : null;
  }

  function getFuelText(): string | null {
    if (fuel_pct !== null) return describeFuelLevel(fuel_pct);
    return isComplete || content.is_fuel_unreadable ? UNREADABLE_LABEL : null;
  }

  return (
    <ValueCells
      cells={[
        {
          label: ODOMETER_UNITS[odometer_unit].meterLabel,
          value: getOdometerText(),
        },
        { label: "Fuel", value: getFuelText() },
        { label: "Keys", value: keys_present === null ? null : keysText },
      ]}
    />
  );
}

function DamageSummary({
  assignment,
  items,
}: AssignmentProps & { items: DamageEntry[] }): ReactNode {
  return (
    <>
      {hasDamageDiagram(assignment.asset_type) && (
        <DamageDiagram assetType={assignment.asset_type} items={items} />
      )}
      {items.map(({ id, area, severity, note, photo_id }, index) => (
        <Row key={id}>
          <DamageNumber number={index + 1} severity={severity} />
          <Column gap={2} fill>
            <Row gap={6} wrap>
              <Text variant="bodyStrong">{area}</Text>
              <Pill
                label={DAMAGE_SEVERITY_LABELS[severity]}
                tone={SEVERITY_TONES[severity]}
              />
            </Row>
            {note ? (
              <Text variant="caption" selectable>
                {note}
              </Text>
            ) : null}
          </Column>
          <PhotoThumbnail assignment={assignment} photoId={photo_id} />
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the card's padding, so that the header stays one line high.
  editButton: { margin: -SPACING.card },
});
