import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { InvitationSheet } from "@/components/team/InvitationSheet";
import { ListCard } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useInvitations } from "@/hooks/team/useInvitations";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatCount, formatPhoneNumber, joinDetails } from "@/lib/format/text";

interface SetupProgress {
  officePhone: string | null | undefined;
  agentCount: number;
  hasAssignments: boolean;
}

function StepIcon({
  icon,
  isDone,
}: {
  icon: IconName;
  isDone: boolean;
}): ReactNode {
  return isDone ? (
    <IconTile icon="checkmark" tone="success" />
  ) : (
    <IconTile icon={icon} />
  );
}

function SetupSteps({
  officePhone,
  agentCount,
  hasAssignments,
}: SetupProgress): ReactNode {
  const router = useRouter();
  const invitationCount = useInvitations().data?.length ?? 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const teamText = joinDetails(
    agentCount > 0 && `${formatCount(agentCount, "agent")} on your team`,
    invitationCount > 0 && `${formatCount(invitationCount, "invitation")} sent`,
  );
  const stepResults = [officePhone, teamText, hasAssignments];
  const progressText = `${stepResults.filter(Boolean).length} of ${stepResults.length} done`;
  return (
    <>
      <ListCard
        title="Get started"
        accessory={<Text variant="caption">{progressText}</Text>}
      >
        <ListRow
          title="Add your office phone"
          subtitle={
            officePhone
              ? formatPhoneNumber(officePhone)
              : "Agents call it to confirm an order"
          }
          leading={<StepIcon icon="call" isDone={Boolean(officePhone)} />}
          onPress={() => router.navigate("/company")}
        />
        <ListRow
          title={teamText ? "Invite another agent" : "Invite an agent"}
          subtitle={teamText || "They get a code by e-mail and text"}
          leading={<StepIcon icon="person-add" isDone={Boolean(teamText)} />}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          title="Import a spreadsheet"
          subtitle={
            hasAssignments
              ? "Your first assignments are in"
              : "Or type one in with New assignment"
          }
          leading={<StepIcon icon="document-attach" isDone={hasAssignments} />}
          onPress={() => router.navigate("/import")}
        />
      </ListCard>
      {isSheetOpen && <InvitationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Lists only what every company needs, and renders nothing once that is done. */
export function SetupChecklist({
  agentCount,
}: {
  agentCount: number;
}): ReactNode {
  const officePhone = useOfflineState((state) => state.company?.office_phone);
  const hasAssignments = useOfflineState((state) => state.assignments.size > 0);
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const isComplete = officePhone && agentCount > 0 && hasAssignments;
  if (isComplete || !hasCompletedFirstSync) return null;
  return (
    <SetupSteps
      officePhone={officePhone}
      agentCount={agentCount}
      hasAssignments={hasAssignments}
    />
  );
}
