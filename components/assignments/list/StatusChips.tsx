import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/theme";
import type { ArchiveCount } from "@/hooks/assignmentList/useArchive";
import { useLayout } from "@/hooks/useLayout";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { AssignmentStatus } from "@/lib/api/types";
import { STATUS_OPTIONS, type StatusCounts } from "@/lib/assignments/filters";
import { formatNumber } from "@/lib/format/text";

const CHIP_OPTIONS = [{ value: null, label: "All" }, ...STATUS_OPTIONS];
/** Keeps part of the previous chip visible. */
const SELECTED_CHIP_OFFSET = 96;

interface StatusChipProps {
  status: AssignmentStatus | null;
  label: string;
  isSelected: boolean;
  onPress(status: AssignmentStatus | null): void;
  onMeasure(status: AssignmentStatus | null, position: number): void;
}

const StatusChip = memo(function StatusChip({
  status,
  onPress,
  onMeasure,
  ...chipProps
}: StatusChipProps): ReactNode {
  return (
    <View
      onLayout={({ nativeEvent }) => onMeasure(status, nativeEvent.layout.x)}
    >
      <Chip {...chipProps} onPress={() => onPress(status)} />
    </View>
  );
});

interface StatusChipsProps {
  status: AssignmentStatus | null;
  /** Of the local store. */
  counts: StatusCounts;
  archiveCount: ArchiveCount;
  onChange(status: AssignmentStatus | null): void;
}

/** One line of chips that scrolls to keep the selected one in view. */
export function StatusChips({
  status,
  counts,
  archiveCount,
  onChange,
}: StatusChipsProps): ReactNode {
  const { contentWidth } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipPositionsRef = useRef(new Map<AssignmentStatus | null, number>());
  const [isMeasured, setIsMeasured] = useState(false);
  const totalCount = Object.values(counts).reduce((sum, count) => sum + count);

  useEffect(() => {
    const position = chipPositionsRef.current.get(status) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, position - SELECTED_CHIP_OFFSET),
    });
  }, [contentWidth, isMeasured, status]);

  /** A chip counts the rows that selecting it lists, so Closed has no count before the archive loads. */
  function formatChipLabel(
    value: AssignmentStatus | null,
    label: string,
  ): string {
    const { matchCount, hasMoreMatches, isIncludedInAll } = archiveCount;
    if (value === "Closed" && matchCount === null) return label;
    const storedCount = value ? counts[value] : totalCount;
    const includesArchive = value ? value === "Closed" : isIncludedInAll;
    if (!includesArchive) return `${label} ${formatNumber(storedCount)}`;
    const countText = formatNumber(storedCount + (matchCount ?? 0));
    return `${label} ${countText}${hasMoreMatches ? "+" : ""}`;
  }

  const changeStatus = useStableCallback(onChange);
  const recordPosition = useCallback(
    (value: AssignmentStatus | null, position: number) => {
      chipPositionsRef.current.set(value, position);
      setIsMeasured(chipPositionsRef.current.size === CHIP_OPTIONS.length);
    },
    [],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Status"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {CHIP_OPTIONS.map(({ value, label }) => (
        <StatusChip
          key={label}
          status={value}
          label={formatChipLabel(value, label)}
          isSelected={value === status}
          onPress={changeStatus}
          onMeasure={recordPosition}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.small, paddingRight: SPACING.screen },
});
