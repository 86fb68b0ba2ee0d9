import { useMutation } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import { useSession } from "@/context/SessionContext";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import { useToast } from "@/hooks/useToast";
import { describeRequestError } from "@/lib/api/failureMessages";

interface TeamRequest {
  sendRequest(api: AxiosInstance): Promise<void>;
  successMessage: string;
  /** The failure toast's title, such as "Invitation not sent". */
  errorTitle: string;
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
    onError: (error, { errorTitle }) =>
      showToast({
        message: `${errorTitle}. ${describeError(error)}`,
        tone: "danger",
      }),
    onSettled: refreshTeam,
  });
  return { runRequest: mutate, isPending };
}
