import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AssetCells } from "@/components/assignments/AssetCells";
import { AssignmentTypePill } from "@/components/assignments/AssignmentTypePill";
import { StatusPill } from "@/components/assignments/StatusPill";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useIsRelinquished } from "@/hooks/towing/useTowRequests";
import { useLayout } from "@/hooks/useLayout";
import { getBestAddressText } from "@/lib/addresses/destination";
import { describeOtherAddresses } from "@/lib/addresses/labels";
import type { Assignment } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { joinDetails } from "@/lib/format/text";
import { isRemoved } from "@/lib/rules/statusRules";

/** An assignment's identifying fields, as shown on a list card. */
export function AssignmentSummary({
  assignment,
}: {
  assignment: Assignment;
}): ReactNode {
  const { hasLargeText } = useLayout();
  const isRelinquished = useIsRelinquished(assignment);
  const addressRemark = describeOtherAddresses(assignment);

  return (
    <>
      <View style={[styles.heading, hasLargeText && styles.stacked]}>
        <View style={!hasLargeText && styles.fill}>
          <Text variant="title" numberOfLines={2}>
            {describeAsset(assignment)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(assignment.case_number, assignment.debtor_name)}
          </Text>
        </View>
        <View style={hasLargeText ? styles.stackedPills : styles.pills}>
          {isRemoved(assignment) ? (
            <Pill
              label="Not yours"
              tone={isRelinquished ? "neutral" : "danger"}
              icon={isRelinquished ? "swap-horizontal" : "hand-left"}
            />
          ) : (
            <StatusPill status={assignment.status} />
          )}
          {getActiveTowEvent(assignment) && (
            <Pill label="On hook" tone="info" icon="link" />
          )}
        </View>
      </View>
      <AssignmentTypePill assignment={assignment} />
      <AssetCells assignment={assignment} />
      <View style={styles.address}>
        <Icon name="location" size={15} color="secondaryText" />
        <View style={styles.fill}>
          <Text variant="caption" numberOfLines={2}>
            {getBestAddressText(assignment)}
          </Text>
          {addressRemark ? (
            <Text variant="captionStrong" color="secondaryText">
              {addressRemark}
            </Text>
          ) : null}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.small,
  },
  stacked: { flexDirection: "column" },
  fill: { flex: 1 },
  pills: { alignItems: "flex-end", gap: SPACING.tiny },
  stackedPills: { alignItems: "flex-start", gap: SPACING.tiny },
  address: { flexDirection: "row", alignItems: "center", gap: 6 },
});
