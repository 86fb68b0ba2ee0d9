import { randomUUID } from "node:crypto";

import type { Assignment } from "@/lib/api/types";
import {
  buildInventoryOperations,
  createInventoryFormValues,
  inventoryFormSchema,
} from "@/lib/lots/inventoryForm";
import { createConditionReportFixture } from "@/test/support/fixtures";
import {
  createPropertyItemFixture,
  createTowedAssignmentFixture,
} from "@/test/support/lotFixtures";

function buildOperations(
  assignment: Assignment,
  values = createInventoryFormValues(assignment, randomUUID),
) {
  return buildInventoryOperations(
    assignment,
    inventoryFormSchema.parse(values),
  );
}

test("each line of the report's list becomes an item in the default bin", () => {
  const report = createConditionReportFixture({
    state: "submitted",
    personal_property: true,
    property_list: "Child seat\r\n\r\n Umbrella",
  });
  const assignment = createTowedAssignmentFixture([], {
    condition_reports: [report],
  });
  const values = createInventoryFormValues(assignment, randomUUID);

  expect(
    buildOperations(assignment, { ...values, defaultBin: "14" }),
  ).toMatchObject([
    { payload: { description: "Child seat", bin: "14" } },
    { payload: { description: "Umbrella", bin: "14" } },
    { table: "property_inventories" },
  ]);
});

test("an empty form records that nothing was found", () => {
  const assignment = createTowedAssignmentFixture();

  expect(buildOperations(assignment)).toMatchObject([
    {
      table: "property_inventories",
      payload: { tow_id: assignment.recovery!.id },
    },
  ]);
});

test("an edit sends only the changed field", () => {
  const assignment = createTowedAssignmentFixture([], {
    property_items: [createPropertyItemFixture(), createPropertyItemFixture()],
  });
  const values = createInventoryFormValues(assignment, randomUUID);
  values.items[1]!.quantity = "3";

  const operations = buildOperations(assignment, values);

  expect(operations.filter(({ table }) => table === "property_items")).toEqual([
    {
      table: "property_items",
      op: "update",
      record_id: assignment.property_items[1]!.id,
      payload: { assignment_id: assignment.id, quantity: 3 },
    },
  ]);
});
