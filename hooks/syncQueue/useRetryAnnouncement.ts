import { useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import { useToast } from "@/hooks/useToast";
import { summarizeNames } from "@/lib/format/text";
import type { OfflineState } from "@/lib/store/types";
import { getNextStep } from "@/lib/syncQueue/nextSteps";
import {
  createOperationItem,
  isCriticalRejection,
} from "@/lib/syncQueue/queueItems";

function selectRetryableCaseNumbers(state: OfflineState): string {
  return summarizeNames(
    state.queuedOperations
      .filter(isCriticalRejection)
      .map(createOperationItem)
      .filter((item) => getNextStep([item], state) === "retry_recovery")
      .map(({ subjectLabel }) => subjectLabel),
  );
}

/** Says when a rejected recovery can succeed, and repeats it at each start of the app. */
export function useRetryAnnouncement(): void {
  const router = useRouter();
  const showToast = useToast();
  const caseNumbers = useOfflineState(selectRetryableCaseNumbers);

  const announceRetry = useEffectEvent(() =>
    showToast({
      message: `You can retry the recovery of ${caseNumbers}`,
      tone: "warning",
      action: { label: "Open", onPress: () => router.navigate("/sync-queue") },
    }),
  );

  useEffect(() => {
    if (caseNumbers) announceRetry();
  }, [caseNumbers]);
}
