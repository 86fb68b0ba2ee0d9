import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING, type ColorName } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  leading?: ReactNode;
  /** Shares the title's line, which leaves the full width to the subtitle. */
  titleAccessory?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  isStruckThrough,
  leading,
  titleAccessory,
  trailing,
}: RowContentProps): ReactNode {
  const { hasLargeText } = useLayout();
  const titleText = (
    <Text
      variant="bodyStrong"
      color={titleColor}
      style={isStruckThrough && styles.struckTitle}
    >
      {title}
    </Text>
  );
  return (
    <>
      {leading}
      <View style={[styles.content, hasLargeText && styles.wrapped]}>
        <View style={[styles.text, hasLargeText && styles.largeText]}>
          {titleAccessory ? (
            <Row gap={SPACING.tiny} justify="space-between" wrap>
              {titleText}
              {titleAccessory}
            </Row>
          ) : (
            titleText
          )}
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
    </>
  );
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Set it when `trailing` has information that the title and subtitle lack. */
  accessibilityLabel?: string;
  /** Tells a screen reader that the row leads to the current screen. */
  isCurrent?: boolean;
}

/** A row that shows a chevron when it can be tapped and has no `trailing` content. */
export function ListRow({
  onPress,
  accessibilityLabel,
  isCurrent,
  ...content
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? getRowLabel(content)}
      aria-selected={isCurrent}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {!content.trailing && !content.titleAccessory && (
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      )}
    </Touchable>
  );
}

interface SelectableRowProps extends RowContentProps {
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
}

export function SelectableRow({
  role,
  isSelected,
  onPress,
  ...content
}: SelectableRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={getRowLabel(content)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactNode {
  return (
    <Icon
      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
      size={24}
      color={isSelected ? "text" : "neutralFill"}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  struckTitle: { textDecorationLine: "line-through" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    columnGap: SPACING.gap,
    rowGap: SPACING.small,
  },
  wrapped: { flexWrap: "wrap" },
  text: { flexBasis: 0, flexGrow: 1, gap: 1 },
  // Anything wider than an icon button then wraps below the text.
  largeText: { flexBasis: "70%" },
});
