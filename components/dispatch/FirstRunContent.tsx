import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TextOutageBanner } from "@/components/dispatch/TextOutageBanner";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { InvitationSheet } from "@/components/team/InvitationSheet";
import { ListCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useInvitations } from "@/hooks/team/useInvitations";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { formatCount, joinDetails } from "@/lib/format/text";

function InvitationRow({ agentCount }: { agentCount: number }): ReactNode {
  const invitationCount = useInvitations().data?.length ?? 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const progressText = joinDetails(
    agentCount > 0 && `${formatCount(agentCount, "agent")} on your team`,
    invitationCount > 0 && `${formatCount(invitationCount, "invitation")} sent`,
  );
  return (
    <>
      <ListRow
        title={progressText ? "Invite another agent" : "Invite an agent"}
        subtitle={progressText || "They get a code by e-mail and text"}
        leading={
          progressText ? (
            <IconTile icon="checkmark" tone="success" />
          ) : (
            <IconTile icon="person-add" />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <InvitationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Replaces the board while the company has no assignment. */
export function FirstRunContent({
  agentCount,
}: {
  agentCount: number;
}): ReactNode {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const hasOfficePhone = useOfflineState((state) =>
    Boolean(state.company?.office_phone),
  );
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
      <ListCard title="Get started">
        <InvitationRow agentCount={agentCount} />
        <ListRow
          title="Import a spreadsheet"
          subtitle="A client’s list, as Excel or CSV"
          leading={<IconTile icon="document-attach" />}
          onPress={() => router.navigate("/import")}
        />
        <ListRow
          title="Add one assignment"
          subtitle="Type it in and choose its agent"
          leading={<IconTile icon="add" />}
          onPress={() => router.navigate("/assignments/new")}
        />
        {!hasOfficePhone && (
          <ListRow
            title="Add your company details"
            subtitle="Office phone, lots and report footer"
            leading={<IconTile icon="business" />}
            onPress={() => router.navigate("/company")}
          />
        )}
      </ListCard>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.large },
  heading: { marginTop: SPACING.small },
});
