import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactNode } from "react";

import { TeamRow, type TeamRowStatus } from "@/components/team/TeamRow";
import { useTeamRequest } from "@/hooks/team/useTeamRequest";
import { useConfirmation } from "@/hooks/useConfirmation";
import { ROLE_LABELS } from "@/lib/accounts/users";
import { formatPhoneNumber, joinDetails } from "@/lib/format/text";
import {
  describeDeliveryFailure,
  describeInvitationError,
  isDeliveryPending,
  isExpired,
  resendInvitation,
  revokeInvitation,
  type Invitation,
} from "@/lib/team/invitations";

interface InvitationRowProps {
  invitation: Invitation;
  serverNowMs: number;
}

function getInvitationStatus(
  invitation: Invitation,
  serverNowMs: number,
): TeamRowStatus {
  if (invitation.is_canceled)
    return {
      icon: "warning",
      text: "Its sender is no longer a manager. Resend it.",
      tone: "warning",
    };
  if (isExpired(invitation, serverNowMs))
    return { icon: "warning", text: "Expired", tone: "warning" };
  const failureText = describeDeliveryFailure(invitation);
  if (failureText)
    return { icon: "alert-circle", text: failureText, tone: "danger" };
  if (isDeliveryPending(invitation))
    return { icon: "paper-plane-outline", text: "Sending…", tone: "neutral" };
  return {
    icon: "time-outline",
    text: `Expires in ${formatDistanceStrict(invitation.expires_at, serverNowMs)}`,
    tone: "neutral",
  };
}

export function InvitationRow({
  invitation,
  serverNowMs,
}: InvitationRowProps): ReactNode {
  const { id, display_name, email, phone, role } = invitation;
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending } = useTeamRequest(describeInvitationError);

  function sendNewCode(): void {
    runRequest({
      sendRequest: (api) => resendInvitation(api, id),
      successMessage: `Sending a new code to ${display_name}`,
      errorTitle: "Couldn’t resend it",
      unknownOutcomeMessage: `A new code may have gone to ${display_name}. Only the newest one works.`,
    });
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Revoke this invitation?",
      message: `The code sent to ${display_name} will stop working.`,
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runRequest({
      sendRequest: (api) => revokeInvitation(api, id),
      successMessage: "Invitation revoked",
      errorTitle: "Couldn’t revoke it",
      unknownOutcomeMessage:
        "The invitation may have been revoked. If it stays listed, revoke it again.",
    });
  }

  return (
    <TeamRow
      name={display_name}
      details={joinDetails(ROLE_LABELS[role], formatPhoneNumber(phone))}
      statuses={[getInvitationStatus(invitation, serverNowMs)]}
      isMuted
      isLoading={isPending}
      menuSubtitle={joinDetails(email, formatPhoneNumber(phone))}
      menuActions={[
        {
          icon: "paper-plane",
          label: "Resend invitation",
          description: "Sends a new code. The old one stops working.",
          onPress: sendNewCode,
        },
        {
          icon: "close-circle",
          label: "Revoke invitation",
          isDestructive: true,
          onPress: confirmRevocation,
        },
      ]}
    />
  );
}
