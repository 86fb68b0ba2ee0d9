import get from "lodash/get";

import { describeFields, FIELD_FORMATS } from "@/lib/timeline/describeFields";
import openApi from "@/server/openapi.json";
import { agent, users } from "@/test/timeline/timelineFixtures";

const HIDDEN_FIELD_PATTERN =
  /(^|_)ids?$|^(acknowledged_at|capture_source|clock_offset_ms|is_for_report|is_resolved|is_\w+_unreadable|kind|method|odometer_unit|photo_type|scope)$/;

interface JsonSchema {
  $ref?: string;
  properties?: Record<string, JsonSchema>;
}

function getReferencedProperties({ $ref = "" }: JsonSchema = {}) {
  const schema: JsonSchema | undefined = get(openApi, $ref.split("/").slice(1));
  return schema?.properties ?? {};
}

test.each([
  ["colour", "White", "Silver", "Color: White (was Silver)"],
  ["plate", null, "CKT 4821", "Plate: none (was CKT 4821)"],
  ["notes", "Gate code 4471", "", "Notes: “Gate code 4471”"],
  ["status", "OnHold", null, "Status: On hold"],
  ["agent_id", agent.id, null, "Agent: Alex Agent"],
  ["keys_present", false, null, "Keys: No"],
  ["odometer", 0, null, "Odometer: 0 mi"],
  ["time_zone", "America/Phoenix", null, "Time zone: Arizona Time"],
  ["time_zone", "America/Indiana/Tell_City", null, "Time zone: Tell City Time"],
  ["year", 2019, null, "Year: 2019"],
  [
    "recovered_at",
    new Date(2020, 0, 5, 23, 40).toISOString(),
    null,
    "Recovered: Jan 5, 2020, 11:40\u00A0PM",
  ],
])("formats the value of %s", (field, value, previous_value, expectedLine) => {
  expect(describeFields([{ field, value, previous_value }], users)).toEqual([
    expectedLine,
  ]);
});

test.each([
  [33.39871, -111.78402, "GPS: 2.8 mi SE of Mesa (33.39871, -111.78402)"],
  [30, -140, "GPS: 30.00000, -140.00000"],
])(
  "joins latitude %d and longitude %d after the nearest town",
  (lat, lng, expectedLine) => {
    const entries = [
      { field: "lng", value: lng, previous_value: null },
      { field: "lat", value: lat, previous_value: null },
    ];

    expect(describeFields(entries, users)).toEqual([expectedLine]);
  },
);

test("joins a reading and its unit", () => {
  const entries = [
    { field: "odometer", value: 412, previous_value: null },
    { field: "odometer_unit", value: "hours", previous_value: null },
  ];

  expect(describeFields(entries, users)).toEqual(["Hour meter: 412 hr"]);
});

test("omits a field that this build does not know", () => {
  expect(
    describeFields(
      [{ field: "lien_code", value: "x_1", previous_value: null }],
      users,
    ),
  ).toEqual([]);
});

test("has a label for every field that users enter", () => {
  const fields = openApi.components.schemas.SyncOperation.anyOf
    .map((operation) => getReferencedProperties(operation).payload)
    .flatMap((payload) => Object.keys(getReferencedProperties(payload)));

  const unlabelledFields = fields.filter(
    (field) => !(field in FIELD_FORMATS) && !HIDDEN_FIELD_PATTERN.test(field),
  );

  expect(fields).toContain("case_number");
  expect(unlabelledFields).toEqual([]);
});
