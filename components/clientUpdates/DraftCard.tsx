import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import {
  describeDueDay,
  isSendable,
  type DraftItem,
} from "@/lib/clientUpdates/drafts";
import { joinDetails } from "@/lib/format/text";

interface DraftCardProps {
  draft: DraftItem;
  onEdit(): void;
  onSend(): void;
}

export function DraftCard({
  draft,
  onEdit,
  onSend,
}: DraftCardProps): ReactNode {
  const router = useRouter();
  const { client, case_number, due_in_days } = draft;
  return (
    <ListCard style={styles.card}>
      <ListRow
        title={draft.asset_description}
        subtitle={`${joinDetails(case_number, draft.debtor_name)}\n${client.name}`}
        onPress={() => router.push(`/assignments/${draft.assignment_id}`)}
      />
      <Column style={styles.content}>
        {client.email === null && (
          <ActionBanner
            tone="warning"
            title="No e-mail address"
            action={{
              label: "Open client",
              onPress: () => router.push(`/clients/${client.id}`),
            }}
          />
        )}
        {draft.is_edit_outdated && (
          <Banner
            tone="warning"
            title="The order changed after this edit"
            message="Edit it to see what’s new, then save."
          />
        )}
        <Text>{draft.text}</Text>
        <Row gap={SPACING.small} justify="space-between" wrap>
          <Pill
            label={describeDueDay(due_in_days)}
            icon={due_in_days < 0 ? "alert-circle" : "time"}
            tone={due_in_days < 0 ? "danger" : "neutral"}
          />
          <Row gap={SPACING.small} wrap>
            <Button
              label="Edit"
              accessibilityLabel={`Edit the update on ${case_number}`}
              variant="secondary"
              size="small"
              onPress={onEdit}
            />
            <Button
              label="Send"
              accessibilityLabel={`Send the update on ${case_number}`}
              variant="secondary"
              size="small"
              disabled={!isSendable(draft)}
              onPress={onSend}
            />
          </Row>
        </Row>
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.gap },
  content: { padding: SPACING.card },
});
