import {
  getCloseChanges,
  partitionAssignments,
} from "@/lib/assignments/bulkUpdates";
import {
  createAssignmentFixture,
  createRecoveryFixture,
} from "@/test/support/fixtures";

test("counts the skipped assignments by reason", () => {
  const assignments = (["Open", "Closed", "OnHold", "Closed"] as const).map(
    (status) => createAssignmentFixture({ status }),
  );

  const partition = partitionAssignments(assignments, ({ status }) =>
    status === "OnHold" ? "already on hold" : null,
  );

  expect(partition).toEqual({
    eligibleAssignments: [assignments[0]],
    skipSummary: "2 already closed · 1 already on hold",
  });
});

test("gives a recovered assignment no close reason", () => {
  const assignment = createAssignmentFixture({
    status: "Recovered",
    recovery: createRecoveryFixture(),
  });

  const changes = getCloseChanges(assignment, {
    close_reason: "paid",
    status_note: "",
  });

  expect(changes).toEqual({ status: "Closed", status_note: "" });
});
