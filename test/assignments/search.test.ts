import { searchAssignments } from "@/lib/assignments/search";
import {
  findSimilarDebtorNames,
  selectByDebtorNames,
} from "@/lib/assignments/similarNames";
import { createAssignmentFixture } from "@/test/support/fixtures";

const assignment = createAssignmentFixture({
  case_number: "27-01142",
  vin: "1FTEW1EP5KFC41877",
  plate: "CKT 4821",
  serial_number: "BWC-55019",
  debtor_name: "José O’Brien-Núñez",
});

test.each([
  "27-01142",
  "2701142",
  "27 011",
  "27–01142",
  "c41877",
  "ckt-4821",
  " CKT4821 ",
  "bwc55",
  "nunez",
  "NÚÑEZ",
  "o'brien",
  "obrien nunez",
  "Nunez, Jose",
  "",
])("%j finds the assignment", (search) => {
  expect(searchAssignments([assignment], search)).toEqual([assignment]);
});

test.each([
  ["a plate that is one digit off", "CKT 4822"],
  ["text that spans two identifiers", "41877CKT"],
  ["text that spans two names", "seobr"],
  ["the surname with another first name", "Maria Nunez"],
  ["a regular expression", ".*"],
  ["a comma", ","],
])("%s finds nothing", (_, search) => {
  expect(searchAssignments([assignment], search)).toEqual([]);
});

test("a missing plate does not match the word null", () => {
  expect(
    searchAssignments([createAssignmentFixture({ plate: null })], "null"),
  ).toEqual([]);
});

describe("homoglyphs", () => {
  const vehicle = createAssignmentFixture({
    plate: "B0X 1I7",
    vin: "1HGCM82633A004352",
  });

  test.each(["BOX1I7", "b0x117", "AOO4352", "I1HGCM82633A004352"])(
    "%s finds the vehicle",
    (search) => {
      expect(searchAssignments([vehicle], search)).toEqual([vehicle]);
    },
  );

  test("an exact match comes first", () => {
    const exactMatch = createAssignmentFixture({ plate: "BOX 117" });

    expect(searchAssignments([vehicle, exactMatch], "box117")).toEqual([
      exactMatch,
      vehicle,
    ]);
  });
});

describe("similar names", () => {
  const assignments = [
    "Ana Delgado",
    "Delgado, Luis",
    "Kim Smith Jr.",
    "Juan Gonzalez Lopez",
    "NAKAMURA JUAN G",
    "Pat Castillo-Reyes",
  ].map((debtor_name) => createAssignmentFixture({ debtor_name }));

  test.each([
    ["Delgardo", ["Ana Delgado", "Delgado, Luis"]],
    ["Luis Delgato", ["Delgado, Luis"]],
    ["Kimberly Smtih", ["Kim Smith Jr."]],
    ["Gonzales", ["Juan Gonzalez Lopez"]],
    ["Juan Nakamora", ["NAKAMURA JUAN G"]],
    ["Castilo", ["Pat Castillo-Reyes"]],
    ["SMITH1", []],
    ["smi", []],
    ["Whitfield", []],
  ])("%s suggests %j", (search, expectedNames) => {
    expect(findSimilarDebtorNames(assignments, search)).toEqual(expectedNames);
  });

  test("assignments follow the order of the names", () => {
    const names = ["Kim Smith Jr.", "Ana Delgado"];

    const matches = selectByDebtorNames(assignments, names);

    expect(matches.map(({ debtor_name }) => debtor_name)).toEqual(names);
  });
});
