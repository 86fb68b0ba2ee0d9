import omit from "lodash/omit";

import { findClientByName, getLegalOwner } from "@/lib/assignments/clients";
import {
  createAssignmentFormSchema,
  type AssignmentFormInput,
} from "@/lib/assignments/formSchema";
import {
  addMissingFields,
  buildFormOperations,
  createFormValues,
} from "@/lib/assignments/formValues";
import { listSuggestedClientNames } from "@/lib/assignments/options";
import {
  createAssignmentFixture,
  createClientFixture,
} from "@/test/support/fixtures";

const bank = createClientFixture({ name: "Peña Bank", address: "1 Elm St" });
const clients = new Map(
  [
    bank,
    createClientFixture({ name: "Old Bank", merged_into_id: bank.id }),
    createClientFixture({ name: "Dormant Credit", active: false }),
    createClientFixture({ name: "Added Finance" }),
  ].map((client) => [client.id, client]),
);

test.each([" PENA bank ", "old bank"])("%s finds its client", (name) => {
  expect(findClientByName(clients, name)).toBe(bank);
});

test.each([
  [null, { name: "Peña Bank", address: "1 Elm St" }],
  ["Title Loans", { name: "Title Loans", address: "" }],
])("lienholder %s gives the legal owner %j", (lienholder_name, expected) => {
  const assignment = createAssignmentFixture({
    client_id: bank.id,
    lienholder_name,
  });

  expect(getLegalOwner(clients, assignment)).toMatchObject(expected);
});

test("suggestions have the active clients and unsynced names, the most used first", () => {
  const assignments = [
    "Old Bank",
    "Old Bank",
    "Dormant Credit",
    "Unsynced Auto",
  ].map((client_name) => createAssignmentFixture({ client_name }));

  expect(listSuggestedClientNames(clients, assignments)).toEqual([
    "Peña Bank",
    "Unsynced Auto",
    "Added Finance",
  ]);
});

test("an edit draft without the client fields saves only its own change", () => {
  const assignment = createAssignmentFixture({ client_reference: "77" });
  const fieldNames = ["client_reference", "lienholder_name"];
  const draft = omit(
    createFormValues(assignment.id, assignment, { notes: "Dog" }),
    fieldNames.flatMap((name) => [name, `baseline.fields.${name}`]),
  ) as AssignmentFormInput;
  const schema = createAssignmentFormSchema(() => ({
    assignments: new Map(),
    users: new Map(),
  }));

  const values = schema.parse(addMissingFields(draft, assignment));

  expect(buildFormOperations(values)).toEqual([
    expect.objectContaining({ payload: { notes: "Dog" } }),
  ]);
});
