import { listRecentValues } from "@/lib/forms/recentValues";
import type { OfflineState } from "@/lib/store/types";

interface RecoverySuggestions {
  storageDestinations: string[];
  towReferences: string[];
}

/** The company's storage lots, and what the user entered in their latest recoveries. */
export function getRecoverySuggestions({
  assignments,
  company,
  user,
}: Pick<
  OfflineState,
  "assignments" | "company" | "user"
>): RecoverySuggestions {
  const ownRecoveries = [...assignments.values()].flatMap(({ recovery }) =>
    recovery?.created_by === user.id ? recovery : [],
  );
  return {
    storageDestinations: company?.storage_lots.length
      ? company.storage_lots
      : listRecentValues(ownRecoveries, "storage_destination"),
    towReferences: listRecentValues(ownRecoveries, "tow_reference"),
  };
}
