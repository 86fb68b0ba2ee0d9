import { screen } from "@testing-library/react-native";

import { createTowEventFixture } from "@/test/support/fixtures";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { createNoteFixture } from "@/test/timeline/timelineFixtures";

test("the agent is told to retry a rejected recovery once its hold is released", async () => {
  const { server, phone, manager, assignmentId, waitForServerAssignment } =
    await renderAssignmentScreen("", {
      getOverrides: () => ({ case_number: "C-1", status: "OnHold" }),
      isOffline: true,
      prepareSession: (session) => {
        const [id] = session.store.getState().assignments.keys();
        const { evidence, recovery } = buildRecoveryWithEvidence(id!);
        return session.enqueueOperations([...evidence, recovery]);
      },
    });
  const stopRejecting = server.rejectOperations(
    { table: "recoveries" },
    "assignment_on_hold",
  );
  await phone.goOnline();
  await pressButton("Got it");
  stopRejecting();

  server.updateAssignment(manager, assignmentId, { status: "Open" });
  await screen.findByText("You can retry the recovery of C-1");
  await pressButton("Retry rejected items");

  await waitForServerAssignment({ status: "Recovered" });
});

test.each([
  ["still on hold", { status: "OnHold" }, /^To accept it, release the hold/],
  [
    "reassigned",
    { agent_id: null },
    /^To accept it, assign this back to Alex Agent/,
  ],
  ["active again", {}, /^Ask Alex Agent to retry it/],
] as const)(
  "a manager sees the next step for a rejected recovery whose assignment is %s",
  async (_, overrides, expectedText) => {
    await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: (agent) => ({
        ...overrides,
        tow_events: [createTowEventFixture({ created_by: agent.id })],
        timeline_notes: [
          createNoteFixture({
            kind: "rejected_recovery",
            source_table: "recoveries",
            by: agent.id,
            is_flagged: true,
          }),
        ],
      }),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
