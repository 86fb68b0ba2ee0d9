/** The header and rows of the manager's table on a tablet. */
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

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
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { isAttemptOverdue } from "@/lib/assignments/actionRequired";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";
import {
  getCreatedAtMs,
  getLastAttemptAtMs,
} from "@/lib/assignments/timestamps";
import { COLUMN_LABELS, type ColumnSort } from "@/lib/dispatch/tableSort";
import { formatShortDuration } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { createOptions } from "@/lib/forms/options";
import { describeCity } from "@/lib/zones/labels";
import { getAssignmentLocation } from "@/lib/zones/matching";

const COLUMN_OPTIONS = createOptions(COLUMN_LABELS);
const COLUMN_GAP = 6;

interface TableHeaderProps {
  sort: ColumnSort;
  onChangeSort(sort: ColumnSort): void;
}

export function TableHeader({
  sort,
  onChangeSort,
}: TableHeaderProps): ReactNode {
  const styles = useStyles();
  const directionText = sort.isDescending ? "descending" : "ascending";
  return (
    <Row gap={COLUMN_GAP} style={[styles.row, styles.header]}>
      {COLUMN_OPTIONS.map(({ value: column, label }) => {
        const isSorted = column === sort.column;
        const isDescending = isSorted && !sort.isDescending;
        return (
          <Touchable
            key={column}
            accessibilityLabel={`Sort by ${label}${isSorted ? `, now ${directionText}` : ""}`}
            isRepeatable
            onPress={() => onChangeSort({ column, isDescending })}
            style={[styles.headerCell, columnStyles[column]]}
          >
            <Text variant="label" color={isSorted ? "text" : undefined}>
              {label}
            </Text>
            {isSorted && (
              <Icon
                name={sort.isDescending ? "arrow-down" : "arrow-up"}
                size={11}
              />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The checkbox selects the assignment, and the rest of the row opens it. */
export const TableRow = memo(function TableRow({
  assignment,
  serverNowMs,
  isSelected = false,
  onOpen,
  onToggle,
}: AssignmentRowProps): ReactNode {
  const styles = useStyles();
  const agentName = useAgentName(assignment);
  const { id, case_number } = assignment;
  const lastAttemptAtMs = getLastAttemptAtMs(assignment);
  const isOverdue = isAttemptOverdue(assignment, serverNowMs);
  return (
    <Row gap={0} style={styles.row}>
      {onToggle ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          accessibilityLabel={`Select ${case_number}`}
          onPress={() => onToggle(id)}
          style={styles.checkbox}
        >
          <Icon name={isSelected ? "checkbox" : "square-outline"} size={21} />
        </Touchable>
      ) : (
        <View style={styles.checkbox} />
      )}
      <Touchable
        accessibilityLabel={describeRow(assignment, agentName, serverNowMs)}
        onPress={() => onOpen(id)}
        style={styles.cells}
      >
        <View style={columnStyles.vehicle}>
          <RowTitle assignment={assignment} numberOfLines={2} />
          <Text variant="caption" numberOfLines={1} style={styles.detail}>
            {joinDetails(
              case_number,
              describeAssignmentType(assignment),
              assignment.debtor_name,
            )}
          </Text>
        </View>
        <Text variant="identifier" style={[styles.text, columnStyles.plate]}>
          {assignment.plate}
        </Text>
        <Text numberOfLines={2} style={[styles.text, columnStyles.client]}>
          {assignment.client_name}
        </Text>
        <Text
          color={getAssignmentLocation(assignment) ? "text" : "warning"}
          numberOfLines={2}
          style={[styles.text, columnStyles.city]}
        >
          {describeCity(assignment)}
        </Text>
        <View style={columnStyles.agent}>
          {agentName ? (
            <Avatar name={agentName} size={ROW_AVATAR_SIZE} />
          ) : (
            <Text variant="caption" style={styles.text}>
              None
            </Text>
          )}
        </View>
        <Text style={[styles.text, columnStyles.age]}>
          {formatShortDuration(serverNowMs - getCreatedAtMs(assignment))}
        </Text>
        <Text
          variant={isOverdue ? "bodyStrong" : "body"}
          color={isOverdue ? "warning" : "text"}
          style={[styles.text, columnStyles.lastAttempt]}
        >
          {lastAttemptAtMs === null
            ? "None"
            : formatShortDuration(serverNowMs - lastAttemptAtMs)}
        </Text>
        <Row style={columnStyles.status}>
          <RowStatusPill assignment={assignment} />
        </Row>
      </Touchable>
    </Row>
  );
});

const columnStyles = StyleSheet.create({
  vehicle: { flex: 2.2 },
  plate: { width: 66 },
  client: { flex: 1.5 },
  city: { flex: 1, minWidth: 76 },
  agent: { width: SIZES.touchTarget },
  age: { width: SIZES.touchTarget },
  lastAttempt: { width: 68 },
  status: { width: 100 },
});

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: ROW_HEIGHT,
    paddingRight: SPACING.tiny,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    paddingLeft: SIZES.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  headerCell: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZES.touchTarget,
  },
  checkbox: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  cells: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: COLUMN_GAP,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.tiny,
  },
  text: { fontSize: 13, lineHeight: 17 },
  detail: { fontSize: 12, lineHeight: 16 },
}));
