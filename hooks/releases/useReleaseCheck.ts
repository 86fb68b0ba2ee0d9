import { useSession } from "@/context/SessionContext";
import { useUnreachableMessage } from "@/hooks/confirmations/useUnreachableMessage";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useToast } from "@/hooks/useToast";
import type { Handover, ReleaseAuthorization } from "@/lib/api/types";
import {
  checkRelease,
  getStoredReleaseState,
} from "@/lib/releases/checkRelease";
import { RELEASE_STATE_TEXTS } from "@/lib/releases/labels";
import type { ReleaseState } from "@/lib/rules/releaseState";

type ReleaseApproval = Pick<Handover, "confirmed_at">;

/** Returns `requestApproval`, which resolves to null if the vehicle must stay. */
export function useReleaseCheck(
  authorization: ReleaseAuthorization,
): () => Promise<ReleaseApproval | null> {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const unreachableMessage = useUnreachableMessage();

  /** The phone's own state counts too, since the server knows nothing of a queued hold. */
  function reportRejection(serverState: ReleaseState = "valid"): boolean {
    const state =
      serverState === "valid"
        ? getStoredReleaseState(session, authorization)
        : serverState;
    if (state === "valid") return false;
    showToast({
      message: `Do not hand over. ${RELEASE_STATE_TEXTS[state].title}.`,
      tone: "danger",
    });
    return true;
  }

  return async function requestApproval() {
    const check = await checkRelease(session, authorization);
    if (reportRejection(check?.state)) return null;
    if (check) return { confirmed_at: check.checked_at };
    const isAccepted = await requestConfirmation({
      title: "Release not confirmed",
      message: `${unreachableMessage} The client may have stopped it since, so call them first. If it leaves now, the handover is flagged as unconfirmed.`,
      confirmLabel: "Hand over unconfirmed",
      cancelLabel: "Wait",
      isDestructive: true,
    });
    return isAccepted && !reportRejection() ? { confirmed_at: null } : null;
  };
}
