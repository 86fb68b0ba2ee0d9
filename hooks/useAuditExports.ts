import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import {
  deleteAuditExport,
  fetchAuditExports,
  isRunning,
  type AuditExport,
} from "@/lib/assignments/auditExports";

const RUNNING_REFETCH_INTERVAL_MS = 1500;
const IDLE_REFETCH_INTERVAL_MS = 15_000;

const CANCELLATION_TEXTS = {
  prompt: {
    title: "Cancel this export?",
    message: "The case files made so far are discarded.",
    confirmLabel: "Cancel export",
    cancelLabel: "Keep exporting",
  },
  successMessage: "Export canceled",
  errorTitle: "Export not canceled",
};
const DELETION_TEXTS = {
  prompt: {
    title: "Delete this export?",
    message: "The orders stay, and you can export them again.",
    confirmLabel: "Delete export",
  },
  successMessage: "Export deleted",
  errorTitle: "Export not deleted",
};

export function useAuditExports(): {
  exportsQuery: UseQueryResult<AuditExport[]>;
  /** Cancels a running export. */
  requestDeletion(auditExport: AuditExport): Promise<void>;
} {
  const { api } = useSession();
  const requestConfirmation = useConfirmation();
  const exportsQuery = useQuery({
    queryKey: ["auditExports"],
    queryFn: () => fetchAuditExports(api),
    refetchInterval: ({ state }) =>
      state.data?.some(isRunning)
        ? RUNNING_REFETCH_INTERVAL_MS
        : IDLE_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  const { runRequest } = useWriteRequest(() => exportsQuery.refetch());

  async function requestDeletion(auditExport: AuditExport): Promise<void> {
    const { prompt, ...resultTexts } = isRunning(auditExport)
      ? CANCELLATION_TEXTS
      : DELETION_TEXTS;
    if (!(await requestConfirmation({ ...prompt, isDestructive: true })))
      return;
    runRequest({
      ...resultTexts,
      sendRequest: () => deleteAuditExport(api, auditExport.id),
      unknownOutcomeMessage:
        "The server didn’t confirm this. If the export is still listed, try again.",
    });
  }

  return { exportsQuery, requestDeletion };
}
