import * as limits from "@/constants/limits";
import { buildSurrenderStatement } from "@/lib/evidence/surrenderForm";
import { createAssignmentFixture } from "@/test/support/fixtures";

const ANSWERS = { key_count: "none", property_state: "remaining" } as const;

test("the statement names the asset, the legal owner and the company's terms", () => {
  const assignment = createAssignmentFixture({
    year: 2019,
    make: "Ford",
    model: "F-150",
    vin: "1FTFW1E50KFA41872",
    plate: null,
    debtor_name: "Ana Delgado",
    client_reference: "88-1042",
    lienholder_name: "Mesa Trust",
  });
  const company = { name: "Desert Ridge", surrender_form_text: "Our terms." };

  expect(
    buildSurrenderStatement(assignment, company, ANSWERS).split("\n"),
  ).toEqual([
    "I am voluntarily handing over this 2019 Ford F-150 to Desert Ridge, which is collecting it for Mesa Trust.",
    "",
    "VIN: 1FTFW1E50KFA41872",
    "Name on the account: Ana Delgado",
    "Account number: 88-1042",
    "Keys handed over: None",
    "Personal property: Some left inside",
    "",
    "Our terms.",
  ]);
});

test("the longest statement is within the server's limit", () => {
  const identifier = "a".repeat(limits.MAX_IDENTIFIER_LENGTH);
  const name = "a".repeat(limits.MAX_NAME_LENGTH);
  const assignment = createAssignmentFixture({
    year: 2019,
    make: identifier,
    model: identifier,
    vin: "1".repeat(limits.VIN_LENGTH),
    serial_number: identifier,
    plate: "a".repeat(limits.MAX_PLATE_LENGTH),
    client_reference: identifier,
    debtor_name: name,
    lienholder_name: name,
  });
  const surrender_form_text = "a".repeat(limits.MAX_SURRENDER_FORM_TEXT_LENGTH);

  const statement = buildSurrenderStatement(
    assignment,
    { name, surrender_form_text },
    ANSWERS,
  );

  expect(statement.length).toBeLessThanOrEqual(limits.MAX_NOTE_LENGTH);
});
