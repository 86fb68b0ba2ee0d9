import { randomUUID } from "node:crypto";

import type { Assignment, OperationInput } from "@/lib/api/types";
import { applyAssignmentOperation } from "@/lib/store/pending/applyAssignmentOperation";
import type { QueuedOperation } from "@/lib/store/types";
import { buildTimeline, getUnsentIds } from "@/lib/timeline/buildTimeline";
import { buildTowRequestUpdate } from "@/lib/towing/towRequests";
import { createAssignmentFixture } from "@/test/support/fixtures";
import { createTowedAssignmentFixture } from "@/test/support/lotFixtures";
import { buildAuthorizationInput } from "@/test/support/releaseInputs";
import { createTowRequestFixture } from "@/test/support/towRequestFixture";
import { manager, users } from "@/test/timeline/timelineFixtures";

const TIMESTAMP = "2027-01-08T06:00:00.000Z";

function applyInput(
  assignment: Assignment,
  input: OperationInput,
  id = randomUUID(),
) {
  return applyAssignmentOperation(
    assignment,
    { ...input, id },
    {
      user: manager,
      deviceId: "device",
      operationId: id,
      timestamp: TIMESTAMP,
    },
  )!;
}

function listUnsentTitles(assignment: Assignment, input: OperationInput) {
  const id = randomUUID();
  const queued: QueuedOperation = {
    operation: { ...input, id },
    sequence: 1,
    enqueued_at: TIMESTAMP,
    subject_label: "",
    state: "pending",
    attempts: 0,
    last_error: null,
  };
  const unsentIds = getUnsentIds([queued], assignment.id);
  return buildTimeline(applyInput(assignment, input, id), {
    users,
    viewerId: manager.id,
    unsentIds,
  })
    .filter(({ isUnsent }) => isUnsent)
    .map(({ title }) => title);
}

test("a pending revocation is unsent, and its authorization is not", () => {
  const assignment = createTowedAssignmentFixture([{}]);
  const authorization = buildAuthorizationInput(
    assignment.id,
    assignment.recovery!.id,
  );

  const titles = listUnsentTitles(applyInput(assignment, authorization), {
    table: "release_authorizations",
    op: "update",
    record_id: authorization.record_id,
    payload: { assignment_id: assignment.id, reason: "Payment bounced" },
  });

  expect(titles).toEqual(["Release authorization revoked"]);
});

test("a pending reinstated hold is unsent, and the assignment's creation is not", () => {
  const assignment = createAssignmentFixture();

  const titles = listUnsentTitles(assignment, {
    table: "reinstated_holds",
    op: "create",
    record_id: assignment.id,
    payload: { assignment_id: assignment.id, note: "", restriction_kinds: [] },
  });

  expect(titles).toEqual(["Put on hold"]);
});

test("a pending cancellation does not make its tow request unsent", () => {
  const assignment = createAssignmentFixture();
  const request = createTowRequestFixture({ assignment_id: assignment.id });

  const titles = listUnsentTitles(
    { ...assignment, tow_requests: [request] },
    buildTowRequestUpdate(request, "cancel"),
  );

  expect(titles).toEqual([]);
});
