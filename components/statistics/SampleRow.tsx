import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import { Row } from "@/components/ui/Flex";
import { Pill, type PillProps } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { FIGURE_FORMATS, type FigureName } from "@/lib/statistics/figures";
import type { Sample } from "@/lib/statistics/requests";

interface SampleRowProps {
  figureName: FigureName;
  sample: Sample;
}

function getResultPill(
  figureName: FigureName,
  { value, status }: Sample,
): PillProps {
  const { metLabel, missedLabel, isMedian, formatValue } =
    FIGURE_FORMATS[figureName];
  if (isMedian && value !== null)
    return { label: formatValue(value), icon: "time" };
  if (metLabel && value)
    return { label: metLabel, tone: "success", icon: "checkmark-circle" };
  return missedLabel
    ? { label: missedLabel, tone: "warning", icon: "alert-circle" }
    : { label: STATUS_LABELS[status], ...STATUS_APPEARANCE[status] };
}

export function SampleRow({ figureName, sample }: SampleRowProps): ReactNode {
  const router = useRouter();
  const agentName = useOfflineState(({ users }) =>
    sample.agent_id ? users.get(sample.agent_id)?.display_name : "Unassigned",
  );
  const pill = getResultPill(figureName, sample);
  const title = describeAsset(sample);
  const details = [
    joinDetails(sample.case_number, sample.client_name),
    joinDetails(formatDateTime(sample.occurred_at), agentName),
  ];
  return (
    <Touchable
      accessibilityLabel={[title, ...details, pill.label].join(", ")}
      onPress={() => router.push(`/assignments/${sample.assignment_id}`)}
      style={styles.row}
    >
      <Row gap={SPACING.tiny} justify="space-between" wrap>
        <Text variant="bodyStrong">{title}</Text>
        <Pill {...pill} />
      </Row>
      <Text variant="caption">{details.join("\n")}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
});
