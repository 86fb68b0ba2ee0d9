import { MAX_NOTE_LENGTH, MAX_ODOMETER, MIN_YEAR } from "@/constants/limits";
import { createContractCompany } from "@/test/contract/contractClient";
import {
  buildAssignmentCreation,
  buildAttemptCreation,
  buildReportCreation,
} from "@/test/support/operationInputs";

test.each([
  [{ vin: "1HGCM82633A00435O" }, "validation_failed vin"],
  [{ vin: "1HGCM82633A00435" }, "validation_failed vin"],
  [{ vin: " 1hgcm82633a004352 " }, "ok"],
  [{ vin: null }, "ok"],
  [{ lat: 39.96 }, "validation_failed lng"],
  [{ year: MIN_YEAR - 1 }, "validation_failed year"],
  [{ debtor_name: "  " }, "validation_failed debtor_name"],
])("an assignment with %j gives %s", async (fields, expectedOutcome) => {
  const { manager } = await createContractCompany();

  expect(await manager.pushOperation(buildAssignmentCreation(fields))).toBe(
    expectedOutcome,
  );
});

test.each([
  [1, "ok"],
  [2, "validation_failed year"],
])(
  "a model year %i years ahead gives %s",
  async (yearOffset, expectedOutcome) => {
    const { manager, getServerTimeMs } = await createContractCompany();
    const year =
      new Date(await getServerTimeMs()).getUTCFullYear() + yearOffset;

    expect(await manager.pushOperation(buildAssignmentCreation({ year }))).toBe(
      expectedOutcome,
    );
  },
);

test.each([
  [{ odometer: MAX_ODOMETER, fuel_pct: 75 }, "ok"],
  [{ odometer: MAX_ODOMETER + 1 }, "validation_failed odometer"],
  [{ odometer: -1 }, "validation_failed odometer"],
  [{ fuel_pct: 30 }, "validation_failed fuel_pct"],
  [{ keys_present: null }, "validation_failed keys_present"],
  [{ keys_present: null, state: "draft" as const }, "ok"],
  [{ personal_property: null }, "validation_failed personal_property"],
  [{ personal_property: true }, "validation_failed property_list"],
])("a report with %j gives %s", async (fields, expectedOutcome) => {
  const { agent, id } = await createContractCompany();

  expect(await agent.pushOperation(buildReportCreation(id, fields))).toBe(
    expectedOutcome,
  );
});

test("a case number is unique whatever its letter case and outer spaces", async () => {
  const { manager, addAssignment } = await createContractCompany();
  await addAssignment({ case_number: "AB-1" });

  const outcome = await manager.pushOperation(
    buildAssignmentCreation({ case_number: " ab-1 " }),
  );

  expect(outcome).toBe("duplicate_case_number case_number");
});

test("emoji round-trip", async () => {
  const { agent, id } = await createContractCompany();
  const note = "Gate locked 🔒";

  await agent.pushOperation(buildAttemptCreation(id, { note }));

  expect((await agent.getAssignment(id)).attempts).toMatchObject([{ note }]);
});

test("an over-long value in the middle of a batch is rejected alone", async () => {
  const { agent, id } = await createContractCompany();
  const notes = ["First", "x".repeat(MAX_NOTE_LENGTH + 1), "Third"];

  const results = await agent.pushOperations(
    notes.map((note) => buildAttemptCreation(id, { note })),
  );

  expect(results.map(({ result }) => result)).toEqual(["ok", "rejected", "ok"]);
});
