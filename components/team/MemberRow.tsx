import { useRouter } from "expo-router";
import { memo, useState, type ReactNode } from "react";

import { DeactivationSheet } from "@/components/team/DeactivationSheet";
import { EditMemberSheet } from "@/components/team/EditMemberSheet";
import { TeamRow } from "@/components/team/TeamRow";
import type { SheetAction } from "@/components/ui/ActionSheet";
import { useTeamRequest } from "@/hooks/team/useTeamRequest";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import { ROLE_LABELS } from "@/lib/accounts/users";
import type { User } from "@/lib/api/types";
import {
  formatNumber,
  formatPhoneNumber,
  joinDetails,
} from "@/lib/format/text";
import { reactivateMember } from "@/lib/team/teamRequests";

interface MemberRowProps {
  member: User;
  unfinishedCount: number;
  /** Undefined until the team query has loaded. */
  lastSyncText: string | undefined;
}

export const MemberRow = memo(function MemberRow({
  member,
  unfinishedCount,
  lastSyncText,
}: MemberRowProps): ReactNode {
  const router = useRouter();
  const callNumber = usePhoneCall();
  const isCurrentUser = useCurrentUser().id === member.id;
  const { runRequest, isPending } = useTeamRequest();
  const [openSheet, setOpenSheet] = useState<"edit" | "deactivation" | null>(
    null,
  );
  const isAgent = member.role === "agent";

  const callAction: SheetAction = {
    icon: "call",
    label: "Call",
    description: formatPhoneNumber(member.phone),
    onPress: () => callNumber(member.phone),
  };
  const editAction: SheetAction = {
    icon: "create",
    label: "Edit contact details",
    onPress: () => setOpenSheet("edit"),
  };
  const deactivateAction: SheetAction = {
    icon: "person-remove",
    label: "Deactivate",
    isDestructive: true,
    onPress: () => setOpenSheet("deactivation"),
  };
  const reactivateAction: SheetAction = {
    icon: "person-add",
    label: "Reactivate",
    description: "Lets them sign in again with their password",
    onPress: () =>
      runRequest({
        sendRequest: (api) => reactivateMember(api, member.id),
        successMessage: `${member.display_name} can sign in again`,
        errorTitle: "Not reactivated",
      }),
  };

  function openAgent(): void {
    router.navigate({ pathname: "/agents/[id]", params: { id: member.id } });
  }

  return (
    <>
      <TeamRow
        name={member.display_name}
        details={joinDetails(
          ROLE_LABELS[member.role],
          isCurrentUser && "You",
          isAgent && `${formatNumber(unfinishedCount)} unfinished`,
        )}
        status={
          member.active && lastSyncText
            ? { icon: "sync", text: lastSyncText, tone: "neutral" }
            : null
        }
        isMuted={!member.active}
        isLoading={isPending}
        menuSubtitle={joinDetails(member.username, member.email)}
        menuActions={[
          ...(isCurrentUser ? [] : [callAction]),
          editAction,
          member.active ? deactivateAction : reactivateAction,
        ]}
        onPress={isAgent ? openAgent : undefined}
      />
      {openSheet === "edit" && (
        <EditMemberSheet member={member} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "deactivation" && (
        <DeactivationSheet member={member} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
});
