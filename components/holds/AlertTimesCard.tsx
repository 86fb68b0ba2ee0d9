import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { ValueCells } from "@/components/ui/ValueCells";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import type { HoldAlert } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeAlertTimes, listAlertHistory } from "@/lib/towing/alertTimes";
import { HOLD_REASON_LABELS } from "@/lib/towing/holdAlerts";

const CELL_GAP = 6;

/** Shows a manager when each of the assignment's alerts reached its recipient. */
export function AlertTimesCard({ assignment }: AssignmentProps): ReactNode {
  const alerts = useOfflineState(
    useShallow((state) => listAlertHistory(state.holdAlerts, assignment.id)),
  );
  if (alerts.length === 0) return null;
  return (
    <Card title="Alerts">
      {alerts.map((alert) => (
        <AlertTimes key={alert.id} alert={alert} />
      ))}
    </Card>
  );
}

function AlertTimes({ alert }: { alert: HoldAlert }): ReactNode {
  const recipientName = useOfflineState((state) =>
    getUserName(state.users, alert.agent_id),
  );
  const { hasLargeText } = useLayout();
  const rows = chunk(describeAlertTimes(alert), hasLargeText ? 1 : 2);
  return (
    <Column gap={CELL_GAP}>
      <Column gap={0}>
        <Text variant="bodyStrong">To {recipientName}</Text>
        <Text variant="caption">
          {joinDetails(
            HOLD_REASON_LABELS[alert.reason],
            formatDateTime(alert.created_at),
            alert.superseded_at !== null && "No longer applies",
          )}
        </Text>
      </Column>
      {rows.map((cells, index) => (
        <Row key={index} gap={CELL_GAP} align="flex-start">
          {cells.map((cell) => (
            <Column key={cell.label} fill>
              <ValueCells cells={[cell]} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
