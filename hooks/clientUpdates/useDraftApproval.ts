import { useUpdatesRefetch } from "@/hooks/clientUpdates/useUpdateQueries";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import {
  describeApproval,
  isSendable,
  type DraftItem,
} from "@/lib/clientUpdates/drafts";
import { approveDrafts } from "@/lib/clientUpdates/requests";
import { formatCount } from "@/lib/format/text";

export function useDraftApproval(): {
  /** Asks, then approves those of `drafts` that can be sent. */
  requestApproval(drafts: DraftItem[], onApproved?: () => void): Promise<void>;
  isPending: boolean;
} {
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending } = useWriteRequest(useUpdatesRefetch());

  async function requestApproval(
    drafts: DraftItem[],
    onApproved?: () => void,
  ): Promise<void> {
    const sendableDrafts = drafts.filter(isSendable);
    const draftCount = sendableDrafts.length;
    const blockedCount = drafts.length - draftCount;
    const clients = [...new Set(sendableDrafts.map(({ client }) => client))];
    const recipients = clients.map(({ name, email }) => `${name} (${email})`);
    const isConfirmed = await requestConfirmation({
      title: `Send ${formatCount(draftCount, "update")}?`,
      message:
        (clients.length > 1
          ? ["Each client gets one e-mail:", ...recipients].join("\n• ")
          : `One e-mail goes to ${recipients[0]}.`) +
        (blockedCount > 0
          ? `\n\nThis leaves out ${formatCount(blockedCount, "update")} with a warning.`
          : ""),
      confirmLabel: "Approve and send",
    });
    if (!isConfirmed) return;
    runRequest({
      sendRequest: async (api) => {
        const result = await approveDrafts(api, sendableDrafts);
        if (result.approved_count === draftCount) onApproved?.();
        return result;
      },
      successMessage: (result) => ({
        message: describeApproval(result, draftCount),
        tone: result.approved_count === draftCount ? "success" : "warning",
      }),
      errorTitle: "Not sent",
      unknownOutcomeMessage:
        "Not confirmed. Send what’s still listed: nothing goes twice.",
    });
  }

  return { requestApproval, isPending };
}
