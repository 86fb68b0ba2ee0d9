import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { ValueCells } from "@/components/ui/ValueCells";
import { SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { HoldAlert } from "@/lib/api/types";
import {
  getRestrictionTitle,
  listDistinctRestrictions,
} from "@/lib/assignments/restrictions";
import { quoteText } from "@/lib/format/text";
import { hasVehicle } from "@/lib/rules/custody";
import { HOLD_REASON_LABELS } from "@/lib/towing/holdAlerts";

/** Reads the asset from the alert, since the assignment may be absent from the local store. */
export function HoldAlertCard({ alert }: { alert: HoldAlert }): ReactNode {
  return (
    <Card>
      <Row gap={SPACING.small} justify="space-between" wrap>
        <Text variant="title">{alert.asset_summary}</Text>
        <Pill
          label={HOLD_REASON_LABELS[alert.reason]}
          tone="danger"
          icon="hand-left"
        />
      </Row>
      <ValueCells
        cells={[
          { label: "Plate", value: alert.plate, isIdentifier: true },
          { label: "Case", value: alert.case_number, isIdentifier: true },
        ]}
      />
      {alert.note ? <Text>{quoteText(alert.note)}</Text> : null}
      <RestrictionNotices alert={alert} />
      <CustodyBanner alert={alert} />
    </Card>
  );
}

function RestrictionNotices({ alert }: { alert: HoldAlert }): ReactNode {
  const assignment = useOfflineState((state) =>
    state.assignments.get(alert.assignment_id),
  );
  if (!assignment) return null;
  return listDistinctRestrictions(assignment).map((restriction) => (
    <Banner
      key={restriction.id}
      tone="danger"
      icon="lock-closed"
      title={getRestrictionTitle(restriction)}
    />
  ));
}

function CustodyBanner({ alert }: { alert: HoldAlert }): ReactNode {
  const assignment = useOfflineState((state) =>
    state.assignments.get(alert.assignment_id),
  );
  if (!assignment || !hasVehicle(assignment, alert.agent_id)) return null;
  return (
    <Banner
      tone="danger"
      icon="link"
      title={`You have ${assignment.recovery ? "this vehicle" : "it on hook"}. Call the office now.`}
    />
  );
}
