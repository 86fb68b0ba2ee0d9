import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import {
  buildRecoveryCreation,
  buildRecoveryWithEvidence,
  buildReportCreation,
  buildSignatureCreations,
} from "@/test/support/operationInputs";

test("3 photos and a signature image are not 4 photos", async () => {
  const { agent, id } = await createContractCompany();
  const { evidence, recovery } = buildRecoveryWithEvidence(id, 3);
  await agent.pushOperations(evidence);

  expect(await applyOnBothSides(agent, recovery)).toBe(
    "recovery_requirements_missing photos",
  );
});

test("a draft report and a debtor's signature do not count", async () => {
  const { agent, id } = await createContractCompany();
  const report = buildReportCreation(id, { state: "draft" });
  const [image, signature] = buildSignatureCreations(id, {
    signer_role: "debtor",
  });
  await agent.pushOperations([report, image, signature]);

  const outcome = await applyOnBothSides(
    agent,
    buildRecoveryCreation(id, {
      report_id: report.record_id,
      agent_signature_id: signature.record_id,
    }),
  );

  expect(outcome).toBe(
    "recovery_requirements_missing photos report_id agent_signature_id",
  );
});

test("an agent cannot recover with a manager's signature", async () => {
  const { manager, agent, id } = await createContractCompany();
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await manager.pushOperations(evidence);

  expect(await applyOnBothSides(agent, recovery)).toBe(
    "recovery_requirements_missing agent_signature_id",
  );
});

test.each([
  [{ location_text: "", lat: 39.96, lng: -83 }, "ok"],
  [{ location_text: "" }, "validation_failed location_text"],
])("a recovery at %j gives %s", async (location, expectedOutcome) => {
  const { agent, id } = await createContractCompany();
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await agent.pushOperations(evidence);

  expect(
    await agent.pushOperation({
      ...recovery,
      payload: { ...recovery.payload, ...location },
    }),
  ).toBe(expectedOutcome);
});

test.each([
  [{ status: "OnHold" }, "assignment_on_hold"],
  [{ status: "Closed", close_reason: "paid" }, "assignment_closed"],
] as const)(
  "after %j a recovery gives %s",
  async (changes, expectedOutcome) => {
    const { manager, agent, id } = await createContractCompany();
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await manager.updateAssignment(id, changes);
    await agent.pushOperations(evidence);

    expect(await applyOnBothSides(agent, recovery)).toBe(expectedOutcome);
  },
);

test("a rejected recovery and its retry leave one flag", async () => {
  const { manager, agent, id } = await createContractCompany();
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await manager.updateAssignment(id, { status: "OnHold" });
  await agent.pushOperations([...evidence, recovery]);

  await agent.pushOperation(recovery);

  expect(await manager.getAssignment(id)).toMatchObject({
    recovery: null,
    timeline_notes: [{ kind: "rejected_recovery", is_flagged: true }],
  });
});

test("a second recovery is rejected", async () => {
  const { agent, id } = await createContractCompany();
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await agent.pushOperations([...evidence, recovery]);

  expect(
    await applyOnBothSides(agent, buildRecoveryCreation(id, recovery.payload)),
  ).toBe("already_recovered");
});
