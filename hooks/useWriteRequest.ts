import { useMutation } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import { describeRequestError } from "@/lib/api/failureMessages";
import { UnknownOutcomeError } from "@/lib/api/writeRequests";

interface WriteRequest {
  sendRequest(api: AxiosInstance): Promise<void>;
  successMessage: string;
  /** Starts the toast after an unsent or rejected request. */
  errorTitle: string;
  /** The toast after a request that may have been applied. */
  unknownOutcomeMessage: string;
}

export interface WriteRequestRunner {
  runRequest(request: WriteRequest): void;
  isPending: boolean;
}

/** Runs a direct write that has no form, and reports its outcome in a toast. */
export function useWriteRequest(
  refreshData: () => Promise<unknown>,
  describeError = describeRequestError,
): WriteRequestRunner {
  const { api } = useSession();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (request: WriteRequest) => request.sendRequest(api),
    onSuccess: (_result, { successMessage }) =>
      showToast({ message: successMessage }),
    onError: (error, { errorTitle, unknownOutcomeMessage }) =>
      showToast(
        error instanceof UnknownOutcomeError
          ? { message: unknownOutcomeMessage, tone: "warning" }
          : {
              message: `${errorTitle}. ${describeError(error)}`,
              tone: "danger",
            },
      ),
    onSettled: refreshData,
  });
  return { runRequest: mutate, isPending };
}
