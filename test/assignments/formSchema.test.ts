import {
  createAssignmentFormSchema,
  type AssignmentFormInput,
} from "@/lib/assignments/formSchema";
import {
  createFormValues,
  getSubmittedFields,
} from "@/lib/assignments/formValues";
import {
  createAssignmentFixture,
  createUserFixture,
} from "@/test/support/fixtures";

jest.useFakeTimers();

jest.useFakeTimers({ now: new Date("2027-06-01") });

const NEXT_YEAR = 2028;
const assignment = createAssignmentFixture();
const otherAssignment = createAssignmentFixture({ case_number: "AB-100" });
const deactivatedAgent = createUserFixture({ active: false });
const schema = createAssignmentFormSchema(() => ({
  assignments: new Map(
    [assignment, otherAssignment].map((record) => [record.id, record]),
  ),
  users: new Map([[deactivatedAgent.id, deactivatedAgent]]),
}));

function createInput(overrides: Partial<AssignmentFormInput>) {
  return { ...createFormValues(assignment.id, assignment), ...overrides };
}

function listInvalidFields(input: AssignmentFormInput) {
  return schema.safeParse(input).error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  [{ vin: " 1hgcm82633a004352 " }, { vin: "1HGCM82633A004352" }],
  [{ vin: "1HGCM82633A004353" }, { vin: "1HGCM82633A004353" }],
  [
    { vin: "", year: "", plate: " " },
    { vin: null, year: null, plate: null },
  ],
  [{ year: "1950" }, { year: 1950 }],
  [{ year: String(NEXT_YEAR) }, { year: NEXT_YEAR }],
  [{ coordinates: "" }, { lat: null, lng: null }],
  [{ coordinates: "33.39,-111.78" }, { lat: 33.39, lng: -111.78 }],
  [{ coordinates: "(0, -111.78)" }, { lat: 0, lng: -111.78 }],
])("%j is saved as %j", (overrides, expectedFields) => {
  expect(
    getSubmittedFields(schema.parse(createInput(overrides))),
  ).toMatchObject(expectedFields);
});

test.each([
  ["case_number", " "],
  ["case_number", " ab-100 "],
  ["client_name", ""],
  ["debtor_name", ""],
  ["address", ""],
  ["vin", "1HGCM82633AO04352"],
  ["vin", "1HGCM82633A00435"],
  ["year", "1949"],
  ["year", String(NEXT_YEAR + 1)],
  ["year", "20x9"],
  ["plate", "P".repeat(17)],
  ["coordinates", "33.39"],
  ["coordinates", "33,39"],
  ["coordinates", "-111.78, 33.39"],
  ["coordinates", "33.39, 181"],
  ["agent_id", deactivatedAgent.id],
])("%s %j is rejected", (name, value) => {
  expect(listInvalidFields(createInput({ [name]: value }))).toEqual([name]);
});

test("a duplicate case number is reported together with other errors", () => {
  expect(
    listInvalidFields(createInput({ case_number: "AB-100", vin: "O" })),
  ).toEqual(["vin", "case_number"]);
});

test("an edit may keep a deactivated agent", () => {
  expect(
    listInvalidFields(
      createFormValues(assignment.id, {
        ...assignment,
        agent_id: deactivatedAgent.id,
      }),
    ),
  ).toEqual([]);
});
