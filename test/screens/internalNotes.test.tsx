import { waitFor } from "@testing-library/react-native";

import type { User } from "@/lib/api/types";
import {
  createAttemptFixture,
  createConditionReportFixture,
  createRecoveryFixture,
} from "@/test/support/fixtures";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

/** Returns a function that waits for the request of the recovery report. */
async function renderRecoveryWithNote(role: User["role"]) {
  const { phone, assignmentId } = await renderAssignmentScreen("", {
    role,
    getOverrides: () => ({
      status: "Recovered",
      attempts: [createAttemptFixture({ note: "Gate code 4471" })],
      condition_reports: [createConditionReportFixture()],
      recovery: createRecoveryFixture(),
    }),
  });
  const path = `/assignments/${assignmentId}/recovery-report`;
  return async function waitForRequest() {
    await waitFor(() =>
      expect(phone.network.getRequests(path)).not.toEqual([]),
    );
    return phone.network.getRequests(path)[0]!;
  };
}

test.each([
  [/^Without internal notes/, false],
  [/^With internal notes/, true],
])("a manager shares the report %s", async (choice, expected) => {
  const waitForRequest = await renderRecoveryWithNote("manager");

  await pressButton("Share report");
  await pressButton(choice);

  expect((await waitForRequest()).params.include_internal_notes).toBe(expected);
});

test("an agent shares the report without internal notes", async () => {
  const waitForRequest = await renderRecoveryWithNote("agent");

  await pressButton(/^Recovery report/);

  expect((await waitForRequest()).params.include_internal_notes).toBe(false);
});
