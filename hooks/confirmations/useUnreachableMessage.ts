import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import { useIsOffline } from "@/hooks/useOfflineState";

/** Explains a failed confirmation request, in words that agree with the sync badge. */
export function useUnreachableMessage(): string {
  const reason = useIsOffline() ? "No signal" : "No answer";
  return `${reason}. ${useLastSyncMessage()}.`;
}
