import {
  findSimilarSurnames,
  searchAssignments,
  selectBySurnames,
} from "@/lib/assignments/search";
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

describe("similar surnames", () => {
  const assignments = [
    "Ana Delgado",
    "Delgado, Luis",
    "Kim Smith Jr.",
    "Lee Nakamura",
  ].map((debtor_name) => createAssignmentFixture({ debtor_name }));

  test.each([
    ["Delgardo", "delgado"],
    ["Ana Delgato", "delgado"],
    ["Smtih", "smith"],
    ["nakamora", "nakamura"],
  ])("%s suggests %s once", (search, expectedSurname) => {
    expect(findSimilarSurnames(assignments, search)).toEqual([expectedSurname]);
  });

  test.each(["SMITH1", "smi", "Whitfield"])("%s suggests nothing", (search) => {
    expect(findSimilarSurnames(assignments, search)).toEqual([]);
  });

  test("assignments follow the order of the surnames", () => {
    const names = selectBySurnames(assignments, ["smith", "delgado"]).map(
      ({ debtor_name }) => debtor_name,
    );

    expect(names).toEqual(["Kim Smith Jr.", "Ana Delgado", "Delgado, Luis"]);
  });
});
