import { randomUUID } from "node:crypto";

import type { TowRequest } from "@/lib/rules/towRequests";

const REQUEST_TIME = "2027-01-08T06:00:00.000Z";

export function createTowRequestFixture(
  overrides: Partial<TowRequest> = {},
): TowRequest {
  return {
    id: randomUUID(),
    assignment_id: randomUUID(),
    created_by: randomUUID(),
    state: "requested",
    note: "",
    driver_id: null,
    declined_driver_ids: [],
    at: REQUEST_TIME,
    received_at: REQUEST_TIME,
    updated_at: REQUEST_TIME,
    driver_sms_sent_at: null,
    ...overrides,
  };
}
