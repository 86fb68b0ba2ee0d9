import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { formatNumber } from "@/lib/format/text";

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

interface ReviewSectionProps<Item> {
  title: string;
  /** Tells the manager what to do about the items. */
  advice: string;
  items: Item[];
  renderRow(item: Item): ReactNode;
  /** A button that handles every item. */
  action?: ReactNode;
}

export function ReviewSection<Item>({
  title,
  advice,
  items,
  renderRow,
  action,
}: ReviewSectionProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Column gap={SPACING.small} style={styles.section}>
      <Column gap={2}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="caption">{advice}</Text>
      </Column>
      <ListCard>
        {items.slice(0, rowCount).map(renderRow)}
        {items.length > rowCount && (
          <ListRow
            title={`${formatNumber(items.length - rowCount)} more`}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.small } });
