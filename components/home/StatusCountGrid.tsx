import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import { TouchableCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { countByStatus } from "@/lib/assignments/filters";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import { formatNumber } from "@/lib/format/text";

const COUNTED_STATUSES = ["Open", "Located", "Recovered", "OnHold"] as const;

export function StatusCountGrid(): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const counts = countByStatus(
    useOfflineState((state) => state.assignments).values(),
  );
  return (
    <Row gap={10} align="stretch" wrap>
      {COUNTED_STATUSES.map((status) => (
        <TouchableCard
          key={status}
          accessibilityLabel={`${formatNumber(counts[status])} ${STATUS_LABELS[status]}`}
          onPress={() =>
            router.navigate({ pathname: "/assignments", params: { status } })
          }
          style={[styles.card, hasLargeText && styles.fullWidth]}
        >
          <IconTile {...STATUS_APPEARANCE[status]} />
          <Column gap={0} fill>
            <Text variant="heading" style={styles.count}>
              {formatNumber(counts[status])}
            </Text>
            <Text variant="caption">{STATUS_LABELS[status]}</Text>
          </Column>
        </TouchableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: "45%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingRight: 0,
  },
  fullWidth: { flexBasis: "100%" },
  count: { fontSize: 26, lineHeight: 28 },
});
