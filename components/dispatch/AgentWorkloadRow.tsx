import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import {
  AgentShiftStatus,
  describeAgentShift,
} from "@/components/shifts/AgentShiftStatus";
import { Avatar } from "@/components/ui/Avatar";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { User } from "@/lib/api/types";
import type { StatusCounts } from "@/lib/assignments/filters";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import { WORKLOAD_STATUSES } from "@/lib/dispatch/statistics";
import { formatNumber, joinDetails } from "@/lib/format/text";
import type { AgentShift } from "@/lib/shifts/agentShifts";

/** The counts are separate props, so that `memo` compares their values. */
interface AgentWorkloadRowProps extends StatusCounts {
  agent: User;
  lastSyncText: string | undefined;
  shift: AgentShift | undefined;
  /** The workload that corresponds to a full-width bar. */
  maxWorkload: number;
}

export const AgentWorkloadRow = memo(function AgentWorkloadRow({
  agent,
  lastSyncText,
  shift,
  maxWorkload,
  ...statusCounts
}: AgentWorkloadRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const router = useRouter();
  const statuses = WORKLOAD_STATUSES.filter(
    (status) => statusCounts[status] > 0,
  );
  const workloadText =
    joinDetails(
      ...statuses.map(
        (status) =>
          `${formatNumber(statusCounts[status])} ${STATUS_LABELS[status].toLowerCase()}`,
      ),
    ) || "No active assignments";
  const stateText = agent.active ? lastSyncText : "Deactivated";
  return (
    <Touchable
      accessibilityLabel={[
        agent.display_name,
        workloadText,
        stateText,
        shift && describeAgentShift(shift),
      ]
        .filter(Boolean)
        .join(", ")}
      onPress={() => router.navigate(`/agents/${agent.id}`)}
      style={styles.row}
    >
      <Avatar name={agent.display_name} isMuted={!agent.active} />
      <Column gap={SPACING.tiny} fill>
        <Row gap={0} justify="space-between" wrap style={styles.heading}>
          <Text variant="bodyStrong">{agent.display_name}</Text>
          <Text variant="caption" color={agent.active ? undefined : "danger"}>
            {stateText}
          </Text>
        </Row>
        <Row gap={2} align="stretch" style={styles.track}>
          {statuses.map((status) => (
            <View
              key={status}
              style={[
                styles.segment,
                {
                  width: `${(100 * statusCounts[status]) / maxWorkload}%`,
                  backgroundColor:
                    colors[`${STATUS_APPEARANCE[status].tone}Fill`],
                },
              ]}
            />
          ))}
        </Row>
        <Text variant="caption" style={styles.workload}>
          {workloadText}
        </Text>
        {shift && <AgentShiftStatus shift={shift} />}
      </Column>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingBottom: 2,
  },
  heading: { columnGap: SPACING.small },
  track: {
    height: 8,
    borderRadius: 4,
    overflow: "hidden",
    backgroundColor: colors.inset,
  },
  segment: { minWidth: 3, flexShrink: 1 },
  workload: { fontSize: 13, lineHeight: 16 },
}));
