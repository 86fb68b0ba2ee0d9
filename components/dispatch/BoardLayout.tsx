import { useTransition, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IncompleteDataBanner } from "@/components/dispatch/IncompleteDataBanner";
import { TextOutageBanner } from "@/components/dispatch/TextOutageBanner";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Column } from "@/components/ui/Flex";
import { SIZES } from "@/constants/theme";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import { useLayout } from "@/hooks/useLayout";

const MIN_TWO_COLUMN_WIDTH = 700;

interface BoardLayoutProps {
  header: ReactNode;
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

/** Two columns of cards: side by side on a tablet, one after the other on a phone. */
export function BoardLayout({
  header,
  firstColumn,
  secondColumn,
}: BoardLayoutProps): ReactNode {
  const { contentWidth, hasLargeText } = useLayout();
  const refreshTeam = useTeamRefresh();
  const [refreshing, startRefreshing] = useTransition();
  const isWide = contentWidth >= MIN_TWO_COLUMN_WIDTH && !hasLargeText;
  return (
    <ScrollContent
      refresh={{ refreshing, onRefresh: () => startRefreshing(refreshTeam) }}
      style={isWide && styles.wideContent}
    >
      <TextOutageBanner />
      <IncompleteDataBanner />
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
