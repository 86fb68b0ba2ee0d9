import { useCallback, useRef } from "react";

import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import type { OperationInput } from "@/lib/api/types";
import type { ResultFormatter } from "@/lib/sync/types";

const SAVE_FAILURE_MESSAGE =
  "Not saved. Your phone may be out of space. Free some up and try again.";

/**
 * Returns `runLocalWrite`, which resolves to whether `write` finished. It reports
 * the outcome in a toast, and ignores a second call while one is running.
 */
export function useLocalWrite(): (
  write: () => Promise<unknown>,
  successMessage?: string,
) => Promise<boolean> {
  const showToast = useToast();
  const isWritingRef = useRef(false);

  return useCallback(
    async (write, successMessage) => {
      if (isWritingRef.current) return false;
      isWritingRef.current = true;
      try {
        await write();
      } catch (error) {
        console.warn("local write failed", error);
        showToast({ message: SAVE_FAILURE_MESSAGE, tone: "danger" });
        return false;
      } finally {
        isWritingRef.current = false;
      }
      if (successMessage) showToast({ message: successMessage });
      return true;
    },
    [showToast],
  );
}

/**
 * Returns `saveOperations`, which queues operations through `useLocalWrite`. `successMessage`
 * shows before anything is sent, so it must claim no result.
 */
export function useSaveOperations(): (
  inputs: OperationInput[],
  successMessage?: string,
) => Promise<boolean> {
  const session = useSession();
  const runLocalWrite = useLocalWrite();
  return useCallback(
    (inputs, successMessage) =>
      runLocalWrite(() => session.enqueueOperations(inputs), successMessage),
    [runLocalWrite, session],
  );
}

/** Returns `submitOperations`, which is `saveOperations` with a toast of the server's result. */
export function useSubmitOperations(): (
  inputs: OperationInput[],
  formatResult: ResultFormatter,
) => Promise<boolean> {
  const session = useSession();
  const runLocalWrite = useLocalWrite();
  return (inputs, formatResult) =>
    runLocalWrite(() => session.enqueueOperations(inputs, formatResult));
}
