import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactNode } from "react";

import { AssetCells } from "@/components/assignments/AssetCells";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AssignmentTypePill } from "@/components/assignments/AssignmentTypePill";
import { StatusPill } from "@/components/assignments/StatusPill";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useLayout } from "@/hooks/useLayout";
import { describeAsset } from "@/lib/assignments/labels";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatNumber, joinDetails } from "@/lib/format/text";
import { isRemoved, isRunStopDone } from "@/lib/rules/statusRules";

/** The asset, whose it is, and the age of an unfinished assignment. */
export function SummaryCard({ assignment }: AssignmentProps): ReactNode {
  const { hasLargeText } = useLayout();
  const ageDays = differenceInCalendarDays(
    toDisplayDate(useServerTimeMs()),
    toDisplayDate(assignment.created_at),
  );

  return (
    <Card>
      <Column gap={2}>
        <Row
          gap={SPACING.small}
          align="flex-start"
          justify="space-between"
          wrap
        >
          <Text variant="heading" role="heading">
            {describeAsset(assignment)}
          </Text>
          {!isRemoved(assignment) && <StatusPill status={assignment.status} />}
        </Row>
        <Text variant="caption" numberOfLines={hasLargeText ? undefined : 2}>
          {joinDetails(
            assignment.debtor_name,
            assignment.client_name,
            !isRunStopDone(assignment) &&
              `day\u00A0${formatNumber(Math.max(ageDays, 0) + 1)}`,
          )}
        </Text>
      </Column>
      <AssignmentTypePill assignment={assignment} />
      <AssetCells assignment={assignment} />
    </Card>
  );
}
