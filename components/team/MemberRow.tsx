import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";

import type { MemberAction } from "@/components/team/MemberSheet";
import { TeamRow, type TeamRowStatus } from "@/components/team/TeamRow";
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
  hasUnsentWork: boolean;
  openDutiesText: string;
  onSelectAction(action: MemberAction): void;
}

export const MemberRow = memo(function MemberRow({
  member,
  unfinishedCount,
  lastSyncText,
  hasUnsentWork,
  openDutiesText,
  onSelectAction,
}: MemberRowProps): ReactNode {
  const router = useRouter();
  const callNumber = usePhoneCall();
  const isCurrentUser = useCurrentUser().id === member.id;
  const { runRequest, isPending } = useTeamRequest();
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
    onPress: () => onSelectAction({ type: "edit", member }),
  };
  const roleAction: SheetAction = {
    icon: "swap-vertical",
    label: isAgent ? "Change role to manager" : "Change role to agent",
    onPress: () =>
      onSelectAction({ type: isAgent ? "promote" : "demote", member }),
  };
  const lostPhoneAction: SheetAction = {
    icon: "phone-portrait",
    label: "Lost phone",
    description: "Signs it out and erases its orders",
    onPress: () => onSelectAction({ type: "revoke_devices", member }),
  };
  const deactivateAction: SheetAction = {
    icon: "person-remove",
    label: "Deactivate",
    isDestructive: true,
    onPress: () => onSelectAction({ type: "deactivate", member }),
  };
  const reactivateAction: SheetAction = {
    icon: "person-add",
    label: "Reactivate",
    description: "Lets them sign in again with their password",
    onPress: () =>
      runRequest({
        sendRequest: (api) => reactivateMember(api, member.id),
        successMessage: `${member.display_name} can sign in again`,
        errorTitle: "Couldn’t reactivate them",
        unknownOutcomeMessage: `${member.display_name} may have been reactivated. If they stay under Deactivated, try again.`,
      }),
  };

  function openAgent(): void {
    router.navigate({ pathname: "/agents/[id]", params: { id: member.id } });
  }

  const statuses: TeamRowStatus[] = [];
  if (openDutiesText)
    statuses.push({ icon: "link", text: openDutiesText, tone: "warning" });
  if (lastSyncText && hasUnsentWork)
    statuses.push({
      icon: "cloud-upload",
      text: lastSyncText,
      tone: "warning",
    });
  else if (lastSyncText && member.active)
    statuses.push({ icon: "sync", text: lastSyncText, tone: "neutral" });

  return (
    <TeamRow
      name={member.display_name}
      details={joinDetails(
        ROLE_LABELS[member.role],
        isCurrentUser && "You",
        (isAgent || unfinishedCount > 0) &&
          `${formatNumber(unfinishedCount)} unfinished`,
      )}
      statuses={statuses}
      isMuted={!member.active}
      isLoading={isPending}
      menuSubtitle={joinDetails(member.username, member.email)}
      menuActions={[
        ...(isCurrentUser ? [] : [callAction]),
        editAction,
        ...(member.active
          ? [roleAction, lostPhoneAction, deactivateAction]
          : [reactivateAction]),
      ]}
      onPress={isAgent ? openAgent : undefined}
    />
  );
});
