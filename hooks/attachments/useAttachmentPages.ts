import { useStore } from "zustand";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useIsOffline } from "@/hooks/useOfflineState";
import type { Attachment } from "@/lib/api/types";

export type DownloadState = "stored" | "pending" | "offline" | "failed";

interface AttachmentPages {
  /** The pages that are on the phone. */
  pages: { id: string; uri: string }[];
  downloadState: DownloadState;
}

export function useAttachmentPages(attachment: Attachment): AttachmentPages {
  const { photoFiles } = useAdapters();
  const { attachmentCache } = useSession();
  const { storedPaths, failuresById } = useStore(attachmentCache.store);
  const isOffline = useIsOffline();
  const pages = attachmentCache
    .listPagePaths(attachment)
    .filter((path) => storedPaths?.has(path))
    .map((path) => ({ id: path, uri: photoFiles.resolveUri(path) }));

  function getDownloadState(): DownloadState {
    if (pages.length === attachment.page_count) return "stored";
    if (isOffline && storedPaths) return "offline";
    return failuresById.has(attachment.id) ? "failed" : "pending";
  }

  return { pages, downloadState: getDownloadState() };
}
