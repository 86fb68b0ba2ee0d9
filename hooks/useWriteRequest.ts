import { useMutation } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import type { Toast } from "@/context/OverlayContext";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import { describeRequestError } from "@/lib/api/failureMessages";
import { UnknownOutcomeError } from "@/lib/api/writeRequests";

interface WriteRequest<Result> {
  sendRequest(api: AxiosInstance): Promise<Result>;
  /** A function chooses the toast by the response. */
  successMessage: string | ((result: Result) => Toast);
  /** Starts the toast after an unsent or rejected request. */
  errorTitle: string;
  /** The toast after a request that may have been applied. */
  unknownOutcomeMessage: string;
}

export interface WriteRequestRunner {
  runRequest<Result>(request: WriteRequest<Result>): void;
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
    mutationFn: (request: Omit<WriteRequest<Toast>, "successMessage">) =>
      request.sendRequest(api),
    onSuccess: (toast) => showToast(toast),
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

  function runRequest<Result>({
    successMessage,
    ...request
  }: WriteRequest<Result>): void {
    const createToast =
      typeof successMessage === "string"
        ? () => ({ message: successMessage })
        : successMessage;
    mutate({
      ...request,
      sendRequest: () => request.sendRequest(api).then(createToast),
    });
  }

  return { runRequest, isPending };
}
