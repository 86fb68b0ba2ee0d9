import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { ValueCells } from "@/components/ui/ValueCells";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import type { HoldAlert } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeAlertTimes, listAlertHistory } from "@/lib/towing/alertTimes";
import { HOLD_REASON_LABELS } from "@/lib/towing/holdAlerts";

const CELLS_PER_ROW = 2;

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
  return (
    <Column gap={6}>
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
      {chunk(describeAlertTimes(alert), CELLS_PER_ROW).map((cells, index) => (
        <ValueCells key={index} cells={cells} />
      ))}
    </Column>
  );
}
