import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getAnswerPill } from "@/components/imports/answerAppearance";
import { Card, TouchableCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING, type Tone } from "@/constants/theme";
import { joinDetails } from "@/lib/format/text";
import type { ImportRow } from "@/lib/imports/importRequests";
import { describeRowIssue, summarizeRow } from "@/lib/imports/rowMessages";

interface PreviewRowCardProps {
  row: ImportRow;
  tone: Tone;
}

/** A duplicate of an existing assignment opens that assignment. */
export const PreviewRowCard = memo(function PreviewRowCard({
  row,
  tone,
}: PreviewRowCardProps): ReactNode {
  const router = useRouter();
  const { title, details } = summarizeRow(row);
  const rowLabel = `Row ${row.row_number}`;
  const messages = row.issues.map(describeRowIssue);
  const assignmentId = row.issues[0]?.assignment_id;
  const [status] = row.statuses;
  // An invalid row is not imported, so its answer has no effect.
  const pill =
    status?.answer && tone !== "danger" ? getAnswerPill(status.answer) : null;
  const content = (
    <>
      <Column gap={1}>
        <Row gap={SPACING.tiny} justify="space-between" wrap>
          {title ? (
            <Text variant="bodyStrong" numberOfLines={3}>
              {title}
            </Text>
          ) : null}
          <Pill label={rowLabel} tone={tone} />
        </Row>
        {details.map((detail, index) => (
          <Text key={index} variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        ))}
      </Column>
      {status && (
        <Row gap={SPACING.small} wrap>
          {pill && <Pill {...pill} />}
          <Text variant="caption">{status.label}</Text>
        </Row>
      )}
      {messages.map((message, index) => (
        <Row key={index} gap={SPACING.small} justify="space-between">
          <Text
            variant="captionStrong"
            color={tone === "success" ? "warning" : tone}
          >
            {message}
          </Text>
          {assignmentId ? (
            <Icon name="chevron-forward" size={16} color="secondaryText" />
          ) : null}
        </Row>
      ))}
    </>
  );
  if (!assignmentId) return <Card style={styles.card}>{content}</Card>;
  return (
    <TouchableCard
      accessibilityLabel={joinDetails(
        rowLabel,
        title,
        status?.label,
        pill?.label,
        ...messages,
      )}
      onPress={() => router.push(`/assignments/${assignmentId}`)}
      style={styles.card}
    >
      {content}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, marginBottom: SPACING.small },
});
