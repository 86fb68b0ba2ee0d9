import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useToast } from "@/hooks/useToast";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import { describeRequestError } from "@/lib/api/failureMessages";
import type { Client } from "@/lib/api/types";
import { UnknownOutcomeError } from "@/lib/api/writeRequests";
import {
  createHoldLink,
  fetchHoldLinks,
  revokeHoldLink,
  type HoldLink,
} from "@/lib/holdLinks/requests";

const REFETCH_INTERVAL_MS = 15_000;

export function useHoldLinks(client: Client): {
  linksQuery: UseQueryResult<HoldLink[]>;
  /** Its `data` is the new link's URL, until `reset`. */
  creation: UseMutationResult<string, Error, void>;
  requestRevocation(link: HoldLink): Promise<void>;
} {
  const { api } = useSession();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const linksQuery = useQuery({
    queryKey: ["holdLinks", client.id],
    queryFn: () => fetchHoldLinks(api, client.id),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  const { runRequest } = useWriteRequest(() => linksQuery.refetch());
  const creation = useMutation({
    mutationFn: () => createHoldLink(api, client.id),
    onError: (error) =>
      showToast({
        message:
          error instanceof UnknownOutcomeError
            ? "The link didn’t arrive. Create another, and revoke this one if it is listed."
            : `Link not created. ${describeRequestError(error)}`,
        tone: "danger",
      }),
    onSettled: () => void linksQuery.refetch(),
  });

  async function requestRevocation(link: HoldLink): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Revoke this link?",
      message: `${client.name} can no longer place holds with it, and its page tells them to call you. Holds already placed stay.`,
      confirmLabel: "Revoke link",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runRequest({
      sendRequest: () => revokeHoldLink(api, link.id),
      successMessage: "Link revoked",
      errorTitle: "Link not revoked",
      unknownOutcomeMessage:
        "The link may have been revoked. If it is still listed, try again.",
    });
  }

  return { linksQuery, creation, requestRevocation };
}
