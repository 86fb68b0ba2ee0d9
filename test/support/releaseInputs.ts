import type { Schemas } from "@/lib/api/types";
import { buildCreation } from "@/test/support/operationInputs";

/** For an assignment at the version that its recovery made. */
export function buildAuthorizationInput(
  assignment_id: string,
  tow_id: string,
  overrides: Partial<Schemas["ReleaseAuthorizationPayload"]> = {},
) {
  return {
    ...buildCreation("release_authorizations", {
      assignment_id,
      tow_id,
      recipient_type: "debtor" as const,
      recipient_name: "Ana Delgado",
      reference: "R-20418",
      expires_on: "2999-01-18",
      known_hold_count: 0,
      ...overrides,
    }),
    version: 2,
  };
}
