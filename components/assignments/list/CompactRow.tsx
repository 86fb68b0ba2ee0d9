import { memo, type ReactNode } from "react";
import { View } from "react-native";

import {
  describeRow,
  ROW_AVATAR_SIZE,
  ROW_HEIGHT,
  RowStatusPill,
  RowTitle,
  useAgentName,
  type AssignmentRowProps,
} from "@/components/assignments/list/rowParts";
import { Avatar } from "@/components/ui/Avatar";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { SelectionMark } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";
import { getCreatedAtMs } from "@/lib/assignments/timestamps";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatShortDuration } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeCity } from "@/lib/zones/labels";

/** A manager's row on a phone, while selecting or under the map. */
export const CompactRow = memo(function CompactRow({
  assignment,
  serverNowMs,
  isSelected,
  onOpen,
  onToggle,
}: AssignmentRowProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const agentName = useAgentName(assignment);
  const { id } = assignment;
  const isSelecting = isSelected !== undefined;
  const typeText = describeAssignmentType(assignment);
  const hasPill = assignment.status !== "Open" || getActiveTowEvent(assignment);
  const lineStyle = [styles.line, hasLargeText && styles.wrappingLine];
  return (
    <Touchable
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      accessibilityLabel={describeRow(assignment, agentName, serverNowMs)}
      onPress={() => (isSelecting ? onToggle?.(id) : onOpen(id))}
      onLongPress={onToggle && (() => onToggle(id))}
      style={styles.row}
    >
      {isSelecting && <SelectionMark isSelected={isSelected} />}
      <Column gap={0} fill>
        <View style={lineStyle}>
          <RowTitle assignment={assignment} />
          {hasPill ? (
            <RowStatusPill assignment={assignment} />
          ) : (
            <Text variant="caption" numberOfLines={1} style={styles.trailing}>
              {assignment.case_number}
            </Text>
          )}
        </View>
        <View style={lineStyle}>
          <Text variant="caption" numberOfLines={1}>
            {assignment.client_name}
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.trailing}>
            {joinDetails(
              describeCity(assignment),
              formatShortDuration(serverNowMs - getCreatedAtMs(assignment)),
            )}
          </Text>
        </View>
        {typeText && <Text variant="captionStrong">{typeText}</Text>}
      </Column>
      {agentName ? (
        <Avatar name={agentName} size={ROW_AVATAR_SIZE} />
      ) : (
        <IconTile
          icon="person-add"
          shape="circle"
          size={ROW_AVATAR_SIZE}
          color="secondaryText"
        />
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.tiny,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.small,
  },
  wrappingLine: { flexWrap: "wrap" },
  trailing: { flexShrink: 0, maxWidth: "70%" },
}));
