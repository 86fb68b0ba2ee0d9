import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScrollContent } from "@/components/layout/ScrollContent";
import { Column } from "@/components/ui/Flex";
import { SIZES } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

const MIN_TWO_COLUMN_WIDTH = 700;

export interface TwoColumnProps {
  header: ReactNode;
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

/** Two columns of cards: side by side on a tablet, one after the other on a phone. */
export function TwoColumnContent({
  header,
  firstColumn,
  secondColumn,
  refresh,
}: TwoColumnProps &
  Pick<ComponentProps<typeof ScrollContent>, "refresh">): ReactNode {
  const { contentWidth, hasLargeText } = useLayout();
  const isWide = contentWidth >= MIN_TWO_COLUMN_WIDTH && !hasLargeText;
  return (
    <ScrollContent refresh={refresh} style={isWide && styles.wideContent}>
      {header}
      <Column style={isWide && styles.wideColumns}>
        <Column fill={isWide}>{firstColumn}</Column>
        <Column fill={isWide}>{secondColumn}</Column>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  wideContent: { maxWidth: 2 * SIZES.maxContentWidth },
  wideColumns: { flexDirection: "row" },
});
