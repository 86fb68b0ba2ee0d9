import { useEffect, useRef } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { usePhotoImportQueue } from "@/context/PhotoImportContext";
import { useToast } from "@/hooks/useToast";
import {
  getImportRequests,
  type PhotoImport,
  type PhotoImportRequest,
} from "@/lib/evidence/photoImportQueue";

export function usePhotoImports(assignmentId: string): PhotoImport[] {
  return useStore(
    usePhotoImportQueue().store,
    useShallow(({ imports }) =>
      imports.filter(
        ({ request }) => request.payload.assignment_id === assignmentId,
      ),
    ),
  );
}

/** The number of the assignment's pending photo imports. */
export function usePendingImportCount(assignmentId: string): number {
  return getImportRequests(usePhotoImports(assignmentId), "pending").length;
}

/**
 * Returns `importPhoto`. The caller shows failures with `PhotoImportStatus`; one that
 * happens after the caller has unmounted is reported in a toast.
 */
export function useImportPhoto(): (request: PhotoImportRequest) => void {
  const queue = usePhotoImportQueue();
  const showToast = useToast();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return function importPhoto(request) {
    const monitoredRequest = { ...request, onFailed: reportFailure };

    function reportFailure(): void {
      if (isMountedRef.current) return;
      showToast({
        message: "A photo wasn’t saved. Your phone may be out of space.",
        tone: "danger",
        action: {
          label: "Retry",
          onPress: () => queue.retryImport(monitoredRequest),
        },
      });
    }

    queue.enqueueImport(monitoredRequest);
  };
}
