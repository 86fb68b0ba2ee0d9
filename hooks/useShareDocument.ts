import { useAdapters } from "@/context/AdaptersContext";
import { useOverlayStore } from "@/context/OverlayContext";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import { getRequestHeaders } from "@/lib/api/client";
import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { RequestFailure } from "@/lib/api/types";
import {
  downloadDocument,
  downloadLargeDocument,
  type DocumentDownload,
} from "@/lib/assignments/documents";
import type { SharedDocument, StoredDocument } from "@/lib/device/adapters";

type FailureHandlers = Partial<Record<RequestFailure["code"], () => void>>;

/** A failure without an entry in `failureHandlers` is shown in a toast. */
type ShareDocument = (
  download: DocumentDownload,
  failureHandlers?: FailureHandlers,
) => void;

/** Downloads a file, with its progress in `DownloadSheet`, and opens the share sheet. */
export function useShareDocument(): ShareDocument {
  const { documents } = useAdapters();
  const session = useSession();
  const overlayStore = useOverlayStore();
  const showToast = useToast();

  function openShareSheet(document: SharedDocument | StoredDocument): void {
    documents.shareDocument(document).catch((error: unknown) => {
      console.warn(`shareDocument failed for ${document.name}`, error);
      showToast({
        message: "Can’t share this file. Your phone may be out of space.",
        tone: "danger",
      });
    });
  }

  function hideProgress(): void {
    overlayStore.setState({ download: null });
  }

  async function downloadWithProgress(
    download: DocumentDownload,
    abortController: AbortController,
  ): Promise<SharedDocument | StoredDocument> {
    function cancelDownload(): void {
      abortController.abort();
      hideProgress();
    }
    function showProgress(progress: number | null): void {
      overlayStore.setState({
        download: { name: download.name, progress, cancelDownload },
      });
    }

    const { byteCount } = download;
    if (byteCount !== undefined) {
      showProgress(0);
      return downloadLargeDocument(session.api, documents, download, {
        headers: getRequestHeaders(session.token),
        signal: abortController.signal,
        onProgress: (writtenByteCount) =>
          showProgress(writtenByteCount / byteCount),
      });
    }

    showProgress(null);
    // The server generates the file, so pending operations are pushed first.
    const { queuedOperations } = session.store.getState();
    if (queuedOperations.some(({ state }) => state === "pending"))
      await session.syncNow();
    return downloadDocument(session.api, download, {
      signal: abortController.signal,
      onDownloadProgress: ({ progress }) => showProgress(progress ?? null),
    });
  }

  async function shareDocument(
    download: DocumentDownload,
    failureHandlers: FailureHandlers = {},
  ): Promise<void> {
    const abortController = new AbortController();
    try {
      const document = await downloadWithProgress(download, abortController);
      hideProgress();
      openShareSheet(document);
    } catch (error) {
      if (abortController.signal.aborted) return;
      hideProgress();
      const failure = getRequestFailure(error);
      const handleFailure = failureHandlers[failure.code];
      if (handleFailure) return handleFailure();
      showToast({
        message: describeFailure(failure),
        tone: "danger",
        action: {
          label: "Try again",
          onPress: () => shareDocument(download, failureHandlers),
        },
      });
    }
  }

  return shareDocument;
}
