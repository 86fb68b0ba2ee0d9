import { useEffect, useEffectEvent, useState } from "react";

import { useSession } from "@/context/SessionContext";
import {
  getRequestFailure,
  isTransientFailure,
} from "@/lib/api/requestFailure";
import type { RequestFailure } from "@/lib/api/types";
import {
  importRemainingRows,
  type ChangeSelection,
  type ImportCounts,
} from "@/lib/imports/importRequests";

const RETRY_DELAY_MS = 3_000;

/**
 * Applies the preview while mounted, and retries transient failures. Returns the last
 * failure until a request succeeds.
 */
export function useImportRun(
  importId: string,
  agentId: string | null,
  assignsByZone: boolean,
  selection: ChangeSelection,
  onProgress: (counts: ImportCounts) => void,
): RequestFailure | null {
  const session = useSession();
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  const reportProgress = useEffectEvent((counts: ImportCounts) => {
    setFailure(null);
    onProgress(counts);
  });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function runImport(): Promise<void> {
      try {
        await importRemainingRows(session.api, importId, {
          agentId,
          assignsByZone,
          selection,
          signal,
          onProgress: (counts) => reportProgress(counts),
        });
        await session.syncNow();
      } catch (error) {
        const requestFailure = getRequestFailure(error);
        setFailure(requestFailure);
        if (isTransientFailure(requestFailure) && !signal.aborted)
          retryTimer = setTimeout(runImport, RETRY_DELAY_MS);
      }
    }

    void runImport();
    return () => {
      abortController.abort();
      clearTimeout(retryTimer);
    };
  }, [agentId, assignsByZone, importId, selection, session]);

  return failure;
}
