import {
  listMissingFields,
  mappingSchema,
  setColumnField,
} from "@/lib/imports/columnMapping";
import type { ColumnFields } from "@/lib/imports/importRequests";

const REQUIRED_FIELDS: ColumnFields = ["case_number", "debtor_name", "address"];

test("mapping a field unmaps the column that had it", () => {
  expect(setColumnField(["vin", "plate", null], 2, "vin")).toEqual([
    null,
    "plate",
    "vin",
  ]);
});

test("notes can take several columns", () => {
  expect(setColumnField(["notes", null], 1, "notes")).toEqual([
    "notes",
    "notes",
  ]);
});

test.each<[ColumnFields, ColumnFields]>([
  [["debtor_first_name"], REQUIRED_FIELDS],
  [["case_number", "debtor_last_name", "address"], []],
])("the mapping %j lacks %j", (columnFields, expectedFields) => {
  expect(listMissingFields(columnFields)).toEqual(expectedFields);
});

test.each([
  [" ", null, false],
  ["", "client_name", true],
  ["Example Finance", null, true],
])(
  "client name %j with a %s column is accepted: %s",
  (client_name, extraField, isAccepted) => {
    const values = {
      sheet_index: 0,
      client_name,
      default_asset_type: "car",
      column_fields: [...REQUIRED_FIELDS, extraField],
    };

    expect(mappingSchema.safeParse(values).success).toBe(isAccepted);
  },
);
