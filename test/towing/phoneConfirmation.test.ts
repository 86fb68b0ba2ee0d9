import { listContactNames } from "@/lib/towing/confirmAssignment";
import { indexById } from "@/test/runLists/runListFixtures";
import {
  createAssignmentFixture,
  createConfirmationFixture,
  createUserFixture,
} from "@/test/support/fixtures";

test("the suggested contacts are the earlier ones, then the active managers", () => {
  const assignment = createAssignmentFixture({
    assignment_confirmations: [
      createConfirmationFixture(),
      createConfirmationFixture({ method: "phone", contact_name: "Lee" }),
    ],
  });
  const users = indexById([
    createUserFixture({ display_name: "Dana", role: "manager" }),
    createUserFixture({ display_name: "Pat", role: "manager", active: false }),
    createUserFixture({ display_name: "Alex", role: "agent" }),
  ]);

  expect(
    listContactNames({ assignments: indexById([assignment]), users }),
  ).toEqual(["Lee", "Dana"]);
});
