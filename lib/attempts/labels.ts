import type { Attempt } from "@/lib/api/types";

export type AttemptResult = Attempt["result"];

export const ATTEMPT_RESULT_LABELS: Record<AttemptResult, string> = {
  asset_located: "Asset located",
  asset_not_present: "Asset not present",
  no_contact: "No contact",
  refused: "Refused",
  other: "Other",
};
