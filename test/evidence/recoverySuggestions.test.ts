import { getRecoverySuggestions } from "@/lib/evidence/recoveryForm";
import {
  createAssignmentFixture,
  createCompanyFixture,
  createRecoveryFixture,
  createUserFixture,
} from "@/test/support/fixtures";

function getSuggestions(storage_lots: string[]) {
  const user = createUserFixture();
  const assignments = [
    {
      created_by: user.id,
      storage_destination: "Own lot",
      tow_reference: "Truck 4",
    },
    {
      created_by: "other-user",
      storage_destination: "Other lot",
      tow_reference: "Truck 9",
    },
  ].map((fields) =>
    createAssignmentFixture({ recovery: createRecoveryFixture(fields) }),
  );
  return getRecoverySuggestions({
    user,
    company: createCompanyFixture({ storage_lots }),
    assignments: new Map(
      assignments.map((assignment) => [assignment.id, assignment]),
    ),
  });
}

test("only the user's own tow references are suggested", () => {
  expect(getSuggestions([]).towReferences).toEqual(["Truck 4"]);
});

test.each([
  [["Main lot"], ["Main lot"]],
  [[], ["Own lot"]],
])(
  "with the lots %j, the suggested destinations are %j",
  (storageLots, expected) => {
    expect(getSuggestions(storageLots).storageDestinations).toEqual(expected);
  },
);
