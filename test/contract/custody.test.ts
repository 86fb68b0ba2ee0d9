import { isRecoveryReleased, listCustodyRecords } from "@/lib/rules/custody";
import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import {
  buildCreation,
  buildHookCreation,
  buildRecoveryWithEvidence,
  buildReleaseCreation,
} from "@/test/support/operationInputs";

test("the records of two tows get the same positions and tow ids", async () => {
  const { agent, id } = await createContractCompany();
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await agent.pushOperations(evidence);

  for (const operation of [
    buildHookCreation(id, {
      clock_offset_ms: -1_500,
      expected_vin: (await agent.getAssignment(id)).vin,
    }),
    buildCreation("police_notifications", {
      assignment_id: id,
      agency: "Mesa Police",
      notified_at: new Date().toISOString(),
    }),
    buildReleaseCreation(id),
    buildHookCreation(id),
    recovery,
  ])
    expect(await applyOnBothSides(agent, operation)).toBe("ok");
});

test("a recovery after a release is rejected", async () => {
  const { agent, id } = await createContractCompany();
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await agent.pushOperations([
    ...evidence,
    buildHookCreation(id),
    buildReleaseCreation(id),
  ]);

  expect(await applyOnBothSides(agent, recovery)).toBe("vehicle_released");
});

test("a rejected recovery gives its author the vehicle until its release", async () => {
  const { manager, agent, id } = await createContractCompany();
  const { recovery } = buildRecoveryWithEvidence(id);
  await manager.updateAssignment(id, { status: "OnHold" });

  await agent.pushOperation(recovery);
  expect(listCustodyRecords(await agent.getAssignment(id))).toMatchObject([
    { id: recovery.record_id, created_by: agent.user.id },
  ]);

  await applyOnBothSides(manager, buildReleaseCreation(id, recovery.record_id));
  const assignment = await agent.getAssignment(id);
  expect(listCustodyRecords(assignment)).toEqual([]);
  expect(isRecoveryReleased(assignment, recovery)).toBe(true);
});

test("one user's late hook and release leave the vehicle with another", async () => {
  const { manager, agent, id } = await createContractCompany();
  await manager.pushOperation(buildHookCreation(id));

  await applyOnBothSides(agent, buildHookCreation(id));
  await applyOnBothSides(agent, buildReleaseCreation(id));

  expect(listCustodyRecords(await agent.getAssignment(id))).toMatchObject([
    { created_by: manager.user.id },
  ]);
});
