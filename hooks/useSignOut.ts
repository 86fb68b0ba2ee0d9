import { useSession, useSessionManager } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { formatCount } from "@/lib/format/text";
import { countUnsentItems } from "@/lib/sync/queueCounts";

/** Returns `signOut`, which first prompts with the unsent items that it would delete. */
export function useSignOut(): () => Promise<void> {
  const sessionManager = useSessionManager();
  const { store } = useSession();
  const requestConfirmation = useConfirmation();

  return async function signOut() {
    const unsentCount = countUnsentItems(store.getState());
    const isConfirmed = await requestConfirmation(
      unsentCount > 0
        ? {
            title: `${formatCount(unsentCount, "item")} not synced`,
            message:
              "Signing out erases the photos, changes and drafts that are only on this phone, for good. Stay signed in to keep them: the sync queue lists each one.",
            confirmLabel: "Erase and sign out",
            cancelLabel: "Stay signed in",
            isDestructive: true,
          }
        : {
            title: "Sign out?",
            message:
              "Everything you saved has been sent. You’ll need a signal to sign in again.",
            confirmLabel: "Sign out",
          },
    );
    if (isConfirmed) await sessionManager.signOut();
  };
}
