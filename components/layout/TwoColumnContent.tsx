import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScrollContent } from "@/components/layout/ScrollContent";
import { Column } from "@/components/ui/Flex";
import { SIZES } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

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
  const { hasTwoColumns } = useLayout();
  return (
    <ScrollContent
      refresh={refresh}
      style={hasTwoColumns && styles.wideContent}
    >
      {header}
      <Column style={hasTwoColumns && styles.wideColumns}>
        <Column fill={hasTwoColumns}>{firstColumn}</Column>
        <Column fill={hasTwoColumns}>{secondColumn}</Column>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  wideContent: { maxWidth: SIZES.maxTwoColumnWidth },
  wideColumns: { flexDirection: "row" },
});
