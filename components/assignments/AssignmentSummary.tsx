import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AssetCells } from "@/components/assignments/AssetCells";
import { AssignmentTypePill } from "@/components/assignments/AssignmentTypePill";
import { StatusPill } from "@/components/assignments/StatusPill";
import { Column, Row } from "@/components/ui/Flex";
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
      <Row
        gap={SPACING.small}
        align="flex-start"
        style={hasLargeText && styles.stacked}
      >
        <Column gap={0} fill={!hasLargeText}>
          <Text variant="title" numberOfLines={2}>
            {describeAsset(assignment)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(assignment.case_number, assignment.debtor_name)}
          </Text>
        </Column>
        <Column
          gap={SPACING.tiny}
          align={hasLargeText ? "flex-start" : "flex-end"}
        >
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
        </Column>
      </Row>
      <AssignmentTypePill assignment={assignment} />
      <AssetCells assignment={assignment} />
      <Row gap={6}>
        <Icon name="location" size={15} color="secondaryText" />
        <Column gap={0} fill>
          <Text variant="caption" numberOfLines={2}>
            {getBestAddressText(assignment)}
          </Text>
          {addressRemark ? (
            <Text variant="captionStrong" color="secondaryText">
              {addressRemark}
            </Text>
          ) : null}
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: "column" } });
