import { addHours } from "date-fns";

import {
  createRecoveryFormValues,
  hasRecoveryInput,
  recoveryFormSchema,
  restoreRecoveryDraft,
  selectRecoveryEvidence,
} from "@/lib/evidence/recoveryForm";
import {
  createAssignmentFixture,
  createConditionReportFixture,
  createSignatureFixture,
  createUserFixture,
} from "@/test/support/fixtures";

jest.useFakeTimers();

const agent = createUserFixture();
const assignment = createAssignmentFixture({ agent_id: agent.id });
const defaultValues = createRecoveryFormValues("recovery-id", assignment, []);
const location = { lat: 33.4, lng: -111.8, location_text: "" };

test.each([
  ["location", { location: defaultValues.location }],
  ["storage_destination", { storage_destination: " " }],
  ["recovered_at", { recovered_at: addHours(new Date(), 1).toISOString() }],
])("an invalid %s is rejected", (fieldName, overrides) => {
  const { error } = recoveryFormSchema.safeParse({
    ...defaultValues,
    location,
    storage_destination: "Main lot",
    ...overrides,
  });
  expect(error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});

test("a GPS fix is not user input", () => {
  expect(hasRecoveryInput({ ...defaultValues, location })).toBe(false);
});

test.each([
  [["Main lot"], "Main lot"],
  [["Main lot", "East lot"], ""],
])("the lots %j prefill the destination with %j", (storageLots, expected) => {
  const values = createRecoveryFormValues(
    "recovery-id",
    assignment,
    storageLots,
  );

  expect(values.storage_destination).toBe(expected);
});

test("a prefilled destination is not user input", () => {
  const values = createRecoveryFormValues("recovery-id", assignment, [
    "Main lot",
  ]);

  expect(hasRecoveryInput(values)).toBe(false);
});

test("a restored draft keeps a time and a location that the user entered", () => {
  const input = {
    recovered_at: addHours(new Date(), -1).toISOString(),
    location: { lat: null, lng: null, location_text: "Alder and 8th" },
  };

  expect(
    restoreRecoveryDraft({ ...defaultValues, ...input }, assignment, []),
  ).toMatchObject(input);
});

test("a signature that was detached from its report is not linked", () => {
  const signatures = [
    createSignatureFixture({ created_by: agent.id, is_for_report: true }),
  ];

  expect(
    selectRecoveryEvidence({ ...assignment, signatures }, agent).signature,
  ).toBeUndefined();
});

test("the latest submitted report is linked", () => {
  const latestReport = createConditionReportFixture();
  const condition_reports = [
    createConditionReportFixture(),
    latestReport,
    createConditionReportFixture({ state: "draft" }),
  ];
  expect(
    selectRecoveryEvidence({ ...assignment, condition_reports }, agent).report,
  ).toBe(latestReport);
});

test("a former agent's signature is not linked", () => {
  const signatures = [createSignatureFixture()];
  expect(
    selectRecoveryEvidence({ ...assignment, signatures }, agent).signature,
  ).toBeUndefined();
});

test("a manager's recovery links the assigned agent's signature", () => {
  const manager = createUserFixture({ role: "manager" });
  const signature = createSignatureFixture({ created_by: agent.id });
  expect(
    selectRecoveryEvidence({ ...assignment, signatures: [signature] }, manager)
      .signature,
  ).toBe(signature);
});
