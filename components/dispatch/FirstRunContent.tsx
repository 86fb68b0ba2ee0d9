import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SetupChecklist } from "@/components/dispatch/SetupChecklist";
import { TextOutageBanner } from "@/components/dispatch/TextOutageBanner";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Column } from "@/components/ui/Flex";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";

/** Replaces the board while the company has no assignment. */
export function FirstRunContent({
  agentCount,
}: {
  agentCount: number;
}): ReactNode {
  const refresh = useSyncRefresh();
  return (
    <ScrollContent refresh={refresh} style={styles.content}>
      <TextOutageBanner />
      <Column gap={SPACING.small} align="center">
        <Logo size={72} />
        <Text
          variant="heading"
          align="center"
          role="heading"
          style={styles.heading}
        >
          Welcome to Hookline
        </Text>
        <Text color="secondaryText" align="center">
          Add your agents and assignments, then follow their work here.
        </Text>
      </Column>
      <SetupChecklist agentCount={agentCount} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.large },
  heading: { marginTop: SPACING.small },
});
