import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CloseSheet } from "@/components/assignments/actions/CloseSheet";
import { HoldSheet } from "@/components/assignments/actions/HoldSheet";
import { ReassignSheet } from "@/components/assignments/actions/ReassignSheet";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { SelectionMark } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import type { Selection } from "@/hooks/assignmentList/useSelection";
import { useHoldRelease } from "@/hooks/assignments/useHoldRelease";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { isReleaseBlocked } from "@/lib/assignments/restrictions";
import { formatNumber } from "@/lib/format/text";

const SHEETS = { assign: ReassignSheet, hold: HoldSheet, close: CloseSheet };

/** A manager's bottom bar in selection mode. */
export function SelectionActions({
  selection,
}: {
  selection: Selection;
}): ReactNode {
  const releaseHolds = useHoldRelease();
  const { hasLargeText, isTablet } = useLayout();
  const isSingleLine = isTablet && !hasLargeText;
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const { assignments, listedCount, unlistedCount, areAllSelected } = selection;
  const UpdateSheet = sheetName && SHEETS[sheetName];
  const selectAllLabel = `Select all ${formatNumber(listedCount)}`;
  const isEmpty = assignments.length === 0;
  const areAllOnHold =
    !isEmpty && assignments.every(({ status }) => status === "OnHold");
  const areAllRestricted = useOfflineState(
    (state) =>
      areAllOnHold &&
      assignments.every((assignment) =>
        isReleaseBlocked(state.assignments, assignment),
      ),
  );
  const holdLabel = areAllOnHold ? "Release" : "Hold";

  async function releaseSelectedHolds(): Promise<void> {
    if (await releaseHolds(assignments)) selection.endSelection();
  }

  return (
    <Column
      gap={SPACING.tiny}
      fill
      style={isSingleLine ? styles.singleLine : styles.bar}
    >
      <Row justify="space-between" fill={isSingleLine}>
        <Touchable
          role="checkbox"
          aria-checked={areAllSelected}
          accessibilityLabel={selectAllLabel}
          disabled={listedCount === 0}
          onPress={selection.toggleAll}
          style={styles.selectAll}
        >
          <SelectionMark isSelected={areAllSelected} />
          <Column gap={0} fill>
            <Text variant="bodyStrong">{selectAllLabel}</Text>
            {unlistedCount > 0 && (
              <Text variant="caption">
                {formatNumber(unlistedCount)} selected outside this search
              </Text>
            )}
          </Column>
        </Touchable>
        <Button
          label="Cancel"
          variant="plain"
          size="small"
          onPress={selection.endSelection}
        />
      </Row>
      <Row gap={10} wrap style={isSingleLine && styles.inlineButtons}>
        <Button
          label="Close"
          variant="secondary"
          fill={hasLargeText}
          disabled={isEmpty}
          onPress={() => setSheetName("close")}
        />
        <Button
          label={areAllRestricted ? "Restricted" : holdLabel}
          variant="secondary"
          fill={hasLargeText}
          disabled={isEmpty || areAllRestricted}
          onPress={
            areAllOnHold ? releaseSelectedHolds : () => setSheetName("hold")
          }
        />
        <Button
          label="Assign"
          icon="person-add"
          fill
          disabled={isEmpty}
          onPress={() => setSheetName("assign")}
        />
      </Row>
      {UpdateSheet && (
        <UpdateSheet
          assignments={assignments}
          onClose={() => setSheetName(null)}
          onSaved={selection.endSelection}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -SPACING.small },
  singleLine: { flexDirection: "row", gap: 10 },
  inlineButtons: { width: "56%" },
  selectAll: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: SIZES.touchTarget,
  },
});
