import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ListCard, TouchableCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import {
  describeSampleCounts,
  FIGURE_FORMATS,
  FIGURE_NAMES,
  formatFigure,
  type FigureName,
} from "@/lib/statistics/figures";
import type { Statistics } from "@/lib/statistics/requests";

const TILES: { name: FigureName; label: string }[] = [
  { name: "recovered", label: "Recovered" },
  { name: "recovery_rate", label: "Recovery rate" },
  { name: "time_to_recover", label: "Time to recover" },
];

interface FiguresProps {
  statistics: Statistics;
  onSelect(name: FigureName): void;
}

export function FigureTiles({ statistics, onSelect }: FiguresProps): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Row gap={SPACING.small} align="stretch" wrap>
      {TILES.map(({ name, label }) => {
        const valueText = formatFigure(statistics.figures, name);
        return (
          <TouchableCard
            key={name}
            accessibilityLabel={`${valueText} ${label}`}
            onPress={() => onSelect(name)}
            style={[styles.tile, hasLargeText && styles.wideTile]}
          >
            <Text variant="heading">{valueText}</Text>
            <Text variant="caption" align="center" style={styles.tileLabel}>
              {label}
            </Text>
          </TouchableCard>
        );
      })}
    </Row>
  );
}

interface ValueRowProps {
  title: string;
  valueText: string;
  /** From 0 to 1, or null for no bar. */
  progress: number | null;
  detail?: string | null;
  description: string;
  onPress(): void;
}

export function ValueRow({
  title,
  valueText,
  progress,
  detail,
  description,
  onPress,
}: ValueRowProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={[title, valueText, detail, description]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Row gap={SPACING.small}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="title">{valueText}</Text>
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </Row>
      {progress !== null && (
        <ProgressBar
          progress={progress}
          accessibilityLabel={title}
          color="successFill"
        />
      )}
      {detail ? <Text variant="captionStrong">{detail}</Text> : null}
      <Text variant="caption">{description}</Text>
    </Touchable>
  );
}

export function FiguresCard({
  statistics: { figures, definitions },
  onSelect,
}: FiguresProps): ReactNode {
  return (
    <ListCard title="All figures">
      {FIGURE_NAMES.map((name) => {
        const { label, metLabel } = FIGURE_FORMATS[name];
        return (
          <ValueRow
            key={name}
            title={label}
            valueText={formatFigure(figures, name)}
            progress={metLabel ? figures[name].value : null}
            detail={describeSampleCounts(figures, name)}
            description={definitions[name] ?? ""}
            onPress={() => onSelect(name)}
          />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.gap,
  },
  tileLabel: { fontSize: 13 },
  wideTile: { flexBasis: "45%" },
  row: {
    gap: 5,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  title: { flex: 1 },
});
