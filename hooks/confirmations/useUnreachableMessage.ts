import { useHasUnreviewedRestore } from "@/hooks/restores/useRestoreReview";
import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import { useIsOffline, useOfflineWording } from "@/hooks/useOfflineState";

/** Explains a failed confirmation request, in words that agree with the sync badge. */
export function useUnreachableMessage(): string {
  const wording = useOfflineWording();
  const reason = useIsOffline() ? wording.reason : "No answer from the server";
  const lastSyncMessage = useLastSyncMessage();
  return useHasUnreviewedRestore()
    ? "The server was restored from a backup, and may have lost a hold."
    : `${reason}. ${lastSyncMessage}.`;
}
