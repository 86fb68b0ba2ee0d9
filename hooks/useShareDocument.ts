import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import { describeRequestError } from "@/lib/api/failureMessages";
import {
  downloadDocument,
  type DocumentDownload,
} from "@/lib/assignments/documents";
import type { SharedDocument } from "@/lib/device/adapters";

interface DocumentSharing {
  shareDocument(download: DocumentDownload): void;
  /** True until the download ends. */
  isSharing: boolean;
}

/** Downloads a file and opens the share sheet. A failure is shown in a toast. */
export function useShareDocument(): DocumentSharing {
  const { documents } = useAdapters();
  const session = useSession();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn(download: DocumentDownload) {
      // The server generates the file, so pending operations are pushed first.
      const { queuedOperations } = session.store.getState();
      if (queuedOperations.some(({ state }) => state === "pending"))
        await session.syncNow();
      return downloadDocument(session.api, download);
    },
  });

  function openShareSheet(document: SharedDocument): void {
    documents.shareDocument(document).catch((error: unknown) => {
      console.warn(`shareDocument failed for ${document.name}`, error);
      showToast({
        message: "Can’t share this file. Your phone may be out of space.",
        tone: "danger",
      });
    });
  }

  function shareDocument(download: DocumentDownload): void {
    // Callbacks passed here do not run once the user has left the screen.
    mutate(download, {
      onSuccess: openShareSheet,
      onError: (error) =>
        showToast({
          message: describeRequestError(error),
          tone: "danger",
          action: {
            label: "Try again",
            onPress: () => shareDocument(download),
          },
        }),
    });
  }

  return { shareDocument, isSharing: isPending };
}
