import { useMutation } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import { useSession } from "@/context/SessionContext";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import { useToast } from "@/hooks/useToast";
import { describeRequestError } from "@/lib/api/failureMessages";
import { UnknownOutcomeError } from "@/lib/api/writeRequests";

interface TeamRequest {
  sendRequest(api: AxiosInstance): Promise<void>;
  successMessage: string;
  /** Starts the toast after an unsent or rejected request. */
  errorTitle: string;
  /** The toast after a request that may have been applied. */
  unknownOutcomeMessage: string;
}

/** Runs a team change that has no form, and reports its outcome in a toast. */
export function useTeamRequest(describeError = describeRequestError): {
  runRequest(request: TeamRequest): void;
  isPending: boolean;
} {
  const { api } = useSession();
  const showToast = useToast();
  const refreshTeam = useTeamRefresh();
  const { mutate, isPending } = useMutation({
    mutationFn: (request: TeamRequest) => request.sendRequest(api),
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
    onSettled: refreshTeam,
  });
  return { runRequest: mutate, isPending };
}
