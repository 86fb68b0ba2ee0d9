import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isAfter } from "date-fns/isAfter";
import type { ReactNode } from "react";

import { TeamRow, type TeamRowStatus } from "@/components/team/TeamRow";
import { useTeamRequest } from "@/hooks/team/useTeamRequest";
import { useConfirmation } from "@/hooks/useConfirmation";
import { ROLE_LABELS } from "@/lib/accounts/users";
import { formatPhoneNumber, joinDetails } from "@/lib/format/text";
import {
  describeInvitationError,
  resendInvitation,
  revokeInvitation,
  type Invitation,
} from "@/lib/team/invitations";

interface InvitationRowProps {
  invitation: Invitation;
  serverNowMs: number;
}

export function InvitationRow({
  invitation,
  serverNowMs,
}: InvitationRowProps): ReactNode {
  const { id, display_name, email, phone, role, expires_at } = invitation;
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending } = useTeamRequest(describeInvitationError);
  const status: TeamRowStatus = isAfter(expires_at, serverNowMs)
    ? {
        icon: "time-outline",
        text: `Expires in ${formatDistanceStrict(expires_at, serverNowMs)}`,
        tone: "neutral",
      }
    : {
        icon: "warning",
        text: "Expired",
        tone: "warning",
      };

  function sendNewCode(): void {
    runRequest({
      sendRequest: (api) => resendInvitation(api, id),
      successMessage: `New code sent to ${display_name}`,
      errorTitle: "Invitation not sent",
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
      errorTitle: "Invitation not revoked",
    });
  }

  return (
    <TeamRow
      name={display_name}
      details={joinDetails(ROLE_LABELS[role], formatPhoneNumber(phone))}
      status={status}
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
