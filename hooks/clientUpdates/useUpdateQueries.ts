import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { isInProgress } from "@/lib/clientUpdates/emailLabels";
import {
  fetchClientEmails,
  fetchUpdateDrafts,
  fetchUpdateSummary,
  hasEmailSubscription,
  type ClientEmail,
  type UpdateDraft,
  type UpdateSummary,
} from "@/lib/clientUpdates/requests";

export const UPDATES_QUERY_KEY = "clientUpdates";
const DRAFTS_REFETCH_INTERVAL_MS = 60_000;
const STATUS_REFETCH_INTERVAL_MS = 30_000;
const SENDING_REFETCH_INTERVAL_MS = 1_500;
const EMPTY_SUMMARY: UpdateSummary = {
  draft_count: 0,
  overdue_count: 0,
  action_required_email_count: 0,
};

export function useHasEmailSubscriptions(): boolean {
  const clients = useOfflineState((state) => state.clients);
  return [...clients.values()].some(
    (client) => !client.merged_into_id && hasEmailSubscription(client),
  );
}

/** Sends no request unless a client gets e-mails. */
export function useUpdateSummary(isEnabled: boolean): UpdateSummary {
  const { api } = useSession();
  const enabled = useHasEmailSubscriptions() && isEnabled;
  const { data } = useQuery({
    queryKey: [UPDATES_QUERY_KEY, "summary"],
    queryFn: () => fetchUpdateSummary(api),
    enabled,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  return enabled && data ? data : EMPTY_SUMMARY;
}

export function useDraftsQuery(): UseQueryResult<UpdateDraft[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [UPDATES_QUERY_KEY, "drafts"],
    queryFn: () => fetchUpdateDrafts(api),
    refetchInterval: DRAFTS_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useEmailsQuery(): UseQueryResult<ClientEmail[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [UPDATES_QUERY_KEY, "emails"],
    queryFn: () => fetchClientEmails(api),
    refetchInterval: ({ state }) =>
      state.data?.some(isInProgress)
        ? SENDING_REFETCH_INTERVAL_MS
        : STATUS_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useUpdatesRefetch(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [UPDATES_QUERY_KEY] });
}
