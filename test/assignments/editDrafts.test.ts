import {
  createFormValues,
  restoreEditDraft,
} from "@/lib/assignments/formValues";
import { createAssignmentFixture } from "@/test/support/fixtures";

test("a draft keeps its version when someone has changed the same field", () => {
  const assignment = createAssignmentFixture({ version: 1 });
  const draft = { ...createFormValues(assignment.id, assignment), plate: "A1" };
  const changedAssignment = { ...assignment, version: 2, plate: "B2" };

  expect(restoreEditDraft(draft, changedAssignment)).toMatchObject({
    plate: "A1",
    baseline: { version: 1 },
  });
});
