import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useAgentShifts } from "@/hooks/shifts/useAgentShifts";
import { useMapLink } from "@/hooks/useMapLink";
import { describePosition } from "@/lib/addresses/locationLabels";
import { formatTimeAgo, formatTimePhrase } from "@/lib/format/dates";
import type { AgentShift } from "@/lib/shifts/agentShifts";

function formatAge(ageMs: number): string {
  return formatTimeAgo(0, ageMs);
}

function describePositionAge({ positionAgeMs }: AgentShift): string {
  return positionAgeMs === null
    ? "No position yet"
    : `Position from ${formatAge(positionAgeMs)}`;
}

export function describeUnreachablePhone(shift: AgentShift): string {
  return shift.can_alert
    ? `Last heard ${formatAge(shift.reportAgeMs)}`
    : "Can’t sound alerts";
}

/** For managers: whether a hold would reach the agent. */
export function AgentShiftStatus({ shift }: { shift: AgentShift }): ReactNode {
  return (
    <Row gap={SPACING.small} wrap>
      {shift.is_reachable ? (
        <Pill tone="success" icon="radio" label="On shift" />
      ) : (
        <Pill tone="danger" icon="cloud-offline" label="Unreachable" />
      )}
      <Text variant="caption">
        {shift.is_reachable
          ? describePositionAge(shift)
          : describeUnreachablePhone(shift)}
      </Text>
    </Row>
  );
}

/** The text of `AgentShiftStatus`, for a control that contains it. */
export function describeAgentShift(shift: AgentShift): string {
  return shift.is_reachable
    ? `On shift, ${describePositionAge(shift)}`
    : `Unreachable, ${describeUnreachablePhone(shift)}`;
}

/** The agent's latest position. Off shift, it renders nothing. */
export function AgentShiftCard({ agentId }: { agentId: string }): ReactNode {
  const shift = useAgentShifts()?.get(agentId);
  const openMap = useMapLink();
  if (!shift) return null;
  const { position } = shift;
  return (
    <Card title="Shift">
      <AgentShiftStatus shift={shift} />
      <Column gap={6}>
        <IconCaption
          icon="time"
          text={`Started ${formatTimePhrase(shift.started_at)}`}
        />
        {position && (
          <IconCaption
            icon="location"
            text={`${describePosition(position)} ${formatTimePhrase(position.located_at)}`}
          />
        )}
      </Column>
      {position && (
        <Button
          label="Show on map"
          icon="map"
          variant="secondary"
          size="small"
          onPress={() => openMap({ address: "", ...position })}
        />
      )}
    </Card>
  );
}
