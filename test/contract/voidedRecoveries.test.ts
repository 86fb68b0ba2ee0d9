import { getUnreportedRepossession } from "@/lib/assignments/towState";
import { findLotTowId } from "@/lib/rules/lotState";
import { getMissingRecoveryRequirements } from "@/lib/rules/recoveryGate";
import { createContractCompany } from "@/test/contract/contractClient";
import {
  applyOnBothSides,
  updateOnBothSides,
} from "@/test/contract/predictions";
import {
  buildHookCreation,
  buildRecoveryWithEvidence,
  buildReleaseCreation,
} from "@/test/support/operationInputs";

async function createRecoveredCompany({ hasHook = false } = {}) {
  const company = await createContractCompany();
  const { agent, id } = company;
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  const hooks = hasHook ? [buildHookCreation(id)] : [];
  await agent.pushOperations([...hooks, ...evidence, recovery]);
  const buildVoid = (was_vehicle_taken: boolean) =>
    ({
      table: "voided_recoveries",
      op: "create",
      record_id: recovery.record_id,
      payload: { assignment_id: id, void_reason: "Mistake", was_vehicle_taken },
    }) as const;
  return { ...company, recovery, buildVoid };
}

test.each([
  { hasHook: false, isTaken: false },
  { hasHook: false, isTaken: true },
  { hasHook: true, isTaken: false },
  { hasHook: true, isTaken: true },
])(
  "the tow and its police call continue only for a taken vehicle: %j",
  async ({ hasHook, isTaken }) => {
    const { manager, id, buildVoid } = await createRecoveredCompany({
      hasHook,
    });

    expect(await applyOnBothSides(manager, buildVoid(isTaken))).toBe("ok");

    const assignment = await manager.getAssignment(id);
    expect(findLotTowId(assignment) !== null).toBe(isTaken);
    expect(getUnreportedRepossession(assignment) !== null).toBe(isTaken);
  },
);

test("an agent cannot void a recovery", async () => {
  const { agent, buildVoid } = await createRecoveredCompany();

  expect(await applyOnBothSides(agent, buildVoid(false))).toBe("forbidden");
});

test("a void after a release and a close resolves the flag", async () => {
  const { manager, agent, id, buildVoid } = await createRecoveredCompany();
  await agent.pushOperation(buildReleaseCreation(id));
  await manager.updateAssignment(id, { status: "Closed" });

  expect(await applyOnBothSides(manager, buildVoid(true))).toBe("ok");

  expect(await manager.getAssignment(id)).toMatchObject({
    status: "Closed",
    timeline_notes: [{ resolved_by: manager.user.id }],
  });
});

test("the next recovery needs new evidence", async () => {
  const { manager, agent, id, recovery, buildVoid } =
    await createRecoveredCompany();
  await manager.pushOperation(buildVoid(true));
  await updateOnBothSides(manager, id, { status: "Open" });
  const reopened = await agent.getAssignment(id);
  const next = buildRecoveryWithEvidence(id);
  await agent.pushOperations(next.evidence);

  expect(await applyOnBothSides(agent, next.recovery)).toBe("ok");

  expect(getMissingRecoveryRequirements(reopened, recovery.payload)).toEqual([
    "photos",
    "report_id",
    "agent_signature_id",
  ]);
});
