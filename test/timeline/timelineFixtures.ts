import { randomUUID } from "node:crypto";

import type { StatusEvent, TimelineNote } from "@/lib/api/types";
import { createUserFixture } from "@/test/support/fixtures";

export const agent = createUserFixture({ display_name: "Alex Agent" });
export const otherAgent = createUserFixture({ display_name: "Blair Agent" });
export const manager = createUserFixture({
  display_name: "Morgan Manager",
  role: "manager",
});
export const users = new Map(
  [agent, otherAgent, manager].map((user) => [user.id, user]),
);

function createServerFields() {
  return {
    id: randomUUID(),
    assignment_id: randomUUID(),
    at: new Date().toISOString(),
  };
}

export function createStatusEventFixture(
  overrides: Partial<StatusEvent> = {},
): StatusEvent {
  return {
    ...createServerFields(),
    from_status: "Open",
    to_status: "OnHold",
    by: manager.id,
    note: "",
    attempt_id: null,
    is_automatic: false,
    clerk_name: null,
    ...overrides,
  };
}

export function createNoteFixture(
  overrides: Partial<TimelineNote> = {},
): TimelineNote {
  return {
    ...createServerFields(),
    kind: "field_edit",
    source_table: "assignments",
    source_record_id: randomUUID(),
    entries: [],
    by: agent.id,
    is_flagged: false,
    resolved_at: null,
    resolved_by: null,
    ...overrides,
  };
}
